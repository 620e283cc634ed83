import { useState } from 'react';

import { useStores } from '@/hooks/useStores';
import { type GalleryCell, getCellSelection } from '@/takes/galleryCells';
import { type DeletionPrompt, describeLibraryCopies } from '@/text/deletionPrompts';

import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DeletionSheetProps {
  /** Null closes the sheet. */
  prompt: DeletionPrompt | null;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Confirms a deletion, asks separately about copies in the photo library, then deletes. */
export function DeletionSheet({ prompt, onClose, onDeleted }: DeletionSheetProps) {
  const { mediaActionStore } = useStores();
  const [libraryPrompt, setLibraryPrompt] = useState<{ message: string; cells: GalleryCell[] }>();

  function closeSheet() {
    setLibraryPrompt(undefined);
    onClose();
  }

  async function deleteCells(cells: GalleryCell[], libraryCopies: 'keep' | 'delete') {
    closeSheet();
    const selections = cells.map(getCellSelection);
    if (await mediaActionStore.deleteMedia(selections, libraryCopies)) onDeleted?.();
  }

  function confirmCells(cells: GalleryCell[]) {
    const message = describeLibraryCopies(cells);
    if (message === null) void deleteCells(cells, 'keep');
    else setLibraryPrompt({ message, cells });
  }

  if (libraryPrompt) {
    const { message, cells } = libraryPrompt;
    return (
      <ConfirmationSheet
        isOpen
        title="Delete from Photos too?"
        message={message}
        actions={[
          { label: 'Delete from Photos too', onPress: () => deleteCells(cells, 'delete') },
          { label: 'Keep in Photos', variant: 'light', onPress: () => deleteCells(cells, 'keep') },
        ]}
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
        label,
        onPress: () => confirmCells(cells),
      }))}
      onCancel={closeSheet}
    />
  );
}
