import { computeBitrateBps } from '@/capture/bitrate';
import { getRec709Lut } from '@/capture/color/lut';
import { hasSpaceForFile } from '@/capture/storage';

import { requireFileUri } from './locateFile';
import { createMediaFile, probeMedia } from './mediaFile';
import { getConvertedPath, TEMPORARY_DIRECTORY } from './paths';
import type { MediaFile, Take } from './schema';
import type { TakeContext } from './TakeContext';
import { TakeError } from './TakeError';
import { addFiles, patchTake } from './takeRecord';
import { createMissingThumbnails } from './thumbnails';

interface ConversionCallbacks {
  /** Prevents the start. A running conversion needs `MediaProcessor.cancelConversion`. */
  isStopped: () => boolean;
  onProgress: (fraction: number) => void;
}

function commitConvertedFile(
  context: TakeContext,
  source: MediaFile,
  temporaryPath: string,
  localPath: string,
) {
  const { fileStore, generateUuid, repository } = context;
  return context.runExclusive(source.takeId, async () => {
    const take = repository.findRecord(source.takeId)?.take;
    if (!take) return;
    const probe = await probeMedia(context, temporaryPath);
    if (!probe) throw new Error(`Converted file ${temporaryPath} has no video track`);

    await repository.updateRecord(take.id, (record) => patchTake(record, { isScanPending: true }));
    await fileStore.createDirectory(take.directoryPath);
    await fileStore.moveFile(temporaryPath, localPath);
    const file = {
      ...createMediaFile(generateUuid(), take, { ...probe, localPath }),
      sourceFileId: source.id,
    };
    // The flag returns to its earlier value, because the other video's copy may be unlisted.
    await repository.updateRecord(take.id, (record) =>
      patchTake(addFiles(record, [file]), { isScanPending: take.isScanPending }),
    );
  });
}

/**
 * Adds a Rec.709 copy of a log video to its take. The copy is written to a temporary file and
 * probed first, so the take never lists an incomplete conversion.
 */
export async function convertVideo(
  context: TakeContext,
  take: Take,
  source: MediaFile,
  { isStopped, onProgress }: ConversionCallbacks,
): Promise<void> {
  const { captureEngine, fileStore, generateUuid, mediaProcessor } = context;
  const { logProfile, codec, container, fps } = take;
  if (!logProfile || !codec || !container || !fps) {
    throw new Error(`Take ${take.id} has no log capture settings`);
  }

  const sourceUri = await requireFileUri(context, source);
  const freeBytes = await captureEngine.getFreeBytes();
  if (!hasSpaceForFile(freeBytes, source.sizeBytes)) {
    throw new TakeError(
      'storageTooLowToCopy',
      `sizeBytes ${source.sizeBytes} does not fit in freeBytes ${freeBytes}`,
    );
  }

  const temporaryPath = `${TEMPORARY_DIRECTORY}/${generateUuid()}.${container}`;
  await fileStore.createDirectory(TEMPORARY_DIRECTORY);
  if (isStopped()) return;
  try {
    const bitrateBps = computeBitrateBps(source, fps, codec);
    const request = {
      sourceUri,
      outputUri: fileStore.getUri(temporaryPath),
      codec,
      container,
      bitrateBps,
    };
    await mediaProcessor.convertToRec709(request, getRec709Lut(logProfile), onProgress);
    await commitConvertedFile(
      context,
      source,
      temporaryPath,
      getConvertedPath(take, source.outputKind, container),
    );
  } finally {
    // A failure here must not replace the conversion's result. The next launch deletes the file.
    await fileStore.deleteFile(temporaryPath).catch(() => undefined);
  }
  await createMissingThumbnails(context, take.id);
}
