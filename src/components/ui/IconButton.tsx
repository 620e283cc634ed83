import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'circle' | 'tile' | 'plain';
  color?: ColorName;
  /** Draws the accent state. A toggle also passes `role="switch"` and `aria-checked`. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'circle',
  color = 'textPrimary',
  isActive = false,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      style={[styles.button, styles[variant], isActive && styles.active, style]}
      {...props}
    >
      <Icon icon={icon} color={isActive ? 'accent' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill, backgroundColor: colors.surface },
  tile: { borderRadius: radii.tile, backgroundColor: colors.surface },
  plain: { borderRadius: radii.pill },
  active: { backgroundColor: colors.accentSubtle },
});
