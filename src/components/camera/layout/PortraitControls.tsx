import { StyleSheet, View } from 'react-native';

import { useIsTakeActive } from '@/hooks/useCameraState';
import { contentColumnStyle, spacing } from '@/theme';

import { type CameraLayout, PORTRAIT_CONTROLS_HEIGHT } from './cameraLayout';
import { LastTakeButton } from '../controls/LastTakeButton';
import { ModeSwitch } from '../controls/ModeSwitch';
import { PauseButton } from '../controls/PauseButton';
import { RecordButton } from '../controls/RecordButton';
import { ShutterButton } from '../controls/ShutterButton';
import { SwitchCameraButton } from '../controls/SwitchCameraButton';
import { CompactTimer } from '../status/Timer';

export function PortraitControls({ layout }: { layout: CameraLayout }) {
  const { hasLargeTimer, isModeNoteAbbreviated } = layout;
  const isTakeActive = useIsTakeActive();
  return (
    <View style={styles.controls}>
      <View style={styles.modeRow}>
        {isTakeActive && !hasLargeTimer ? (
          <CompactTimer />
        ) : (
          <ModeSwitch isAbbreviated={isModeNoteAbbreviated} />
        )}
      </View>
      <View style={styles.buttonRow}>
        <View style={styles.slot}>
          <LastTakeButton />
        </View>
        <View style={styles.slot}>{isTakeActive && <PauseButton />}</View>
        <RecordButton />
        <View style={styles.slot}>
          <ShutterButton />
        </View>
        <View style={styles.slot}>
          <SwitchCameraButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...contentColumnStyle,
    flexGrow: 1,
    flexBasis: PORTRAIT_CONTROLS_HEIGHT,
  },
  modeRow: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  // Equal widths keep the record button centered while a neighbor is hidden.
  slot: { width: 48, alignItems: 'center' },
});
