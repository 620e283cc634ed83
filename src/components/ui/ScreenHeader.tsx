import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the default, which is `navigateBack`. */
  onBack?: () => void;
  /** Follows the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, leading, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={[styles.side, Boolean(leading) && styles.wideSide]}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? navigateBack} />
        {leading}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing, Boolean(trailing) && styles.wideSide]}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  side: { flex: 1, flexDirection: 'row', gap: spacing.xs, minWidth: sizes.touchTarget },
  // Fits two icon buttons, or one short text button at the largest text size.
  wideSide: { minWidth: 2 * sizes.touchTarget + spacing.xs },
  trailing: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
