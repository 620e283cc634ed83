import type { OutputKind } from '@modules/capture-engine/contract';

import type { MediaFile, Take, TakeRecord } from './schema';

export function isUnfinished({ status }: Take): boolean {
  return status === 'recording' || status === 'finalizing';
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

export function findConvertedVideo(
  { files }: TakeRecord,
  outputKind: OutputKind,
): MediaFile | undefined {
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

/** Appends `files`. Each replaces any earlier entry with the same `localPath`. */
export function addFiles(record: TakeRecord, files: MediaFile[]): TakeRecord {
  const otherFiles = record.files.filter(
    (file) => !files.some(({ localPath }) => localPath === file.localPath),
  );
  return { ...record, files: [...otherFiles, ...files] };
}
