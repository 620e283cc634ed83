import { FlatList, StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/takes/Thumbnail';
import { Pressable } from '@/components/ui/Pressable';
import type { MediaFile } from '@/takes/schema';
import { getFileTitle } from '@/text/mediaDescriptions';
import { spacing } from '@/theme';

/** At this height a vertical still is as wide as a touch target. */
const STILL_HEIGHT = 80;

interface StillStripProps {
  stills: MediaFile[];
  onOpen: (index: number) => void;
}

export function StillStrip({ stills, onOpen }: StillStripProps) {
  return (
    <FlatList
      horizontal
      data={stills}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Pressable
          aria-label={getFileTitle(item)}
          onPress={() => onOpen(index)}
          style={[styles.still, styles[item.outputKind]]}
        >
          <Thumbnail file={item} iconSize={16} />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The strip scrolls through the screen's margins.
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: 6, paddingHorizontal: spacing.lg },
  still: { height: STILL_HEIGHT, borderRadius: spacing.sm, overflow: 'hidden' },
  vertical: { width: (STILL_HEIGHT * 9) / 16 },
  horizontal: { width: (STILL_HEIGHT * 16) / 9 },
});
