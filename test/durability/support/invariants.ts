import { listNotices, listRecords, relaunchStores, type TestApp } from '../../support/launchStores';

function listFiles(app: TestApp) {
  return listRecords(app).flatMap(({ files }) => files);
}

/** Media is reachable when a listed record refers to a copy of its full size. */
export function listUnreachableMedia(app: TestApp): string[] {
  const { storage } = app.services;
  const copies = listFiles(app).flatMap((file) => storage.listCopies(file));
  const isReachable = ({ contentId, sizeBytes }) =>
    copies.some((copy) => copy.contentId === contentId && copy.sizeBytes === sizeBytes);
  return storage
    .listExpectedContents()
    .filter((content) => !isReachable(content))
    .map(({ contentId }) => contentId);
}

export function listRepeatedPaths(app: TestApp): string[] {
  const paths = listFiles(app).flatMap(({ localPath }) => localPath ?? []);
  return paths.filter((path, index) => paths.indexOf(path) !== index);
}

export function listUnfinishedTakeIds(app: TestApp): string[] {
  return listRecords(app)
    .filter(({ take }) => ['recording', 'finalizing'].includes(take.status))
    .map(({ take }) => take.id);
}

export function listTemporaryPaths(app: TestApp): string[] {
  return [...app.services.storage.files.keys()].filter((path) => path.includes('/.temporary/'));
}

function describeStorage({ services: { storage } }: TestApp): string[] {
  const { entries, files, assets } = storage;
  return [...entries, ...files, ...assets].map((item) => JSON.stringify(item));
}

/** Terminates `app`. Lists what the next launch adds to storage, removes from it or announces. */
export async function listRelaunchChanges(app: TestApp): Promise<string[]> {
  const before = describeStorage(app);
  const relaunchedApp = await relaunchStores(app);
  const after = describeStorage(relaunchedApp);
  return [
    ...before.filter((item) => !after.includes(item)),
    ...after.filter((item) => !before.includes(item)),
    ...listNotices(relaunchedApp).map(({ title }) => title),
  ];
}

/** Each lists its violations in an app that has just launched on a `TrackingStorage`. */
export const RECOVERY_INVARIANTS = {
  'lists every valid video and still that the user did not delete': listUnreachableMedia,
  'lists no file twice': listRepeatedPaths,
  'leaves no take recording or finalizing': listUnfinishedTakeIds,
  'leaves no temporary file': listTemporaryPaths,
  'changes nothing when it runs again': listRelaunchChanges,
};
