import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { CELL_PADDING, GRID_PADDING, type GridLayout } from './gridLayout';

/** Outlines the grid until its first cells have loaded. */
export function GridSkeleton({ columnCount, tileHeight }: GridLayout) {
  const rowCount = Math.ceil(useWindowDimensions().height / tileHeight);
  return (
    <View accessible role="progressbar" aria-label="Loading takes" style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <View style={[styles.block, { height: tileHeight }]} />
              <View style={[styles.block, styles.caption]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: GRID_PADDING, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  cell: { flex: 1, gap: spacing.xs, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  block: { borderRadius: radii.card, backgroundColor: colors.surface },
  caption: { width: '50%', height: spacing.md, margin: spacing.xs },
});
