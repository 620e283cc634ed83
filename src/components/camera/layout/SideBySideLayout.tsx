import { StyleSheet, View } from 'react-native';

import { useIsDualLens } from '@/hooks/useCameraState';

import { GAP, MIN_READOUT_ROW_HEIGHT } from './cameraLayout';
import type { LayoutProps } from './LayoutProps';
import { PortraitControls } from './PortraitControls';
import { PortraitTopBar } from './PortraitTopBar';
import { Preview } from '../preview/Preview';
import { PreviewArea } from '../preview/PreviewArea';
import { LensCard } from '../status/LensCard';
import { Readouts } from '../status/Readouts';
import { SensorCard } from '../status/SensorCard';
import { LargeTimer } from '../status/Timer';
import { Tools } from '../tools/Tools';
import { ZoomColumn } from '../zoom/ZoomColumn';

export function SideBySideLayout({ layout, onOpenFormats, onOpenGuides }: LayoutProps) {
  const { vertical, horizontal } = layout.previewSizes;
  const isDualLens = useIsDualLens();
  return (
    <>
      <PortraitTopBar layout={layout} onOpenFormats={onOpenFormats} />
      {layout.hasLargeTimer && (
        <View style={styles.timer}>
          <LargeTimer />
        </View>
      )}
      <PreviewArea height={vertical.height} style={styles.row}>
        <Preview outputKind="vertical" size={vertical} />
        <View style={styles.column}>
          <Preview outputKind="horizontal" size={horizontal} />
          <View style={[styles.row, styles.lensRow]}>
            {isDualLens && <ZoomColumn height={vertical.height - GAP - horizontal.height} />}
            {isDualLens ? <LensCard /> : <SensorCard />}
          </View>
        </View>
      </PreviewArea>
      <Readouts variant="row" style={styles.readouts} />
      <Tools variant="row" onOpenGuides={onOpenGuides} />
      <PortraitControls layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 3, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
  lensRow: { flex: 1 },
  readouts: { flexGrow: 1, flexBasis: MIN_READOUT_ROW_HEIGHT, maxHeight: 84, marginVertical: GAP },
});
