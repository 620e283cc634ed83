import { StyleSheet, View } from 'react-native';

import { GAP, TOP_BAR_HEIGHT } from './cameraLayout';
import type { LayoutProps } from './LayoutProps';
import { FormatChip } from '../controls/FormatChip';
import { LayoutButton } from '../controls/LayoutButton';
import { GalleryButton, SettingsButton } from '../controls/NavigationButtons';

export function PortraitTopBar({ layout, onOpenFormats }: Omit<LayoutProps, 'onOpenGuides'>) {
  return (
    <View style={styles.bar}>
      <View style={styles.format}>
        <FormatChip isAbbreviated={layout.isFormatAbbreviated} onPress={onOpenFormats} />
      </View>
      {layout.canSwitchLayout && <LayoutButton />}
      <GalleryButton />
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP, height: TOP_BAR_HEIGHT },
  format: { flex: 1 },
});
