import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type CopiesByFileId, findFileCopies } from '@/takes/fileCopies';
import type { TakeRecord } from '@/takes/schema';
import { isStill, isVideo } from '@/takes/takeRecord';

import { useForegroundDate } from './useForegroundDate';
import { useServices } from './useServices';
import { useStores } from './useStores';

/**
 * Locates every file of a take. The lookup repeats when the record or library access changes, and
 * when the user returns to the app, possibly from Files or Photos.
 */
export function useFileCopies({ files }: TakeRecord): CopiesByFileId {
  const services = useServices();
  const libraryAccess = useStore(useStores().permissionStore, ({ library }) => library.state);
  const foregroundDate = useForegroundDate();
  const [copiesByFileId, setCopiesByFileId] = useState<CopiesByFileId>({});

  useEffect(() => {
    let isCurrent = true;
    async function storeCopies(batch: typeof files) {
      const entries = await Promise.all(
        batch.map(async (file) => [file.id, await findFileCopies(services, file)] as const),
      );
      if (isCurrent) setCopiesByFileId((known) => ({ ...known, ...Object.fromEntries(entries) }));
    }
    // Videos go first, so that playback never waits for a take's many stills.
    void storeCopies(files.filter(isVideo)).then(() => storeCopies(files.filter(isStill)));
    return () => {
      isCurrent = false;
    };
  }, [files, foregroundDate, libraryAccess, services]);

  return copiesByFileId;
}
