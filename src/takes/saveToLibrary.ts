import type { SaveTarget } from '@/capture/settings';
import { hasSpaceForFile } from '@/capture/storage';
import { hasAccess } from '@/services/Permissions';

import { findLocalUri, locateLibraryCopy } from './locateFile';
import type { MediaFile } from './schema';
import { listSelectedFiles, type MediaSelection } from './selection';
import type { TakeContext } from './TakeContext';
import { patchFile } from './takeRecord';

export type SaveOutcome =
  'saved' | 'alreadySaved' | 'accessDenied' | 'storageTooLow' | 'missing' | 'failed';

async function copyFile(context: TakeContext, file: MediaFile): Promise<SaveOutcome> {
  const { captureEngine, permissions, photoLibrary, repository } = context;
  if (!hasAccess(await permissions.getPermissionStatus('library'))) return 'accessDenied';
  if ((await locateLibraryCopy(context, file)).state !== 'missing') return 'alreadySaved';

  const localUri = await findLocalUri(context, file);
  if (localUri === null) return 'missing';
  if (!hasSpaceForFile(await captureEngine.getFreeBytes(), file.sizeBytes)) return 'storageTooLow';

  const photoLibraryId = await photoLibrary.createAsset(localUri);
  await repository.updateRecord(file.takeId, (record) =>
    patchFile(record, file.id, { photoLibraryId }),
  );
  return 'saved';
}

/** Resolves with one outcome per file. A file that the library already holds is not copied again. */
export function copyToLibrary(
  context: TakeContext,
  selection: MediaSelection,
): Promise<SaveOutcome[]> {
  return context.runExclusive(selection.takeId, async () => {
    const outcomes: SaveOutcome[] = [];
    for (const file of listSelectedFiles(context.repository, selection)) {
      outcomes.push(await copyFile(context, file).catch(() => 'failed' as const));
    }
    return outcomes;
  });
}

/** Deletes each local file whose asset id is persisted and whose asset reads back. */
function removeLocalCopies(context: TakeContext, takeId: string): Promise<void> {
  const { fileStore, repository } = context;
  return context.runExclusive(takeId, async () => {
    for (const file of listSelectedFiles(repository, { takeId })) {
      if (file.localPath === null) continue;
      if ((await locateLibraryCopy(context, file)).state !== 'available') continue;
      await fileStore.deleteFile(file.localPath);
      await repository.updateRecord(takeId, (record) =>
        patchFile(record, file.id, { localPath: null }),
      );
    }
  });
}

export async function applySaveTarget(
  context: TakeContext,
  takeId: string,
  saveTarget: SaveTarget,
): Promise<SaveOutcome[]> {
  if (saveTarget === 'app') return [];
  const outcomes = await copyToLibrary(context, { takeId });
  if (saveTarget === 'photos') await removeLocalCopies(context, takeId);
  return outcomes;
}
