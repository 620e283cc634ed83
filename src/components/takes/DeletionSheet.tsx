import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useLibraryPrompt } from '@/hooks/useLibraryPrompt';
import { useStores } from '@/hooks/useStores';
import { type GalleryCell, getCellSelection, listCellFiles } from '@/takes/galleryCells';
import type { DeletionPrompt } from '@/text/deletionPrompts';

interface DeletionSheetProps {
  /** Null closes the sheet. */
  prompt: DeletionPrompt | null;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Confirms a deletion, asks separately about copies in the photo library, then deletes. */
export function DeletionSheet({ prompt, onClose, onDeleted }: DeletionSheetProps) {
  const { mediaActionStore } = useStores();
  const [confirmedCells, setConfirmedCells] = useState<GalleryCell[] | null>(null);
  const libraryPrompt = useLibraryPrompt(confirmedCells);

  function closeSheet() {
    setConfirmedCells(null);
    onClose();
  }

  async function deleteCells(cells: GalleryCell[], libraryCopies: 'keep' | 'delete') {
    closeSheet();
    const selections = cells.map(getCellSelection);
    if (await mediaActionStore.deleteMedia(selections, libraryCopies)) onDeleted?.();
  }

  function confirmCells(cells: GalleryCell[]) {
    const wasSaved = cells.flatMap(listCellFiles).some((file) => file.photoLibraryId !== null);
    if (wasSaved) setConfirmedCells(cells);
    else void deleteCells(cells, 'keep');
  }

  if (confirmedCells && libraryPrompt) {
    return (
      <ConfirmationSheet
        isOpen
        title={libraryPrompt.title}
        message={libraryPrompt.message}
        actions={libraryPrompt.options.map(({ label, libraryCopies, leavesCopy }) => ({
          label,
          variant: leavesCopy ? 'light' : 'danger',
          onPress: () => deleteCells(confirmedCells, libraryCopies),
        }))}
        onCancel={closeSheet}
      />
    );
  }
  return (
    <ConfirmationSheet
      isOpen={prompt !== null}
      title="Delete from Tallwide?"
      message={prompt?.message ?? ''}
      actions={(prompt?.options ?? []).map(({ label, cells }) => ({
        label: cells === confirmedCells ? 'Checking Photos…' : label,
        disabled: confirmedCells !== null,
        onPress: () => confirmCells(cells),
      }))}
      onCancel={closeSheet}
    />
  );
}
