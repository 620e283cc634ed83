import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { type ColorName, colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

export interface StatusMessageProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
  iconColor?: ColorName;
}

export function StatusMessage({ title, message, icon, iconColor }: StatusMessageProps) {
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {icon ? (
        <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
          <Icon icon={icon} color={iconColor} size={isCompact ? 24 : 32} />
        </View>
      ) : (
        <Mark size={isCompact ? 56 : 96} horizontalColor="borderStrong" />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg },
  iconCircle: { padding: 20, borderRadius: radii.pill, backgroundColor: colors.surface },
  compactContainer: { gap: spacing.sm },
  compactIconCircle: { padding: spacing.md },
  text: { maxWidth: 320, gap: spacing.sm },
});
