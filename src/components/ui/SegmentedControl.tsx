import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { type ColorName, colors, opacities, radii, sizes, spacing, timings } from '@/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

const TRACK_INSET = (sizes.touchTarget - sizes.control) / 2;
const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Disables the option and says why. */
  disabledReason?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  /** Also called for the selected option, which may differ from the stored one. */
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Use `surfaceRaised` on a card or sheet. */
  trackColor?: 'surface' | 'surfaceRaised';
  /** Shares the available width among the options. */
  isStretched?: boolean;
  /** Turn off where a note beside the control gives the reason. Screen readers still hear it. */
  showsDisabledReason?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  trackColor = 'surface',
  isStretched = false,
  showsDisabledReason = true,
  style,
}: SegmentedControlProps<Value>) {
  const haptics = useHaptics();

  function selectValue(nextValue: Value) {
    if (nextValue !== value) haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      needsOffscreenAlphaCompositing
      style={[styles.group, disabled && styles.disabled, style]}
    >
      <View style={[styles.track, { backgroundColor: colors[trackColor] }]} />
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.disabledReason}
          disabled={disabled || option.disabledReason !== undefined}
          dimsWhenDisabled={false}
          onPress={() => selectValue(option.value)}
          style={[styles.target, isStretched && styles.stretched]}
        >
          <Segment
            label={option.label}
            note={showsDisabledReason ? option.disabledReason : undefined}
            isSelected={option.value === value}
            isAvailable={option.disabledReason === undefined}
            trackColor={trackColor}
          />
        </Pressable>
      ))}
    </View>
  );
}

interface SegmentProps {
  label: string;
  note: string | undefined;
  isSelected: boolean;
  isAvailable: boolean;
  trackColor: ColorName;
}

function Segment({ label, note, isSelected, isAvailable, trackColor }: SegmentProps) {
  const fillColor = isSelected ? colors.textPrimary : colors[trackColor];
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fillColor, timings.fast),
  }));
  const unselectedColor = isAvailable ? 'textSecondary' : 'textDisabled';

  return (
    <Animated.View style={[styles.segment, fillStyle]}>
      <Text
        variant={note ? 'caption' : 'footnote'}
        font="medium"
        color={isSelected ? 'textInverse' : unselectedColor}
        numberOfLines={1}
      >
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {note}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: TRACK_PADDING },
  disabled: { opacity: opacities.disabled },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  target: { flexShrink: 1, paddingVertical: TRACK_INSET + TRACK_PADDING, borderRadius: radii.pill },
  stretched: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
  },
});
