import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LandscapeLayout } from '@/components/camera/layout/LandscapeLayout';
import { SideBySideLayout } from '@/components/camera/layout/SideBySideLayout';
import { StackedLayout } from '@/components/camera/layout/StackedLayout';
import { useCameraLayout } from '@/components/camera/layout/useCameraLayout';
import { GuidesSheet } from '@/components/camera/tools/GuidesSheet';
import { FormatPicker } from '@/components/formatPicker/FormatPicker';
import { useCameraLifecycle } from '@/hooks/useCameraLifecycle';
import { useIsTakeActive } from '@/hooks/useCameraState';
import { colors } from '@/theme';

const LAYOUT_COMPONENTS = {
  sideBySide: SideBySideLayout,
  stacked: StackedLayout,
  landscape: LandscapeLayout,
};

export default function CameraScreen() {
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
