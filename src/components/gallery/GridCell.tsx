import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversionBadge } from '@/components/takes/ConversionBadge';
import { Thumbnail } from '@/components/takes/Thumbnail';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { OutputGlyph } from '@/components/ui/OutputGlyph';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsTextEnlarged } from '@/hooks/useFontScale';
import { useHaptics } from '@/hooks/useHaptics';
import { findCoverFile, type GalleryCell, getCellId } from '@/takes/galleryCells';
import { describeCell, describeCellBadge, listCellTags } from '@/text/cellDescriptions';
import type { DateFormatter } from '@/text/dates';
import { colors, radii, spacing } from '@/theme';
import { OUTPUT_KINDS } from '@modules/capture-engine/contract';

import { CELL_PADDING } from './gridLayout';

const TAG_VARIANTS = {
  Failed: 'overlayDanger',
  Partial: 'overlayAccent',
  LOG: 'overlayAccent',
  'Rec.709': 'overlay',
} as const;

/** Keeps "Yesterday" on one line under a vertical still. */
const STILL_CAPTION_MAX_FONT_SCALE = 1.1;

interface GridCellProps extends GalleryCell {
  tileHeight: number;
  dateFormatter: DateFormatter;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onToggle: (cellId: string) => void;
}

export const GridCell = memo(function GridCell({
  record,
  file,
  tileHeight,
  dateFormatter,
  isSelected,
  onToggle,
}: GridCellProps) {
  const haptics = useHaptics();
  const isTextEnlarged = useIsTextEnlarged();
  const cell = { record, file };
  const { id: takeId, createdAt } = record.take;
  const isSelecting = isSelected !== undefined;
  const covers = file ? [file] : OUTPUT_KINDS.flatMap((kind) => findCoverFile(record, kind) ?? []);

  function toggleCell() {
    haptics.playFeedback('selection');
    onToggle(getCellId(cell));
  }

  function openCell() {
    const params = file ? { takeId, fileId: file.id } : { takeId };
    router.navigate({ pathname: '/takes/[takeId]', params });
  }

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'link'}
      aria-label={describeCell(cell, dateFormatter)}
      aria-checked={isSelected}
      onPress={isSelecting ? toggleCell : openCell}
      onLongPress={toggleCell}
      style={styles.cell}
    >
      <View style={[styles.tile, { height: tileHeight }]}>
        <Thumbnail file={covers.at(-1)} />
        {covers.length > 1 && (
          <View style={styles.inset}>
            <Thumbnail file={covers[0]} iconSize={16} />
          </View>
        )}
        <Badge
          label={describeCellBadge(cell)}
          outputKind={file?.kind === 'photo' ? undefined : file?.outputKind}
          style={styles.badge}
        />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
        <View style={styles.topRow}>
          {isSelecting && (
            <View style={[styles.checkbox, isSelected && styles.checked]}>
              {isSelected && <Icon icon={Check} color="textInverse" size={16} />}
            </View>
          )}
          <View style={styles.tags}>
            {listCellTags(cell).map((tag) => (
              <Badge key={tag} label={tag} variant={TAG_VARIANTS[tag]} />
            ))}
            {!file && <ConversionBadge takeId={takeId} prefix="Converting " />}
          </View>
        </View>
      </View>
      <View style={styles.caption}>
        <Text
          variant="footnote"
          maxFontScale={file?.kind === 'photo' ? STILL_CAPTION_MAX_FONT_SCALE : undefined}
          style={styles.date}
        >
          {file ? dateFormatter.formatDay(createdAt) : dateFormatter.formatCompactDate(createdAt)}
        </Text>
        {!file &&
          !isTextEnlarged &&
          covers.map(({ outputKind }) => (
            <OutputGlyph key={outputKind} outputKind={outputKind} color="textSecondary" />
          ))}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg, gap: 6 },
  tile: { borderRadius: radii.card, overflow: 'hidden' },
  inset: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    height: '54%',
    aspectRatio: 9 / 16,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  // Tags that do not fit beside the checkbox wrap beneath it.
  topRow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
  tags: { flexGrow: 1, alignItems: 'flex-start', gap: spacing.xs },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  selectedOutline: { borderWidth: 2, borderColor: colors.accent, borderRadius: radii.card },
  checkbox: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.overlaySubtle,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  date: { flex: 1 },
});
