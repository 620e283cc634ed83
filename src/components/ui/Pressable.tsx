import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/theme';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Turn off for a control that draws its own disabled state. */
  dimsWhenDisabled?: boolean;
}

/** The base of every control: a button of at least 44 pt with pressed and disabled states. */
export function Pressable({
  style,
  disabled = false,
  dimsWhenDisabled = true,
  ...props
}: PressableProps) {
  return (
    <NativePressable
      role="button"
      // An Android view stays disabled when this prop changes from true to undefined.
      disabled={disabled}
      // Otherwise Android dims each child separately, and they show through one another.
      needsOffscreenAlphaCompositing
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
