import { useEffect, useState } from 'react';

import { checkLibraryCopies } from '@/takes/fileCopies';
import { type GalleryCell, listCellFiles } from '@/takes/galleryCells';
import { createLibraryPrompt, type LibraryPrompt } from '@/text/deletionPrompts';

import { useServices } from './useServices';

/** The prompt replaces another in the same position, and one double tap must not answer both. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns the question about the library copies of `cells`, or null until they are looked up. */
export function useLibraryPrompt(cells: GalleryCell[] | null): LibraryPrompt | null {
  const services = useServices();
  const [result, setResult] = useState<{ cells: GalleryCell[]; prompt: LibraryPrompt }>();

  useEffect(() => {
    if (!cells) return;
    let isCurrent = true;
    void Promise.all([
      checkLibraryCopies(services, cells.flatMap(listCellFiles)),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)),
    ]).then(([copies]) => {
      if (isCurrent) setResult({ cells, prompt: createLibraryPrompt(copies) });
    });
    return () => {
      isCurrent = false;
    };
  }, [cells, services]);

  return result?.cells === cells ? result.prompt : null;
}
