import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { flushWork } from '../../test/support/fakeClock';
import {
  getRecord,
  launchStores,
  listNotices,
  listRecords,
  recordTake,
  relaunchStores,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';
import { listLocalNames } from '../../test/support/storedData';

const VIDEO = {
  sizeBytes: 48_000_000,
  modifiedAtMs: Date.parse('2026-12-24T09:30:00.000Z'),
  media: { type: 'video', width: 1920, height: 1080, durationMs: 32_000 },
};

function launchWithFiles(filesByPath) {
  const storage = new FakeStorage(10e9);
  for (const [path, file] of Object.entries(filesByPath)) storage.writeFile(path, file);
  return launchStores({ storage });
}

/** A killed process leaves the whole seconds of a take. */
async function launchAfterKilledTake(durationMs) {
  const app = await launchStores();
  await startTake(app, durationMs);
  return relaunchStores(app);
}

describe('a take that was recording when the app was killed', () => {
  it('is partial, with the footage that was written', async () => {
    expect(getRecord(await launchAfterKilledTake(3500))).toMatchObject({
      take: { status: 'partial', stopReason: 'recovered', durationMs: 3000 },
      files: [{ kind: 'vertical' }, { kind: 'horizontal' }],
    });
  });

  it('reaches the save target', async () => {
    const app = await launchAfterKilledTake(3500);

    expect(app.services.storage.assets.size).toBe(2);
  });

  it('is failed when neither file is playable', async () => {
    expect(getRecord(await launchAfterKilledTake(500)).take.status).toBe('failed');
  });

  it('keeps its unplayable files', async () => {
    expect(listLocalNames(await launchAfterKilledTake(500))).toEqual([
      'horizontal.mov',
      'vertical.mov',
    ]);
  });
});

describe('a file without a record', () => {
  it('becomes a partial take, dated by the file, which stays where it is', async () => {
    const app = await launchWithFiles({ 'Clients/Interview.mp4': VIDEO });

    expect(listRecords(app)).toMatchObject([
      {
        take: { status: 'partial', createdAt: '2026-12-24T09:30:00.000Z', durationMs: 32_000 },
        files: [{ kind: 'horizontal', localPath: 'Clients/Interview.mp4', colorSpace: null }],
      },
    ]);
  });

  it.each([
    ['Damaged.mov', { ...VIDEO, media: null }],
    ['Locked.mov', { ...VIDEO, isInaccessible: true }],
    ['Script.txt', VIDEO],
    ['.Trash/Deleted.mov', VIDEO],
  ])('is neither imported nor deleted when it is %s', async (path, file) => {
    const app = await launchWithFiles({ [path]: file });

    expect(listRecords(app)).toEqual([]);
    expect([...app.services.storage.files.keys()]).toEqual([path]);
  });

  it('joins its counterpart when both are found in the directory of another take', async () => {
    const app = await launchStores();
    const { take } = await recordTake(app);
    const pathPrefix = `${take.directoryPath}/Tallwide-20261224-093000`;
    const verticalMedia = { ...VIDEO.media, width: 1080, height: 1920 };
    app.services.storage.writeFile(`${pathPrefix}-vertical.mov`, {
      ...VIDEO,
      media: verticalMedia,
    });
    app.services.storage.writeFile(`${pathPrefix}-horizontal.mov`, VIDEO);

    await app.takeListStore.refreshTake(take.id);

    expect(listRecords(app).map(({ files }) => files.length)).toEqual([2, 2]);
  });

  it('is imported although another cannot be opened', async () => {
    const app = await launchWithFiles({
      'A.mov': { ...VIDEO, isInaccessible: true },
      'B.mov': VIDEO,
    });

    expect(listRecords(app)).toMatchObject([{ files: [{ localPath: 'B.mov' }] }]);
  });
});

describe('the recovery notice', () => {
  it.each([
    ['Footage recovered', 'Recovered 1 interrupted take.', () => launchAfterKilledTake(3500)],
    [
      'Couldn’t recover everything',
      '1 interrupted take had no playable video.',
      () => launchAfterKilledTake(500),
    ],
    [
      'Footage recovered',
      'Added 2 takes found in the app folder.',
      () => launchWithFiles({ 'A.mov': VIDEO, 'B.mov': VIDEO }),
    ],
    [
      'Couldn’t recover everything',
      'Some files couldn’t be checked. Tallwide tries again at the next launch.',
      () => launchWithFiles({ 'A.mov': { ...VIDEO, isInaccessible: true } }),
    ],
  ])('says "%s: %s"', async (title, message, launchApp) => {
    expect(listNotices(await launchApp())).toMatchObject([{ title, message }]);
  });

  it('is absent when nothing was wrong', async () => {
    const app = await launchStores();
    await recordTake(app);

    expect(listNotices(await relaunchStores(app))).toEqual([]);
  });
});

describe('loading', () => {
  it('can be repeated after the storage has failed', async () => {
    const firstLaunch = await launchStores();
    await recordTake(firstLaunch);
    const app = await relaunchStores(firstLaunch, { opensPreview: false });
    rejectNextCall(app.services.keyValueStore, 'getItems');
    void app.takeListStore.loadTakes();
    await flushWork();

    void app.takeListStore.loadTakes();
    await flushWork();

    expect(listRecords(app)).toMatchObject([{ take: { status: 'complete' } }]);
  });

  it('does not treat a take that starts meanwhile as interrupted', async () => {
    const app = await launchStores({ opensPreview: false });
    const releaseLoad = suspendCalls(app.services.keyValueStore, 'getAllKeys');
    await app.previewStore.openPreview();
    await startTake(app);

    await releaseLoad();
    await stopTake(app);

    expect(listNotices(app)).toEqual([]);
  });
});
