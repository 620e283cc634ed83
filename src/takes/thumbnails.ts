import { requireFileUri } from './locateFile';
import { getThumbnailDirectory, getThumbnailPath } from './paths';
import type { MediaFile } from './schema';
import type { TakeContext } from './TakeContext';
import { patchFile } from './takeRecord';

async function createThumbnailIfMissing(context: TakeContext, file: MediaFile): Promise<void> {
  const { fileStore, mediaProcessor, repository } = context;
  if (file.thumbnailPath && (await fileStore.getFileInfo(file.thumbnailPath))) return;

  const sourceUri = await requireFileUri(context, file);
  const thumbnailPath = getThumbnailPath(file);
  const mediaType = file.kind === 'photo' ? 'image' : 'video';
  await fileStore.createDirectory(getThumbnailDirectory(file.takeId));
  await mediaProcessor.createThumbnail(sourceUri, mediaType, fileStore.getUri(thumbnailPath));
  await repository.updateRecord(file.takeId, (record) =>
    patchFile(record, file.id, { thumbnailPath }),
  );
}

/** Never rejects: a file without a thumbnail shows a placeholder and is retried when opened. */
export function createMissingThumbnails(context: TakeContext, takeId: string): Promise<void> {
  return context.runExclusive(takeId, async () => {
    const files = context.repository.findRecord(takeId)?.files ?? [];
    // Videos go first because Camera shows their thumbnail. Photos go one by one to bound memory.
    const batches = [
      files.filter((file) => file.kind !== 'photo'),
      ...files.filter((file) => file.kind === 'photo').map((file) => [file]),
    ];
    for (const batch of batches)
      await Promise.allSettled(batch.map((file) => createThumbnailIfMissing(context, file)));
  });
}
