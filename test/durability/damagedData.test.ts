import { getTakeKey } from '@/takes/takeKey';

import { listFileStates } from './support/listFileStates';
import { advanceTime } from '../support/fakeClock';
import {
  getRecord,
  launchStores,
  launchWithActiveTake,
  listRecords,
  recordTake,
  relaunchStores,
  stopTake,
} from '../support/launchStores';
import { listLocalNames, movePath } from '../support/storedData';

const PLAYABLE_TAKE = ['available', 'available'];

/** The test damages `take`, which is the newer of two. */
async function launchWithTwoTakes(saveTarget = 'app') {
  const app = await launchStores({ settings: { saveTarget } });
  const otherRecord = await recordTake(app);
  const record = await recordTake(app);
  const { storage } = app.services;
  return {
    app,
    storage,
    otherRecord,
    record,
    take: record.take,
    verticalPath: record.files[0].localPath,
  };
}

describe.each([
  ['truncated', (json) => json.slice(0, 100)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['wrongly typed', (json) => json.replace('"durationMs":2000', '"durationMs":"2000"')],
  ['stored under the key of another take', (json) => json.replace(/"id":"\w/, '"id":"f')],
  ['of a newer schema version', (json) => json.replace('"schemaVersion":1', '"schemaVersion":2')],
])('a record that is %s', (_description, damageJson) => {
  async function launchWithDamagedRecord() {
    const { app, storage, take, otherRecord } = await launchWithTwoTakes();
    const key = getTakeKey(take);
    storage.entries.set(key, damageJson(storage.entries.get(key)));
    const contentsBefore = [...storage.entries, ...storage.files];
    return { app: await relaunchStores(app), storage, otherRecord, contentsBefore };
  }

  it('is counted as unreadable and hides no other take', async () => {
    const { app, otherRecord } = await launchWithDamagedRecord();

    expect(app.takeListStore.getState()).toEqual({
      loadStatus: 'loaded',
      records: [otherRecord],
      unreadableCount: 1,
    });
  });

  it('stays in storage untouched, with its files', async () => {
    const { storage, contentsBefore } = await launchWithDamagedRecord();

    expect([...storage.entries, ...storage.files]).toEqual(contentsBefore);
  });
});

describe.each(['{"codec":"h2', '', 'null', '[]', '{"fps":1000,"lastFormatIds":{"wide":"gone"}}'])(
  'settings and preferences stored as `%s`',
  (json) => {
    async function launchWithDamagedSettings() {
      const { app, storage } = await launchWithTwoTakes();
      storage.entries.set('settings', json).set('preferences', json);
      return relaunchStores(app);
    }

    it('hide no take', async () => {
      expect(listRecords(await launchWithDamagedSettings())).toHaveLength(2);
    });

    it('still allow a take in the default format and codec', async () => {
      const { take } = await recordTake(await launchWithDamagedSettings());

      expect(take).toMatchObject({ status: 'complete', formatId: 'wide-4032x3024', codec: 'hevc' });
    });
  },
);

it('resets only the invalid field of the settings', async () => {
  const app = await launchStores({ settings: { codec: 'av1', saveTarget: 'app' } });

  expect(app.settingsStore.getState()).toMatchObject({ codec: 'hevc', saveTarget: 'app' });
});

describe('after the key-value store was emptied', () => {
  async function launchWithEmptiedStore() {
    const app = await launchWithActiveTake({
      settings: { logEnabled: true, autoConvertRec709: true },
    });
    await app.recorder.takePhoto();
    await stopTake(app);
    await advanceTime(5000);
    app.services.storage.entries.clear();
    return { original: getRecord(app), app: await relaunchStores(app) };
  }

  it('a take returns once, as partial, with its id, time and duration', async () => {
    const { app, original } = await launchWithEmptiedStore();

    const { id, createdAt } = original.take;
    expect(listRecords(app)).toMatchObject([
      { take: { id, createdAt, durationMs: 2000, status: 'partial', stopReason: 'imported' } },
    ]);
  });

  it('every file returns in its role', async () => {
    const { app, original } = await launchWithEmptiedStore();

    const listRoles = ({ files }) =>
      files.map((file) => `${file.localPath} ${file.kind} ${file.photoNumber}`).sort();
    expect(original.files).toHaveLength(6);
    expect(listRoles(getRecord(app))).toEqual(listRoles(original));
  });

  it('no capture setting is guessed', async () => {
    const { app } = await launchWithEmptiedStore();

    expect(getRecord(app).take).toMatchObject({ mode: null, fps: null, codec: null, isLog: null });
  });

  it('the library receives no second copy', async () => {
    const { app } = await launchWithEmptiedStore();

    expect(app.services.storage.assets.size).toBe(6);
  });
});

describe('in Files', () => {
  it('removing one video affects no other file', async () => {
    const { app, storage, verticalPath } = await launchWithTwoTakes();

    storage.deletePath(verticalPath);

    expect(await listFileStates(await relaunchStores(app))).toEqual([
      ['missing', 'available'],
      PLAYABLE_TAKE,
    ]);
  });

  it('removing everything leaves the library copies playable', async () => {
    const { app, storage } = await launchWithTwoTakes('both');

    storage.deletePath('Takes');

    expect(await listFileStates(await relaunchStores(app))).toEqual([PLAYABLE_TAKE, PLAYABLE_TAKE]);
  });

  it('removing everything while the app runs does not affect the next take', async () => {
    const { app, storage } = await launchWithTwoTakes();

    storage.deletePath('Takes');

    expect((await recordTake(app)).take.status).toBe('complete');
  });

  it('a video that returns from the trash after a launch is the same file again', async () => {
    const { app, record, verticalPath } = await launchWithTwoTakes();
    movePath(app, verticalPath, '.Trash/vertical.mov');
    const secondLaunch = await relaunchStores(app);

    movePath(secondLaunch, '.Trash/vertical.mov', verticalPath);

    expect(getRecord(await relaunchStores(secondLaunch))).toEqual(record);
  });

  it('a renamed video is found when its take is opened', async () => {
    const { app, record, take, verticalPath } = await launchWithTwoTakes();
    const localPath = `${take.directoryPath}/海 100% #1.MOV`;
    movePath(app, verticalPath, localPath);

    await app.takeListStore.refreshTake(take.id);

    expect(getRecord(app).files).toEqual([{ ...record.files[0], localPath }, record.files[1]]);
  });

  it.each([
    ['renaming a take’s directory', ({ take }) => [take.directoryPath, 'Takes/Beach']],
    [
      'moving a take’s directory',
      ({ take }) => [take.directoryPath, `Clients/${take.directoryPath}`],
    ],
    ['renaming the Takes directory', () => ['Takes', 'January']],
    [
      'moving a video out of its take',
      ({ verticalPath }) => [verticalPath, verticalPath.split('/').at(-1)],
    ],
  ])('%s leaves the same takes playable after a launch', async (_description, getPaths) => {
    const launch = await launchWithTwoTakes();

    movePath(launch.app, ...getPaths(launch));

    expect(await listFileStates(await relaunchStores(launch.app))).toEqual([
      PLAYABLE_TAKE,
      PLAYABLE_TAKE,
    ]);
  });

  it('a renamed video is exported with its take, also when the take was not opened', async () => {
    const { app, storage, take, verticalPath } = await launchWithTwoTakes();
    movePath(app, verticalPath, `${take.directoryPath}/Beach.mov`);

    await app.mediaActionStore.exportToLibrary([{ takeId: take.id }]);

    expect(storage.assets.size).toBe(2);
  });

  it('a duplicate of a video outlives the deletion of the original take', async () => {
    const { app, storage, take, verticalPath } = await launchWithTwoTakes();
    storage.writeFile(`${take.directoryPath}/Copy.mov`, storage.files.get(verticalPath));
    await app.takeListStore.refreshTake(take.id);

    await app.mediaActionStore.deleteMedia([{ takeId: take.id }], 'keep');

    expect(listLocalNames(app)).toContain('Copy.mov');
  });
});
