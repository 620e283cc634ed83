import { hasReadAccess } from '@/services/Permissions';

import { probeMedia } from './mediaFile';
import { getThumbnailDirectory, listRecordingPaths } from './paths';
import type { TakeRecord } from './schema';
import { listSelectedFiles, type MediaSelection } from './selection';
import type { TakeContext } from './TakeContext';
import { TakeError } from './TakeError';

/** Deletes the library copies of every selection behind one system prompt. */
export async function deleteLibraryCopies(
  context: TakeContext,
  selections: MediaSelection[],
): Promise<'deleted' | 'declined'> {
  const { permissions, photoLibrary, repository } = context;
  // Waits for a running save, so that the copies which it is making are included.
  const files = await Promise.all(
    selections.map((selection) =>
      context.runExclusive(selection.takeId, async () => listSelectedFiles(repository, selection)),
    ),
  );
  const assetIds = files.flat().flatMap((file) => file.photoLibraryId ?? []);
  if (assetIds.length === 0) return 'deleted';
  if (!hasReadAccess(await permissions.getPermissionStatus('library'))) {
    throw new TakeError('noAccess', 'Deleting library assets requires read access');
  }
  return photoLibrary.deleteAssets(assetIds);
}

export async function deleteDirectoryIfEmpty(
  { fileStore }: TakeContext,
  path: string,
): Promise<void> {
  if ((await fileStore.listDirectory(path)).length === 0) await fileStore.deleteDirectory(path);
}

/** A valid file that the take never listed stays in place, and the next launch imports it. */
async function removeTake(context: TakeContext, record: TakeRecord): Promise<void> {
  const { fileStore, repository } = context;
  const { take } = record;
  // An unplayable recording has no entry in `files`, but still occupies storage.
  for (const path of listRecordingPaths(take)) {
    if (repository.isListedPath(path)) continue;
    if (!(await probeMedia(context, path))) await fileStore.deleteFile(path);
  }
  await fileStore.deleteDirectory(getThumbnailDirectory(take.id));
  await deleteDirectoryIfEmpty(context, take.directoryPath);
  await repository.removeRecord(record);
}

/**
 * Deletes local files first and the record last, so an interrupted deletion can be repeated.
 * Deleting the last file deletes the take.
 */
export function deleteFromApp(context: TakeContext, selection: MediaSelection): Promise<void> {
  const { fileStore, repository } = context;
  return context.runExclusive(selection.takeId, async () => {
    const record = repository.findRecord(selection.takeId);
    if (!record) return;

    const selectedFiles = listSelectedFiles(repository, selection);
    for (const { localPath } of selectedFiles) {
      if (localPath) await fileStore.deleteFile(localPath);
    }
    if (selectedFiles.length === record.files.length) return removeTake(context, record);

    for (const { thumbnailPath } of selectedFiles) {
      if (thumbnailPath) await fileStore.deleteFile(thumbnailPath);
    }
    await repository.updateRecord(selection.takeId, (current) => ({
      ...current,
      files: current.files.filter((file) => !selectedFiles.some(({ id }) => id === file.id)),
    }));
  });
}
