import type { Services } from '@/services/Services';

import { type FileLocation, findLocalUri, locateFile, locateLibraryCopy } from './locateFile';
import type { MediaFile } from './schema';

/** Where a file is now. Its record can be out of date, because Files and Photos delete too. */
export interface FileCopies {
  /** The copy to open. `unreadable`: the lookup failed. */
  location: FileLocation | { state: 'unreadable' };
  hasLocalCopy: boolean;
  hasLibraryCopy: boolean;
}

/** A file has no entry until its first lookup has finished. */
export type CopiesByFileId = Partial<Record<string, FileCopies>>;

/** Never rejects, and a failing library does not hide the local copy. */
export async function findFileCopies(services: Services, file: MediaFile): Promise<FileCopies> {
  const [location, localUri, libraryCopy] = await Promise.all([
    locateFile(services, file).catch(() => null),
    findLocalUri(services, file).catch(() => null),
    locateLibraryCopy(services, file).catch(() => null),
  ]);
  return {
    location: location ?? { state: 'unreadable' },
    hasLocalCopy: localUri !== null,
    hasLibraryCopy: libraryCopy !== null && libraryCopy.state !== 'missing',
  };
}

export interface LibraryCopies {
  /** Includes each file whose asset cannot be checked. */
  savedFiles: MediaFile[];
  /** Files whose asset has been deleted in the library. */
  removedFiles: MediaFile[];
}

/** Never rejects. Ignores a file that was never saved to the library. */
export async function checkLibraryCopies(
  services: Services,
  files: MediaFile[],
): Promise<LibraryCopies> {
  const copiedFiles = files.filter((file) => file.photoLibraryId !== null);
  const locations = await Promise.all(
    copiedFiles.map((file) => locateLibraryCopy(services, file).catch(() => null)),
  );
  return {
    savedFiles: copiedFiles.filter((_, index) => locations[index]?.state !== 'missing'),
    removedFiles: copiedFiles.filter((_, index) => locations[index]?.state === 'missing'),
  };
}
