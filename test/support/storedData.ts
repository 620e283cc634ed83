import type { TakeRecord } from '@/takes/schema';

import type { TestApp } from './launchStores';

/** Lists the files that Files shows, sorted and without the `Tallwide-<timestamp>-` prefix. */
export function listLocalNames({ services }: TestApp): string[] {
  return [...services.storage.files.keys()]
    .filter((path) => !path.includes('/.'))
    .map((path) => path.replace(/^.*\/(Tallwide-\d+-\d+-)?/, ''))
    .sort();
}

/** Reads the key-value store itself, not the app's memory. */
export function listStoredRecords({ services }: TestApp): TakeRecord[] {
  return [...services.storage.entries]
    .filter(([key]) => key.startsWith('take/'))
    .map(([, json]) => JSON.parse(json));
}

/** Moves or renames a file or a directory, as the user can in Files. */
export function movePath(
  { services: { storage } }: TestApp,
  sourcePath: string,
  destinationPath: string,
): void {
  for (const [path, file] of [...storage.files]) {
    if (path === sourcePath || path.startsWith(`${sourcePath}/`)) {
      storage.writeFile(destinationPath + path.slice(sourcePath.length), file);
    }
  }
  storage.deletePath(sourcePath);
}
