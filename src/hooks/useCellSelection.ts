import { useCallback, useState } from 'react';

import { type GalleryCell, getCellId } from '@/takes/galleryCells';

import { useBackHandler } from './useBackHandler';

/** Multi-select over `cells`. `selectedIds` is null outside that mode. */
export function useCellSelection(cells: GalleryCell[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  // Every cell receives this function, so a new identity would render them all.
  const toggleCell = useCallback((cellId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(cellId)) nextIds.add(cellId);
      return nextIds;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useBackHandler(selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectedCells: selectedIds ? cells.filter((cell) => selectedIds.has(getCellId(cell))) : [],
    selectCells: (nextCells: GalleryCell[]) => setSelectedIds(new Set(nextCells.map(getCellId))),
    toggleCell,
    endSelection,
  };
}
