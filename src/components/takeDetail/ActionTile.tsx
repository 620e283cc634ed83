import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { type ColorName, colors, radii, spacing } from '@/theme';

interface ActionTileProps extends Pick<PressableProps, 'aria-label' | 'onPress'> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  /** Disables the tile and tells a screen reader why. */
  disabledReason?: string;
}

export function ActionTile({ icon, label, color, disabledReason, ...props }: ActionTileProps) {
  return (
    <Pressable
      disabled={disabledReason !== undefined}
      accessibilityHint={disabledReason}
      style={styles.tile}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 68,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
