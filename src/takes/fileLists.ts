import { OUTPUT_KINDS, type OutputKind } from '@modules/capture-engine/contract';

import type { MediaFile, TakeRecord } from './schema';
import { isStill, isVideo } from './takeRecord';

/** Lists the videos of one output, the original before its converted copy. */
export function listVideos({ files }: TakeRecord, outputKind: OutputKind): MediaFile[] {
  return files
    .filter((file) => isVideo(file) && file.outputKind === outputKind)
    .sort((left, right) => Number(left.kind === 'converted') - Number(right.kind === 'converted'));
}

function compareStills(left: MediaFile, right: MediaFile): number {
  const getPhotoRank = ({ photoNumber }: MediaFile) => photoNumber ?? Number.MAX_SAFE_INTEGER;
  return (
    getPhotoRank(left) - getPhotoRank(right) ||
    OUTPUT_KINDS.indexOf(left.outputKind) - OUTPUT_KINDS.indexOf(right.outputKind)
  );
}

/** Lists the stills by shutter press, vertical first. Stills without a `photoNumber` come last. */
export function listStills({ files }: TakeRecord): MediaFile[] {
  return files.filter(isStill).sort(compareStills);
}

/** The stills of one shutter press count as one photo. `files` may belong to several takes. */
export function countPhotos(files: readonly MediaFile[]): number {
  const stills = files.filter(isStill);
  const photoKeys = stills.map(({ id, takeId, photoNumber }) => `${takeId}/${photoNumber ?? id}`);
  return new Set(photoKeys).size;
}

export function sumSizeBytes(files: readonly MediaFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}
