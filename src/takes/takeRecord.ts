import type { OutputKind } from '@modules/capture-engine/contract';

import type { MediaFile, Take, TakeRecord } from './schema';

export function isUnfinished({ status }: Take): boolean {
  return status === 'recording' || status === 'finalizing';
}

export function isStill({ kind }: MediaFile): boolean {
  return kind === 'photo';
}

export function isVideo(file: MediaFile): boolean {
  return !isStill(file);
}

export function isOriginalVideo({ kind }: MediaFile): boolean {
  return kind === 'vertical' || kind === 'horizontal';
}

export function findOriginalVideo(
  { files }: TakeRecord,
  outputKind: OutputKind,
): MediaFile | undefined {
  return files.find((file) => file.kind === outputKind);
}

function findConvertedVideo({ files }: TakeRecord, outputKind: OutputKind): MediaFile | undefined {
  return files.find((file) => file.kind === 'converted' && file.outputKind === outputKind);
}

/** Lists the log videos that have no Rec.709 counterpart yet. */
export function listConvertibleVideos(record: TakeRecord): MediaFile[] {
  return record.files.filter(
    (file) => file.colorSpace === 'log' && !findConvertedVideo(record, file.outputKind),
  );
}

export function getLongestDurationMs(files: MediaFile[]): number {
  return Math.max(0, ...files.map((file) => file.durationMs ?? 0));
}

export function patchTake(record: TakeRecord, changes: Partial<Take>): TakeRecord {
  return { ...record, take: { ...record.take, ...changes } };
}

export function patchFile(
  record: TakeRecord,
  fileId: string,
  changes: Partial<MediaFile>,
): TakeRecord {
  return {
    ...record,
    files: record.files.map((file) => (file.id === fileId ? { ...file, ...changes } : file)),
  };
}

/** A library copy that was made at another size lacks part of the file, so its id is dropped. */
function mergeFile(file: MediaFile, earlier: MediaFile | undefined): MediaFile {
  if (!earlier) return file;
  const photoLibraryId = earlier.sizeBytes === file.sizeBytes ? earlier.photoLibraryId : null;
  return { ...file, id: earlier.id, thumbnailPath: earlier.thumbnailPath, photoLibraryId };
}

/** Appends `files`. Each updates any earlier entry with the same `localPath`. */
export function addFiles(record: TakeRecord, files: MediaFile[]): TakeRecord {
  const findSamePath = (candidates: MediaFile[], file: MediaFile) =>
    candidates.find(({ localPath }) => localPath === file.localPath);
  return {
    ...record,
    files: [
      ...record.files.filter((file) => !findSamePath(files, file)),
      ...files.map((file) => mergeFile(file, findSamePath(record.files, file))),
    ],
  };
}
