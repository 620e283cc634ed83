import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useIsTakeActive } from '@/hooks/useCameraState';
import { sizes } from '@/theme';

import { TOP_BAR_HEIGHT } from './cameraLayout';
import type { LayoutProps } from './LayoutProps';
import { FormatChip } from '../controls/FormatChip';
import { ModeSwitch } from '../controls/ModeSwitch';
import { GalleryButton } from '../controls/NavigationButtons';
import { CompactTimer } from '../status/Timer';
import { Tools } from '../tools/Tools';

/** Collapsed tools expand over the format and the mode, so that they never cover a preview. */
export function LandscapeTopBar({ layout, onOpenFormats, onOpenGuides }: LayoutProps) {
  const { areToolsCollapsed, hasLargeTimer, isFormatAbbreviated, isModeNoteAbbreviated } = layout;
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const isExpanded = areToolsCollapsed && isExpansionRequested;
  const showsTimer = useIsTakeActive() && !hasLargeTimer;

  return (
    <View style={styles.bar}>
      {!isExpanded && <FormatChip isAbbreviated={isFormatAbbreviated} onPress={onOpenFormats} />}
      <View style={styles.center}>
        {showsTimer && <CompactTimer />}
        {!showsTimer && !isExpanded && <ModeSwitch isAbbreviated={isModeNoteAbbreviated} />}
      </View>
      {(!areToolsCollapsed || isExpanded) && <Tools variant="bar" onOpenGuides={onOpenGuides} />}
      {areToolsCollapsed && (
        <IconButton
          icon={isExpanded ? X : Ellipsis}
          label="Tools"
          aria-expanded={isExpanded}
          variant={isExpanded ? 'circle' : 'plain'}
          onPress={() => setIsExpansionRequested(!isExpanded)}
        />
      )}
      <GalleryButton variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', height: TOP_BAR_HEIGHT },
  center: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
