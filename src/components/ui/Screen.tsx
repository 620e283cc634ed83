import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumnStyle, spacing } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  /** For full-screen video. */
  ignoresInsets?: boolean;
}

/** Applies the top and side safe-area insets. Content that scrolls applies the bottom inset. */
export function Screen({ ignoresInsets = false, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: Math.max(top, spacing.sm), paddingLeft: left, paddingRight: right };
  return <View style={[styles.screen, !ignoresInsets && padding]}>{children}</View>;
}

/** A scrolling column of cards, centered on a wide screen and clear of the home indicator. */
export function ScrollColumn({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.column, { paddingBottom: bottom + spacing.lg }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    ...contentColumnStyle,
    flexGrow: 1,
    gap: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
