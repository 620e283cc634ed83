import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the logo, for an error. */
  icon?: LucideIcon;
  iconColor?: ColorName;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** Fills its parent with what is missing or went wrong, and what to do next. */
export function EmptyState({ title, message, icon, iconColor, action }: EmptyStateProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.topSpacer} />
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color={iconColor} size={32} />
        </View>
      ) : (
        <Mark size={96} horizontalColor="borderStrong" />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="accent" {...action} />}
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', padding: spacing.lg },
  // The content sits above the middle, where it appears centered.
  topSpacer: { flexGrow: 2 },
  bottomSpacer: { flexGrow: 3 },
  iconCircle: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.surface },
  text: { maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg, marginBottom: spacing.xl },
});
