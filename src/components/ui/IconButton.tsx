import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'circle' | 'plain';
  color?: ColorName;
  /** Draws the accent state. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'circle',
  color = 'textPrimary',
  isActive = false,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      style={[styles.button, variant === 'circle' && styles.circle, isActive && styles.active]}
      {...props}
    >
      <Icon icon={icon} color={isActive ? 'accent' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  circle: { backgroundColor: colors.surface },
  active: { backgroundColor: colors.accentSubtle },
});
