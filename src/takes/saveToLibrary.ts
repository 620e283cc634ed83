import type { SaveTarget } from '@/capture/settings';
import { hasSpaceForFile } from '@/capture/storage';
import { hasAccess } from '@/services/Permissions';

import { deleteDirectoryIfEmpty } from './deleteMedia';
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
      const outcome = context.libraryCopyMutex.runExclusive(() => copyFile(context, file));
      outcomes.push(await outcome.catch(() => 'failed' as const));
    }
    return outcomes;
  });
}

/** A file whose size has changed since it was listed may hold footage that its asset lacks. */
async function removeLocalCopy(context: TakeContext, file: MediaFile): Promise<void> {
  const { fileStore, repository } = context;
  if (file.localPath === null) return;
  if ((await locateLibraryCopy(context, file)).state !== 'available') return;
  const fileInfo = await fileStore.getFileInfo(file.localPath);
  if (fileInfo && fileInfo.sizeBytes !== file.sizeBytes) return;

  await fileStore.deleteFile(file.localPath);
  await repository.updateRecord(file.takeId, (record) =>
    patchFile(record, file.id, { localPath: null }),
  );
}

/** Deletes each local file whose asset id is persisted and whose asset reads back. */
function removeLocalCopies(context: TakeContext, takeId: string): Promise<void> {
  return context.runExclusive(takeId, async () => {
    const record = context.repository.findRecord(takeId);
    if (!record) return;
    for (const file of record.files) await removeLocalCopy(context, file);
    await deleteDirectoryIfEmpty(context, record.take.directoryPath);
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
