import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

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
