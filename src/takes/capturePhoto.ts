import { getRec709Lut } from '@/capture/color/lut';
import { createOutputPair } from '@/capture/outputPair';
import { OUTPUT_KINDS, type PhotoFormat } from '@modules/capture-engine/contract';

import { createMediaFile } from './mediaFile';
import { getPhotoPath } from './paths';
import type { Take } from './schema';
import type { TakeContext } from './TakeContext';
import { addFiles } from './takeRecord';

/** Adds one photo to the take: a vertical and a horizontal still of the same frame. */
export async function capturePhoto(
  { captureEngine, fileStore, generateUuid, repository }: TakeContext,
  take: Take,
  photoNumber: number,
  photoFormat: PhotoFormat,
): Promise<void> {
  const paths = createOutputPair((outputKind) =>
    getPhotoPath(take, outputKind, photoNumber, photoFormat),
  );
  const result = await captureEngine.captureStill(
    {
      verticalUri: fileStore.getUri(paths.vertical),
      horizontalUri: fileStore.getUri(paths.horizontal),
      photoFormat,
    },
    take.logProfile && getRec709Lut(take.logProfile),
  );
  const stills = OUTPUT_KINDS.map((outputKind) => {
    const probe = { ...result[outputKind], durationMs: null, localPath: paths[outputKind] };
    return {
      ...createMediaFile(generateUuid(), take, probe),
      capturedAtMs: Math.round(result.capturedAtMs),
    };
  });
  await repository.updateRecord(take.id, (record) => addFiles(record, stills));
}
