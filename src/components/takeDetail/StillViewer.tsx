import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { clampValue } from '@/capture/clamp';
import { DeletionSheet } from '@/components/takes/DeletionSheet';
import { BUSY_REASON } from '@/components/takes/MediaActionProgress';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import type { ViewSize } from '@/components/ui/ViewSize';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useStores } from '@/hooks/useStores';
import { selectIsBusy } from '@/stores/mediaActionStore';
import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile, TakeRecord } from '@/takes/schema';
import { createCellDeletionPrompt, type DeletionPrompt } from '@/text/deletionPrompts';
import { formatBytes, formatSize } from '@/text/formatters';
import { describeCopies } from '@/text/mediaDescriptions';
import { describeStillPosition, summarizeStill } from '@/text/takeMetadata';
import { contentColumnStyle, spacing, timings } from '@/theme';

import { StillPager } from './StillPager';

const ENTRANCE = FadeIn.duration(timings.fast.duration);

interface StillViewerProps {
  record: TakeRecord;
  stills: MediaFile[];
  copiesByFileId: CopiesByFileId;
  initialIndex: number;
  onClose: () => void;
}

/** Covers Take Detail. It is not a native modal, which would cover sheets and banners too. */
export function StillViewer({
  record,
  stills,
  copiesByFileId,
  initialIndex,
  onClose,
}: StillViewerProps) {
  const { mediaActionStore } = useStores();
  const { bottom } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isBusy = useStore(mediaActionStore, selectIsBusy);
  const [pageSize, setPageSize] = useState<ViewSize>();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [deletionPrompt, setDeletionPrompt] = useState<DeletionPrompt | null>(null);
  useBackHandler(true, onClose);

  const index = clampValue(pageIndex, 0, stills.length - 1);
  const still = stills[index];
  if (!still) return null;

  function measurePage({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setPageSize({ width: layout.width, height: layout.height });
  }

  // In landscape the header holds the footer's contents, which leaves the height to the still.
  const isLandscape = windowSize.width > windowSize.height;
  const sizeText = `${formatSize(still)} · ${formatBytes(still.sizeBytes)}`;
  const shareButton = (
    <IconButton
      icon={Share}
      label="Share photo"
      onPress={() => mediaActionStore.shareFile(still)}
    />
  );
  const deleteButton = (
    <IconButton
      icon={Trash}
      label="Delete photo"
      color="danger"
      disabled={isBusy}
      accessibilityHint={isBusy ? BUSY_REASON : undefined}
      onPress={() => setDeletionPrompt(createCellDeletionPrompt([{ record, file: still }]))}
    />
  );

  return (
    <Animated.View
      entering={ENTRANCE}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Screen>
        <ScreenHeader
          title={describeStillPosition(stills, index)}
          subtitle={isLandscape ? `${summarizeStill(still)} · ${sizeText}` : summarizeStill(still)}
          onBack={onClose}
          trailing={
            isLandscape && (
              <>
                {shareButton}
                {deleteButton}
              </>
            )
          }
        />
        <View onLayout={measurePage} style={styles.pages}>
          {pageSize && (
            <StillPager
              key={`${pageSize.width}/${stills.length}`}
              stills={stills}
              copiesByFileId={copiesByFileId}
              pageSize={pageSize}
              initialIndex={index}
              onIndexChange={setPageIndex}
            />
          )}
        </View>
        {!isLandscape && (
          <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
            {shareButton}
            <View accessible style={styles.fileInfo}>
              <Text variant="mono" align="center">
                {sizeText}
              </Text>
              <Text variant="footnote" color="textSecondary" align="center">
                {describeCopies(copiesByFileId[still.id])}
              </Text>
            </View>
            {deleteButton}
          </View>
        )}
      </Screen>
      <DeletionSheet prompt={deletionPrompt} onClose={() => setDeletionPrompt(null)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  footer: {
    ...contentColumnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  fileInfo: { flex: 1 },
});
