import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

export const overlayStyles = StyleSheet.create({
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  topLeft: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  bottomLeft: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  // Keeps a thin line visible on a bright image.
  shadow: { boxShadow: `0 0 2px ${colors.overlay}` },
});
