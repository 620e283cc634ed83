import { StyleSheet, View } from 'react-native';

import { useIsDualLens } from '@/hooks/useCameraState';

import { GAP } from './cameraLayout';
import type { LayoutProps } from './LayoutProps';
import { PortraitControls } from './PortraitControls';
import { PortraitTopBar } from './PortraitTopBar';
import { Preview } from '../preview/Preview';
import { PreviewArea } from '../preview/PreviewArea';
import { Readouts } from '../status/Readouts';
import { Tools } from '../tools/Tools';
import { ZoomColumn } from '../zoom/ZoomColumn';

export function StackedLayout({ layout, onOpenFormats, onOpenGuides }: LayoutProps) {
  const { vertical, horizontal } = layout.previewSizes;
  const isDualLens = useIsDualLens();
  return (
    <>
      <PortraitTopBar layout={layout} onOpenFormats={onOpenFormats} />
      <PreviewArea height={vertical.height + GAP + horizontal.height} style={styles.area}>
        <View style={[styles.row, { height: vertical.height }]}>
          <Preview outputKind="vertical" size={vertical} />
          {isDualLens && <ZoomColumn height={vertical.height} />}
          <View style={styles.column}>
            <Readouts variant="column" />
            <Tools variant="grid" onOpenGuides={onOpenGuides} />
          </View>
        </View>
        <Preview outputKind="horizontal" size={horizontal} />
      </PreviewArea>
      <PortraitControls layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
});
