import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';

import { Button } from './Button';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface EmptyStateProps extends StatusMessageProps {
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** Fills its parent with what is missing or went wrong, and what to do next. */
export function EmptyState({ action, ...props }: EmptyStateProps) {
  const isCompact = useIsShortWindow();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.topSpacer} />
      <StatusMessage {...props} />
      {action && (
        <Button
          variant="accent"
          style={{ marginTop: isCompact ? spacing.lg : spacing.xl }}
          {...action}
        />
      )}
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The content sits above the middle, where it appears centered.
  topSpacer: { flexGrow: 2 },
  bottomSpacer: { flexGrow: 3 },
});
