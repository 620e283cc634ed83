import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Use on a sheet, whose own color is `surface`. */
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...props }: CardProps) {
  return <View style={[styles.card, isRaised && styles.raised, style]} {...props} />;
}

/** A card of rows, with a divider between each pair of children. */
export function RowGroup({ children, style, ...props }: CardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.rowGroup, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  rowGroup: { padding: 0 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});
