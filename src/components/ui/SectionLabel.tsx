import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

/** The heading above a card, aligned with the card's content. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
