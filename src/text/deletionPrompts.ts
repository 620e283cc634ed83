import type { LibraryCopies } from '@/takes/fileCopies';
import { sumSizeBytes } from '@/takes/fileLists';
import { type GalleryCell, listCellFiles } from '@/takes/galleryCells';
import type { MediaFile, TakeRecord } from '@/takes/schema';

import { formatBytes, formatCount } from './formatters';
import { describeFileCounts, getFilePhrase } from './mediaDescriptions';

export interface DeletionPrompt {
  message: string;
  options: { label: string; cells: GalleryCell[] }[];
}

export interface LibraryPrompt {
  title: string;
  message: string;
  options: { label: string; libraryCopies: 'keep' | 'delete'; leavesCopy: boolean }[];
}

const IRREVERSIBILITY_WARNING = 'You can’t undo this.';

function describeContents(files: MediaFile[]): string {
  if (files.length === 0) return 'no videos or photos';
  return `${describeFileCounts(files)} (${formatBytes(sumSizeBytes(files))})`;
}

function describeTakeDeletion(takeCount: number, files: MediaFile[]): string {
  const subject = takeCount === 1 ? 'This take has' : 'These takes have';
  return `${subject} ${describeContents(files)}. ${IRREVERSIBILITY_WARNING}`;
}

/** `cells` are either all takes or all files. */
export function createCellDeletionPrompt(cells: GalleryCell[]): DeletionPrompt {
  const files = cells.flatMap(listCellFiles);
  const firstFile = cells[0]?.file;
  if (!firstFile) {
    return {
      message: describeTakeDeletion(cells.length, files),
      options: [{ label: `Delete ${formatCount(cells.length, 'take')}`, cells }],
    };
  }
  const subject = cells.length === 1 ? getFilePhrase(firstFile) : formatCount(cells.length, 'file');
  const size = formatBytes(sumSizeBytes(files));
  return {
    message: `Only the ${subject} you chose (${size}) will be deleted. ${IRREVERSIBILITY_WARNING}`,
    options: [{ label: `Delete ${subject}`, cells }],
  };
}

/** Offers each displayed video alone, unless it is all that the take has. */
export function createTakeDeletionPrompt(
  record: TakeRecord,
  displayedVideos: MediaFile[],
): DeletionPrompt {
  const fileOptions = (record.files.length > 1 ? displayedVideos : []).map((file) => ({
    label: `Delete ${getFilePhrase(file)} only`,
    cells: [{ record, file }],
  }));
  return {
    message: describeTakeDeletion(1, record.files),
    options: [...fileOptions, { label: 'Delete whole take', cells: [{ record, file: null }] }],
  };
}

export function createLibraryPrompt({ savedFiles, removedFiles }: LibraryCopies): LibraryPrompt {
  const removalText = `You removed ${describeFileCounts(removedFiles)} from Photos, so no copy of that will remain.`;
  if (savedFiles.length === 0) {
    return {
      title: 'No longer in Photos',
      message: removalText,
      options: [{ label: 'Delete anyway', libraryCopies: 'keep', leavesCopy: false }],
    };
  }
  const savedText = `You saved ${describeFileCounts(savedFiles)} to Photos. What you keep there no longer appears in Tallwide.`;
  return {
    title: 'Delete from Photos too?',
    message: removedFiles.length > 0 ? `${savedText} ${removalText}` : savedText,
    options: [
      { label: 'Delete from Photos too', libraryCopies: 'delete', leavesCopy: false },
      { label: 'Keep in Photos', libraryCopies: 'keep', leavesCopy: true },
    ],
  };
}
