import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { type GalleryCell, getCellId } from '@/takes/galleryCells';

import { GridCell } from './GridCell';
import { getColumnSpan, GRID_PADDING, type GridLayout } from './gridLayout';

interface GalleryGridProps {
  cells: GalleryCell[];
  layout: GridLayout;
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  onToggle: (cellId: string) => void;
}

/** The default would hide a newly recovered take above the first visible row. */
const SCROLL_ANCHORING = { disabled: true };

function assignColumnSpan(itemLayout: { span?: number }, cell: GalleryCell) {
  itemLayout.span = getColumnSpan(cell);
}

export function GalleryGrid({ cells, layout, selectedIds, onToggle }: GalleryGridProps) {
  const { bottom } = useSafeAreaInsets();
  const dateFormatter = useDateFormatter();

  return (
    <FlashList
      data={cells}
      numColumns={layout.columnCount}
      keyExtractor={getCellId}
      overrideItemLayout={assignColumnSpan}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: bottom }}
      renderItem={({ item }) => (
        <GridCell
          record={item.record}
          file={item.file}
          tileHeight={layout.tileHeight}
          dateFormatter={dateFormatter}
          isSelected={selectedIds?.has(getCellId(item))}
          onToggle={onToggle}
        />
      )}
    />
  );
}
