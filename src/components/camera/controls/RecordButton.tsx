import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTakeActive } from '@/hooks/useCameraState';
import { type CameraStatus, useCameraStatus } from '@/hooks/useCameraStatus';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { colors, radii, timings } from '@/theme';

import { RECORD_BUTTON_SIZE } from '../layout/cameraLayout';

const DISC_SIZE = 58;
const SQUARE_SCALE = 0.48;
const SQUARE_RADIUS = 15;

const DISABLED_REASONS: Partial<Record<CameraStatus, string>> = {
  starting: 'The camera is starting',
  finalizing: 'Your take is being saved',
  interrupted: 'The camera is interrupted',
  unavailable: 'The camera is unavailable',
};

function getAccessibleName(status: CameraStatus, isTakeActive: boolean): string {
  if (status === 'countdown') return 'Cancel countdown';
  if (status === 'finalizing') return 'Saving take';
  return isTakeActive ? 'Stop recording' : 'Start recording';
}

export function RecordButton() {
  const { triggerStore } = useStores();
  const haptics = useHaptics();
  const status = useCameraStatus();
  const isTakeActive = useIsTakeActive();
  const disabledReason = DISABLED_REASONS[status];
  useAnnouncement(useStore(triggerStore, (state) => state.countdownSecondsLeft?.toString()));

  function toggleRecording() {
    haptics.playFeedback('impact');
    void triggerStore.toggleRecording();
  }

  return (
    <Pressable
      aria-label={getAccessibleName(status, isTakeActive)}
      accessibilityHint={disabledReason}
      disabled={disabledReason !== undefined}
      dimsWhenDisabled={status === 'interrupted' || status === 'unavailable'}
      onPress={toggleRecording}
      style={styles.ring}
    >
      <RecordDisc
        isSquare={isTakeActive}
        isHidden={status === 'countdown' || status === 'finalizing'}
      />
      {status === 'countdown' && <Icon icon={X} size={28} />}
      {status === 'finalizing' && <ActivityIndicator aria-hidden color={colors.textPrimary} />}
    </Pressable>
  );
}

function RecordDisc({ isSquare, isHidden }: { isSquare: boolean; isHidden: boolean }) {
  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isSquare ? SQUARE_RADIUS : DISC_SIZE / 2, timings.standard),
    opacity: withTiming(isHidden ? 0 : 1, timings.fast),
    transform: [{ scale: withTiming(isSquare || isHidden ? SQUARE_SCALE : 1, timings.standard) }],
  }));
  return <Animated.View style={[styles.disc, shapeStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.textPrimary,
  },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    backgroundColor: colors.danger,
  },
});
