import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { computeRollDeg } from '@/capture/orientation';
import { useIsPreviewRunning } from '@/hooks/useCameraState';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { colors, spacing, timings } from '@/theme';

import { overlayStyles } from './overlayStyles';

/** A smaller roll is within hand shake, and is drawn as level. */
const LEVEL_TOLERANCE_DEG = 1;

/** The value is null while the phone lies flat and has no horizon. */
function useRollDeg() {
  const { motionSensor } = useServices();
  const { setupStore } = useStores();
  const isPreviewRunning = useIsPreviewRunning();
  const rollDeg = useSharedValue<number | null>(null);

  useEffect(() => {
    if (!isPreviewRunning) return;
    const subscription = motionSensor.addGravityListener((gravity) => {
      const measuredDeg = computeRollDeg(gravity, setupStore.getState().deviceOrientation);
      const isLevel = measuredDeg !== null && Math.abs(measuredDeg) < LEVEL_TOLERANCE_DEG;
      rollDeg.set(isLevel ? 0 : measuredDeg);
    });
    return () => subscription.remove();
  }, [isPreviewRunning, motionSensor, rollDeg, setupStore]);
  return rollDeg;
}

/** A line that stays parallel to the horizon, between two marks that are fixed to the frame. */
export function HorizonLevel() {
  const rollDeg = useRollDeg();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(rollDeg.get() === null ? 0 : 1, timings.fast),
  }));
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: rollDeg.get() === 0 ? colors.accent : colors.textPrimary,
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${rollDeg.get() ?? 0}deg`, timings.fast) }],
  }));

  return (
    <Animated.View style={[overlayStyles.centered, styles.level, visibilityStyle]}>
      <Animated.View style={[styles.mark, colorStyle]} />
      <Animated.View
        testID="horizon-line"
        style={[styles.mark, styles.line, colorStyle, rotationStyle]}
      />
      <Animated.View style={[styles.mark, colorStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', gap: spacing.xs },
  mark: { ...overlayStyles.shadow, width: 12, height: 2, borderRadius: 1 },
  line: { width: 72 },
});
