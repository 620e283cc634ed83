import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormatPicker } from '@/components/formatPicker/FormatPicker';
import { useCameraLifecycle } from '@/hooks/useCameraLifecycle';
import { useIsTakeActive } from '@/hooks/useCameraState';
import { colors } from '@/theme';

import { LandscapeLayout } from './layout/LandscapeLayout';
import { SideBySideLayout } from './layout/SideBySideLayout';
import { StackedLayout } from './layout/StackedLayout';
import { useCameraLayout } from './layout/useCameraLayout';
import { GuidesSheet } from './tools/GuidesSheet';

const LAYOUT_COMPONENTS = {
  sideBySide: SideBySideLayout,
  stacked: StackedLayout,
  landscape: LandscapeLayout,
};

export function CameraScreen() {
  useCameraLifecycle();
  const { layout, padding } = useCameraLayout();
  const isTakeActive = useIsTakeActive();
  const [openSheet, setOpenSheet] = useState<'formats' | 'guides' | null>(null);
  // A countdown or a volume button can start a take while the Format Picker is open.
  if (isTakeActive && openSheet === 'formats') setOpenSheet(null);

  const Layout = LAYOUT_COMPONENTS[layout.kind];
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={[styles.screen, padding]}>
      <Layout
        layout={layout}
        onOpenFormats={() => setOpenSheet('formats')}
        onOpenGuides={() => setOpenSheet('guides')}
      />
      <FormatPicker isOpen={openSheet === 'formats'} onClose={closeSheet} />
      <GuidesSheet isOpen={openSheet === 'guides'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, userSelect: 'none' },
});
