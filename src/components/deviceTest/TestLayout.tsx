import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollColumn } from '@/components/ui/Screen';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { sizes, spacing } from '@/theme';

type TestLayoutProps = PropsWithChildren<{ summary: ReactNode; actions: ReactNode }>;

/** Puts the summary above the details, or beside them in a short window. The actions stay in view. */
export function TestLayout({ summary, actions, children }: TestLayoutProps) {
  const { bottom } = useSafeAreaInsets();
  const hasTwoColumns = useIsShortWindow();

  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
        <View style={styles.column}>
          <ScrollColumn>
            <View style={styles.content}>{summary}</View>
          </ScrollColumn>
        </View>
      )}
      <View style={styles.column}>
        <ScrollColumn>
          <View style={styles.content}>
            {!hasTwoColumns && summary}
            {children}
          </View>
        </ScrollColumn>
        <View style={[styles.actions, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: sizes.maxContentWidth },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  actions: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
