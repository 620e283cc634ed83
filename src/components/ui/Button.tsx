import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface Palette {
  fill?: ColorName;
  content: ColorName;
}

const PALETTES = {
  accent: { fill: 'accent', content: 'textInverse' },
  light: { fill: 'textPrimary', content: 'textInverse' },
  neutral: { fill: 'surfaceRaised', content: 'textPrimary' },
  surface: { fill: 'surface', content: 'textPrimary' },
  danger: { fill: 'surfaceRaised', content: 'danger' },
  text: { content: 'accent' },
} satisfies Record<string, Palette>;

const LABEL_PROPS = {
  large: { variant: 'button' },
  medium: { variant: 'body', font: 'medium' },
  small: { variant: 'control', font: 'semibold' },
} as const;

export type ButtonVariant = keyof typeof PALETTES;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** 52, 44 or 34 pt high. The touch target is at least 44 pt in each. */
  size?: keyof typeof LABEL_PROPS;
}

function getPalette(variant: ButtonVariant, isDisabled: boolean): Palette {
  const palette: Palette = PALETTES[variant];
  return isDisabled ? { fill: palette.fill && 'surfaceRaised', content: 'textDisabled' } : palette;
}

export function Button({
  label,
  icon,
  variant = 'neutral',
  size = 'large',
  style,
  ...props
}: ButtonProps) {
  const { fill, content } = getPalette(variant, props.disabled === true);
  return (
    <Pressable dimsWhenDisabled={false} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, styles[size], fill && { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} color={content} />}
        <Text {...LABEL_PROPS[size]} color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radii.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  small: { minHeight: 34, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
