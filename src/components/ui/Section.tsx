import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

type SectionProps = PropsWithChildren<{ label: string; note?: string }>;

/** A labelled card, with an optional note below it. */
export function Section({ label, note, children }: SectionProps) {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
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
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
