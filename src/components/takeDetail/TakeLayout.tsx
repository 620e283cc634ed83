import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { contentColumnStyle, spacing } from '@/theme';

/** Of the window's height, when the player is above the details. */
const PLAYER_HEIGHT_FRACTION = 0.42;
/** Of the window's width, when the details are beside the player. */
const DETAILS_WIDTH_FRACTION = 0.36;
const MIN_DETAILS_WIDTH = 360;

interface TakeLayoutProps {
  header: ReactNode;
  player: ReactNode;
  isFullScreen: boolean;
  /** The details. */
  children: ReactNode;
}

/** `player` has one position in the tree, so rotation and full screen never interrupt playback. */
export function TakeLayout({ header, player, isFullScreen, children }: TakeLayoutProps) {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isSideBySide = !isFullScreen && width > height;
  const isStacked = !isFullScreen && !isSideBySide;
  const playerStyle = isStacked
    ? { height: Math.round(height * PLAYER_HEIGHT_FRACTION) }
    : { flex: 1, marginBottom: isSideBySide ? Math.max(bottom, spacing.sm) : 0 };
  const details = (
    <View style={[styles.details, { paddingBottom: bottom + spacing.lg }]}>{children}</View>
  );

  return (
    <Screen ignoresInsets={isFullScreen}>
      {isFullScreen ? <StatusBar hidden style="light" /> : header}
      <View style={styles.columns}>
        <ScrollView
          scrollEnabled={isStacked}
          style={styles.fill}
          contentContainerStyle={!isStacked && styles.fill}
        >
          <View style={playerStyle}>{player}</View>
          {isStacked && details}
        </ScrollView>
        {isSideBySide && (
          <View style={{ width: Math.max(width * DETAILS_WIDTH_FRACTION, MIN_DETAILS_WIDTH) }}>
            <ScrollView>{details}</ScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  details: {
    ...contentColumnStyle,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
