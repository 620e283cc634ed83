import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScrollColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme';

import { HeroImage } from './HeroImage';

interface GateLayoutProps {
  title: string;
  message: string;
  isDenied: boolean;
  permissionList: ReactNode;
  action: ReactNode;
}

const COLUMN_MAX_WIDTH = 400;
const IMAGE_MAX_WIDTH = 360;
/** The height of everything that shares a column with the image, at the default text size. */
const RESERVED_HEIGHTS = { portrait: 460, landscape: 170 };
/** A narrower column wraps the display-size title. */
const DISPLAY_TITLE_MIN_WIDTH = 328;

export function GateLayout({ title, message, isDenied, permissionList, action }: GateLayoutProps) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right - 2 * spacing.lg;
  const height = windowSize.height - insets.top - insets.bottom;
  const orientation = windowSize.width > windowSize.height ? 'landscape' : 'portrait';
  const fontScale = Math.max(useFontScale(), 1);
  const columnWidth = orientation === 'portrait' ? width : (width - spacing.xl) / 2;

  useAnnouncement(isDenied ? `${title}. ${message}` : undefined);

  const introduction = (
    <View style={[styles.introduction, orientation === 'landscape' && styles.column]}>
      <HeroImage
        maxWidth={Math.min(columnWidth - spacing.xxl, IMAGE_MAX_WIDTH)}
        maxHeight={height - RESERVED_HEIGHTS[orientation] * fontScale}
        isGray={isDenied}
      />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={columnWidth >= DISPLAY_TITLE_MIN_WIDTH * fontScale ? 'display' : 'title'}
          align="center"
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );

  if (orientation === 'portrait') {
    return (
      <Screen>
        <ScrollColumn>
          <View style={styles.portraitContent}>
            {introduction}
            {permissionList}
          </View>
          {action}
        </ScrollColumn>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.columns, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {introduction}
        <View style={styles.column}>
          {permissionList}
          {action}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xl },
  text: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 340 },
  portraitContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  column: { flex: 1, maxWidth: COLUMN_MAX_WIDTH, gap: spacing.lg },
});
