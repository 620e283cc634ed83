import { requireFileUri } from './locateFile';
import { getThumbnailDirectory, getThumbnailPath } from './paths';
import type { MediaFile } from './schema';
import type { TakeContext } from './TakeContext';
import { isStill, isVideo, patchFile } from './takeRecord';

async function createThumbnailIfMissing(context: TakeContext, file: MediaFile): Promise<void> {
  const { fileStore, mediaProcessor, repository } = context;
  if (file.thumbnailPath && (await fileStore.getFileInfo(file.thumbnailPath))) return;

  const sourceUri = await requireFileUri(context, file);
  const thumbnailPath = getThumbnailPath(file);
  const mediaType = isStill(file) ? 'image' : 'video';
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
    const createThumbnail = (file: MediaFile) =>
      createThumbnailIfMissing(context, file).catch(() => undefined);
    // Videos are first because Camera shows their thumbnail. Stills are sequential to bound memory.
    await Promise.all(files.filter(isVideo).map(createThumbnail));
    for (const still of files.filter(isStill)) await createThumbnail(still);
  });
}
