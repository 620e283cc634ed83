import { hasAccess } from '@/services/Permissions';

import type { ContentStore } from './ContentStore';
import type { FakeStorage } from '../fakes/FakeStorage';

const SNAPSHOT_KEY = 'tallwide-dev-storage';

function createSnapshot(storage: FakeStorage) {
  return {
    uuidCount: storage.uuidCount,
    entries: [...storage.entries],
    directories: [...storage.directories.keys()],
    files: [...storage.files],
    assets: [...storage.assets],
    // A denial is not kept, because the browser has no system settings in which to reverse it.
    permissions: [...storage.permissions].filter(([, status]) => hasAccess(status)),
  };
}

function restoreSnapshot(storage: FakeStorage, snapshot: ReturnType<typeof createSnapshot>): void {
  storage.uuidCount = snapshot.uuidCount;
  for (const [key, value] of snapshot.entries) storage.entries.set(key, value);
  for (const path of snapshot.directories) storage.createDirectory(path);
  for (const [path, file] of snapshot.files) storage.writeFile(path, file);
  for (const [assetId, asset] of snapshot.assets) storage.writeAsset(assetId, asset);
  for (const [kind, status] of snapshot.permissions) storage.permissions.set(kind, status);
}

/** Restores `storage` from the previous page load, and saves it whenever this page is left. */
export async function persistStorage(storage: FakeStorage, contents: ContentStore): Promise<void> {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  if (json) restoreSnapshot(storage, JSON.parse(json));
  const files = [...storage.files.values(), ...storage.assets.values()];
  await contents.restoreContents(new Set(files.map(({ contentId }) => contentId)));

  document.addEventListener('visibilitychange', () => {
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(createSnapshot(storage)));
  });
}
