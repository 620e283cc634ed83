import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { colors, opacities, radii, timings } from '@/theme';

import { PressableRow, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const haptics = useHaptics();
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(value ? colors.accent : colors.borderStrong, timings.fast),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.fast) }],
  }));

  function toggleValue() {
    haptics.playFeedback('selection');
    onChange(!value);
  }

  return (
    <PressableRow role="switch" aria-checked={value} onPress={toggleValue} {...props}>
      <Animated.View
        needsOffscreenAlphaCompositing
        style={[styles.track, props.disabled && styles.disabled, trackStyle]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
