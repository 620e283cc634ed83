import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  label: string;
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled card, with an optional note below it. */
export function Section({ label, note, style, children }: SectionProps) {
  return (
    <View style={style}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
