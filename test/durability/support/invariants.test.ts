import { FaultInjector } from './FaultInjector';
import {
  listRelaunchChanges,
  listRepeatedPaths,
  listTemporaryPaths,
  listUnfinishedTakeIds,
  listUnreachableMedia,
} from './invariants';
import { TrackingStorage } from './TrackingStorage';
import { flushWork } from '../../support/fakeClock';
import {
  launchStores,
  launchWithActiveTake,
  recordTake,
  relaunchStores,
  startTake,
  stopTake,
} from '../../support/launchStores';

async function launchWithTake() {
  const storage = new TrackingStorage();
  const app = await launchStores({ storage, settings: { saveTarget: 'app' } });
  const record = await recordTake(app);
  return { app, storage, record, path: record.files[0].localPath };
}

describe('the invariant checks', () => {
  it('detect a deleted video', async () => {
    const { app, storage, path } = await launchWithTake();
    storage.deletePath(path);
    expect(listUnreachableMedia(app)).toEqual([path]);
  });

  it('detect a video that no record lists', async () => {
    const { app, storage, path } = await launchWithTake();
    storage.writeFile('unlisted.mov', { ...storage.files.get(path), contentId: undefined });
    expect(listUnreachableMedia(app)).toEqual(['unlisted.mov']);
  });

  it('detect a file that is listed twice', async () => {
    const { app, storage, record, path } = await launchWithTake();
    const { take, files } = record;
    const json = JSON.stringify({ ...record, files: [...files, files[0]] });
    storage.entries.set(`take/${take.createdAt}/${take.id}`, json);
    expect(listRepeatedPaths(await relaunchStores(app))).toEqual([path]);
  });

  it('detect an unfinished take', async () => {
    const app = await launchStores();
    const takeId = await startTake(app);
    jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('Rejected'));
    await stopTake(app);
    expect(listUnfinishedTakeIds(app)).toEqual([takeId]);
  });

  it('detect a temporary file', async () => {
    const { app, storage, path } = await launchWithTake();
    storage.writeFile('Takes/.temporary/copy.mov', storage.files.get(path));
    expect(listTemporaryPaths(app)).toEqual(['Takes/.temporary/copy.mov']);
  });

  it('detect a launch that still has work to do', async () => {
    const app = await launchWithActiveTake();
    expect(await listRelaunchChanges(app)).toContainEqual(expect.stringContaining('recovered'));
  });
});

describe('a fault at the first write of a take', () => {
  it.each([
    { kind: 'terminateBefore', keyCount: 0, phase: 'starting' },
    { kind: 'terminateAfter', keyCount: 1, phase: 'starting' },
    { kind: 'rejectOnce', keyCount: 0, phase: 'idle' },
    { kind: 'rejectAlways', keyCount: 0, phase: 'idle' },
  ])('of kind $kind leaves $keyCount keys in phase $phase', async ({ kind, ...expected }) => {
    const injector = new FaultInjector({ kind, callIndex: 1 });
    const app = await launchStores({ wrapServices: injector.wrapServices });
    injector.enableFault();

    void app.recorder.startRecording();
    await flushWork();

    const { phase } = app.recordingStore.getState();
    expect({ keyCount: app.services.storage.entries.size, phase }).toEqual(expected);
  });
});
