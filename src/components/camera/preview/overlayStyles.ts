import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const overlayStyles = StyleSheet.create({
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  topLeft: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  bottomLeft: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
});
