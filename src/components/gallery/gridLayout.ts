import type { GalleryCell, GalleryFilter } from '@/takes/galleryCells';
import { spacing } from '@/theme/tokens';

/** Each cell pads itself by half of the gap, and the grid supplies the rest of the screen margin. */
export const CELL_PADDING = spacing.xs;
export const GRID_PADDING = spacing.lg - CELL_PADDING;

/** At equal heights, a 16:9 still is as wide as three 9:16 stills and their gaps. */
const HORIZONTAL_STILL_SPAN = 3;

/** The grid gains `groupSize` columns at a time, so that the two stills of a photo share a row. */
const COLUMN_RULES = {
  all: { aspectRatio: 176 / 150, targetWidth: 184, groupSize: 1, minCount: 2 },
  vertical: { aspectRatio: 9 / 16, targetWidth: 120, groupSize: 1, minCount: 3 },
  horizontal: { aspectRatio: 16 / 9, targetWidth: 220, groupSize: 1, minCount: 2 },
  photos: { aspectRatio: 9 / 16, targetWidth: 92, groupSize: 4, minCount: 4 },
} satisfies Record<GalleryFilter, object>;

export interface GridLayout {
  columnCount: number;
  tileHeight: number;
}

export function computeGridLayout(filter: GalleryFilter, availableWidth: number): GridLayout {
  const { aspectRatio, targetWidth, groupSize, minCount } = COLUMN_RULES[filter];
  const gridWidth = availableWidth - 2 * GRID_PADDING;
  const groupCount = Math.round(gridWidth / (targetWidth * groupSize));
  const columnCount = Math.max(groupCount * groupSize, minCount);
  const tileWidth = gridWidth / columnCount - 2 * CELL_PADDING;
  return { columnCount, tileHeight: Math.round(tileWidth / aspectRatio) };
}

export function getColumnSpan({ file }: GalleryCell): number {
  return file?.kind === 'photo' && file.outputKind === 'horizontal' ? HORIZONTAL_STILL_SPAN : 1;
}
