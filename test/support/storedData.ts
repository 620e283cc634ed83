import type { Settings } from '@/capture/settings';
import type { TakeRecord } from '@/takes/schema';

import type { TestApp } from './launchStores';
import type { FakeServices } from '../../dev/fakes/createFakeServices';

/** What `listLocalNames` returns for one take without stills or conversions. */
export const ORIGINAL_VIDEO_NAMES = ['horizontal.mov', 'vertical.mov'];

/** Writes the key-value store directly. The app reads `settings` at its next launch. */
export function storeSettings({ storage }: FakeServices, settings: Partial<Settings>): void {
  storage.entries.set('settings', JSON.stringify(settings));
}

/** Lists the files outside hidden directories, sorted and without the `Tallwide-<timestamp>-` prefix. */
export function listLocalNames({ services }: TestApp): string[] {
  return [...services.storage.files.keys()]
    .filter((path) => !path.includes('/.'))
    .map((path) => path.replace(/^.*\/(Tallwide-\d+-\d+-)?/, ''))
    .sort();
}

/** Reads the key-value store itself, not the app's memory. */
export function listStoredRecords({ services }: { services: FakeServices }): TakeRecord[] {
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
