import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  iconColor = 'accent',
  title,
  message,
  action,
  onDismiss,
}: BannerProps) {
  return (
    <View style={[styles.banner, !onDismiss && styles.trailingPadding]}>
      <Icon icon={icon} color={iconColor} size={22} />
      <View accessible style={styles.text}>
        <Text font="semibold">{title}</Text>
        {message !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Pressable onPress={action.onPress} style={styles.button}>
          <Text font="semibold" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <Pressable aria-label="Dismiss" onPress={onDismiss} style={styles.button}>
          <Icon icon={X} color="textSecondary" size={18} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  trailingPadding: { paddingRight: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm },
  button: { alignItems: 'center', justifyContent: 'center' },
});
