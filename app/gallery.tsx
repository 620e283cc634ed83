import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyGallery } from '@/components/gallery/EmptyGallery';
import { FilterChips } from '@/components/gallery/FilterChips';
import { GalleryGrid } from '@/components/gallery/GalleryGrid';
import { computeGridLayout } from '@/components/gallery/gridLayout';
import { GridSkeleton } from '@/components/gallery/GridSkeleton';
import { OmittedTakesNote } from '@/components/gallery/OmittedTakesNote';
import { SelectionBar } from '@/components/gallery/SelectionBar';
import { DeletionSheet } from '@/components/takes/DeletionSheet';
import { LoadFailure } from '@/components/takes/LoadFailure';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCellSelection } from '@/hooks/useCellSelection';
import { useStores } from '@/hooks/useStores';
import { useTakeRecords } from '@/hooks/useTakeRecords';
import { type GalleryFilter, getCellSelection, listGalleryCells } from '@/takes/galleryCells';
import { createCellDeletionPrompt, type DeletionPrompt } from '@/text/deletionPrompts';
import { describeTakeTotals } from '@/text/mediaDescriptions';

export default function GalleryScreen() {
  const { mediaActionStore } = useStores();
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { records, loadStatus, isBusy } = useTakeRecords();
  const [filter, setFilter] = useState<GalleryFilter>('all');
  const [deletionPrompt, setDeletionPrompt] = useState<DeletionPrompt | null>(null);
  const cells = listGalleryCells(records, filter);
  const { selectedIds, selectedCells, selectCells, toggleCell, endSelection } =
    useCellSelection(cells);
  const layout = computeGridLayout(filter, width - left - right);
  const isSelecting = selectedIds !== null;
  const hasCells = cells.length > 0;

  function changeFilter(nextFilter: GalleryFilter) {
    if (isSelecting && nextFilter !== filter) selectCells([]);
    setFilter(nextFilter);
  }

  async function exportSelection() {
    await mediaActionStore.exportToLibrary(selectedCells.map(getCellSelection));
    endSelection();
  }

  function renderHeader() {
    const buttonProps = { variant: 'surface', size: 'medium' } as const;
    if (!isSelecting) {
      const hasTotals = loadStatus === 'loaded' && records.length > 0;
      return (
        <ScreenHeader
          title="Gallery"
          subtitle={hasTotals ? describeTakeTotals(records) : undefined}
          trailing={
            hasCells && <Button label="Select" onPress={() => selectCells([])} {...buttonProps} />
          }
        />
      );
    }
    const selectedCount = selectedCells.length;
    const isAllSelected = hasCells && selectedCount === cells.length;
    return (
      <ScreenHeader
        title={selectedCount > 0 ? `${selectedCount.toLocaleString()} selected` : 'Select items'}
        leading={
          <IconButton
            icon={CheckCheck}
            label={isAllSelected ? 'Deselect all' : 'Select all'}
            isActive={isAllSelected}
            onPress={() => selectCells(isAllSelected ? [] : cells)}
          />
        }
        trailing={<Button label="Done" onPress={endSelection} {...buttonProps} />}
      />
    );
  }

  function renderContent() {
    if (hasCells) {
      return (
        <GalleryGrid
          key={filter}
          cells={cells}
          layout={layout}
          selectedIds={selectedIds}
          onToggle={toggleCell}
        />
      );
    }
    if (loadStatus === 'failed') return <LoadFailure />;
    if (loadStatus !== 'loaded') return <GridSkeleton {...layout} />;
    return <EmptyGallery filter={records.length > 0 ? filter : 'all'} />;
  }

  return (
    <Screen>
      {renderHeader()}
      <FilterChips value={filter} onChange={changeFilter} />
      <OmittedTakesNote isPartlyLoaded={hasCells && loadStatus === 'failed'} />
      {renderContent()}
      {(isSelecting || isBusy) && (
        <SelectionBar
          hasSelection={selectedCells.length > 0}
          isBusy={isBusy}
          onExport={exportSelection}
          onDelete={() => setDeletionPrompt(createCellDeletionPrompt(selectedCells))}
        />
      )}
      <DeletionSheet
        prompt={deletionPrompt}
        onClose={() => setDeletionPrompt(null)}
        onDeleted={endSelection}
      />
    </Screen>
  );
}
