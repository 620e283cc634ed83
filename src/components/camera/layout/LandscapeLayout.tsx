import { StyleSheet, View } from 'react-native';

import { useIsDualLens, useIsTakeActive } from '@/hooks/useCameraState';
import { sizes, spacing } from '@/theme';

import { GAP, RAIL_GAP, READOUT_STRIP_HEIGHT } from './cameraLayout';
import { LandscapeTopBar } from './LandscapeTopBar';
import type { LayoutProps } from './LayoutProps';
import { LastTakeButton } from '../controls/LastTakeButton';
import { SettingsButton } from '../controls/NavigationButtons';
import { PauseButton } from '../controls/PauseButton';
import { RecordButton } from '../controls/RecordButton';
import { ShutterButton } from '../controls/ShutterButton';
import { SwitchCameraButton } from '../controls/SwitchCameraButton';
import { Preview } from '../preview/Preview';
import { PreviewArea } from '../preview/PreviewArea';
import { Readouts } from '../status/Readouts';
import { LargeTimer } from '../status/Timer';
import { ZoomColumn } from '../zoom/ZoomColumn';

export function LandscapeLayout(props: LayoutProps) {
  const { previewSizes, hasLargeTimer, hasReadoutStrip } = props.layout;
  const isDualLens = useIsDualLens();
  return (
    <View style={styles.screen}>
      <View style={styles.main}>
        <LandscapeTopBar {...props} />
        <View style={styles.center}>
          {hasLargeTimer && <LargeTimer />}
          <PreviewArea height={previewSizes.vertical.height} style={styles.previews}>
            <Preview outputKind="vertical" size={previewSizes.vertical} />
            {isDualLens && <ZoomColumn height={previewSizes.vertical.height} />}
            <Preview outputKind="horizontal" size={previewSizes.horizontal} />
          </PreviewArea>
        </View>
        {hasReadoutStrip ? (
          <Readouts variant="strip" style={styles.readoutStrip} />
        ) : (
          <Readouts variant="row" style={styles.readoutCard} />
        )}
      </View>
      <ControlRail />
    </View>
  );
}

function ControlRail() {
  const isTakeActive = useIsTakeActive();
  return (
    <View style={styles.rail}>
      <SettingsButton />
      <View style={styles.captureButtons}>
        <View style={styles.slot}>{isTakeActive ? <PauseButton /> : <SwitchCameraButton />}</View>
        <RecordButton />
        <ShutterButton />
      </View>
      <LastTakeButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', gap: RAIL_GAP },
  main: { flex: 1 },
  center: { flex: 1, justifyContent: 'space-evenly' },
  previews: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  readoutStrip: { height: READOUT_STRIP_HEIGHT },
  readoutCard: { marginTop: GAP, paddingVertical: spacing.xs },
  rail: { alignItems: 'center', justifyContent: 'space-between' },
  captureButtons: { flex: 1, maxHeight: 280, alignItems: 'center', justifyContent: 'space-evenly' },
  slot: { height: sizes.touchTarget },
});
