import type { FileCopies } from '@/takes/fileCopies';
import { countPhotos, sumSizeBytes } from '@/takes/fileLists';
import type { MediaFile, TakeRecord } from '@/takes/schema';
import { getLongestDurationMs, isVideo } from '@/takes/takeRecord';

import { formatBytes, formatCount, formatDuration } from './formatters';
import { OUTPUT_KIND_LABELS } from './labels';

const NONLOCAL_LOCATION_LABELS: Record<FileCopies['location']['state'], string> = {
  available: 'Only in Photos',
  noAccess: 'Only in Photos',
  inCloud: 'Only in iCloud',
  missing: 'Missing',
  unreadable: 'Couldn’t be checked',
};

function getFileNoun({ kind }: MediaFile): string {
  if (kind === 'photo') return 'photo';
  return kind === 'converted' ? 'Rec.709 video' : 'video';
}

export function getFileTitle(file: MediaFile): string {
  const title = `${OUTPUT_KIND_LABELS[file.outputKind]} ${getFileNoun(file)}`;
  return file.photoNumber === null ? title : `${title} ${file.photoNumber}`;
}

/** Names a file in the middle of a sentence. */
export function getFilePhrase(file: MediaFile): string {
  return `${OUTPUT_KIND_LABELS[file.outputKind].toLowerCase()} ${getFileNoun(file)}`;
}

/** For example, "2 videos and 1 photo". */
export function describeFileCounts(files: readonly MediaFile[]): string {
  const videoCount = files.filter(isVideo).length;
  const photoCount = countPhotos(files);
  return [
    videoCount > 0 && formatCount(videoCount, 'video'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** The duration of the longest video or, without one, what there is instead. */
export function describeLength(files: MediaFile[]): string {
  const durationMs = getLongestDurationMs(files);
  if (durationMs > 0) return formatDuration(durationMs);
  return files.length > 0 ? describeFileCounts(files) : 'No video';
}

/** The size is that of the app folder, so it omits files that have moved to the photo library. */
export function describeTakeTotals(records: readonly TakeRecord[]): string {
  const localFiles = records
    .flatMap(({ files }) => files)
    .filter((file) => file.localPath !== null);
  const countText = formatCount(records.length, 'take');
  return localFiles.length > 0
    ? `${countText} · ${formatBytes(sumSizeBytes(localFiles))}`
    : countText;
}

export function describeCopies(copies: FileCopies | undefined): string {
  if (!copies) return 'Checking…';
  const { location, hasLocalCopy, hasLibraryCopy } = copies;
  if (hasLocalCopy) return hasLibraryCopy ? 'App folder and Photos' : 'App folder';
  return NONLOCAL_LOCATION_LABELS[location.state];
}
