import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

const ACTION_LABELS = { export: 'Saving to Photos', delete: 'Deleting' };

export const BUSY_REASON = 'Wait for the current action to finish';

interface TaskProgressProps {
  label: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function TaskProgress({ label, detail, fraction, onCancel }: TaskProgressProps) {
  return (
    <View style={styles.task}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text>{label}</Text>
          <Text variant="mono" color="textSecondary">
            {detail}
          </Text>
        </View>
        {onCancel && (
          <Button
            label="Cancel"
            variant="text"
            size="small"
            onPress={onCancel}
            style={styles.cancel}
          />
        )}
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

/** The progress of the running export or deletion. */
export function MediaActionProgress() {
  const { runningAction, completedCount, totalCount } = useStore(useStores().mediaActionStore);
  if (runningAction === null) return null;
  const currentNumber = Math.min(completedCount + 1, totalCount);
  return (
    <TaskProgress
      label={ACTION_LABELS[runningAction]}
      detail={totalCount > 1 ? `${currentNumber}/${totalCount}` : ''}
      fraction={completedCount / totalCount}
    />
  );
}

const styles = StyleSheet.create({
  task: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // The touch target extends into the surrounding padding, so the label aligns with the bar.
  cancel: { marginVertical: -spacing.md, marginRight: -spacing.lg },
});
