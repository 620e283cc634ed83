import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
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
  const listRef = useRef<FlashListRef<GalleryCell>>(null);
  const firstVisibleIndexRef = useRef(0);

  // The list keeps its offset in points, which shows other cells once the rows have changed.
  useLayoutEffect(() => {
    const index = firstVisibleIndexRef.current;
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [layout.columnCount]);

  function storeFirstVisibleIndex() {
    firstVisibleIndexRef.current = listRef.current?.getFirstVisibleIndex() ?? 0;
  }

  return (
    <FlashList
      ref={listRef}
      onScroll={storeFirstVisibleIndex}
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
