import { advanceTime, flushWork } from '../../test/support/fakeClock';
import {
  dismissNotices,
  getPhase,
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNotices,
  listRecords,
  recordTake,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';
import { listLocalNames, listStoredRecords } from '../../test/support/storedData';

describe('starting', () => {
  it('stores the take before it calls the engine', async () => {
    const app = await launchStores();
    suspendCalls(app.services.keyValueStore, 'setItem');

    void app.recorder.startRecording();
    await flushWork();

    expect(app.services.captureEngine.recorder).toBeNull();
  });

  it('is ignored during a take', async () => {
    const app = await launchStores();
    const takeId = await startTake(app);

    await app.recorder.startRecording();

    expect(app.recordingStore.getState()).toMatchObject({ phase: 'recording', takeId });
  });

  it('keeps the active take out of the library', async () => {
    const app = await launchWithActiveTake();

    expect(listRecords(app)).toEqual([]);
  });

  it.each([
    [500_000_000, 'recording'],
    [499_999_999, 'idle'],
  ])('with %i free bytes ends in phase %s', async (freeBytes, expected) => {
    const app = await launchStores({ freeBytes });

    await app.recorder.startRecording();

    expect(getPhase(app)).toBe(expected);
  });

  it('names the space that a refused take needs', async () => {
    const app = await launchStores({ freeBytes: 499_999_999 });

    await app.recorder.startRecording();

    expect(listNotices(app)).toMatchObject([
      { message: 'Storage is almost full. Recording needs 500\u00A0MB free.' },
    ]);
  });

  it('tells the engine to stop below 200 MB', async () => {
    const app = await launchWithActiveTake();

    expect(app.services.captureEngine.recorder.request.stopThresholdBytes).toBe(200_000_000);
  });
});

describe('a start that the engine refuses', () => {
  async function launchWithRefusedStart() {
    const app = await launchStores({ fault: 'start-rejected' });
    await app.recorder.startRecording();
    return app;
  }

  it('names the cause', async () => {
    expect(listNotices(await launchWithRefusedStart())).toMatchObject([
      {
        title: 'Couldn’t start recording',
        message: 'This phone can’t record this format right now. Try a smaller one.',
      },
    ]);
  });

  it('leaves no record', async () => {
    expect(listStoredRecords(await launchWithRefusedStart())).toEqual([]);
  });

  it('leaves no directory', async () => {
    const app = await launchWithRefusedStart();

    expect(await app.services.fileStore.listDirectory('Takes')).toEqual([]);
  });

  it('does not affect the next take', async () => {
    const app = await launchWithRefusedStart();
    app.services.setFault(null);

    expect((await recordTake(app)).take.status).toBe('complete');
  });
});

describe('pausing', () => {
  it('leaves the pause out of the duration', async () => {
    const app = await launchWithActiveTake();
    await app.recorder.togglePause();
    await advanceTime(5000);
    await app.recorder.togglePause();
    await advanceTime(1000);

    await stopTake(app);

    expect(getRecord(app).take.durationMs).toBe(3000);
  });

  it('returns to recording with a notice when the engine refuses', async () => {
    const app = await launchWithActiveTake();
    rejectNextCall(app.services.captureEngine, 'pauseRecording');

    await app.recorder.togglePause();

    expect(getPhase(app)).toBe('recording');
    expect(listNotices(app)).toMatchObject([{ title: 'Couldn’t pause' }]);
  });
});

describe('a stop that the engine does not report', () => {
  /** The engine emits no result until `releaseEngine` lets the preview restart end the take. */
  async function launchWithIgnoredStop(options) {
    const app = await launchWithActiveTake(options);
    jest.spyOn(app.services.captureEngine, 'stopRecording').mockResolvedValueOnce();
    const releaseEngine = suspendCalls(app.services.captureEngine, 'stopPreview');
    await stopTake(app);
    return { app, releaseEngine };
  }

  it.each([
    [14_999, 'finalizing'],
    [15_000, 'idle'],
  ])('is after %i ms in phase %s', async (elapsedMs, expected) => {
    const { app } = await launchWithIgnoredStop();

    await advanceTime(elapsedMs);

    expect(getPhase(app)).toBe(expected);
  });

  it('lists the videos as a recovered take after the timeout', async () => {
    const { app } = await launchWithIgnoredStop();

    await advanceTime(15_000);

    expect(getRecord(app)).toMatchObject({
      take: { status: 'partial', stopReason: 'recovered' },
      files: [{ kind: 'vertical' }, { kind: 'horizontal' }],
    });
  });

  it('moves no file to the library while the engine may still write it', async () => {
    const { app } = await launchWithIgnoredStop({ settings: { saveTarget: 'photos' } });

    await advanceTime(15_000);

    expect(app.services.storage.assets.size).toBe(0);
  });

  it('takes the full duration from a report that follows the timeout', async () => {
    const { app, releaseEngine } = await launchWithIgnoredStop();
    await advanceTime(18_000);

    await releaseEngine();

    expect(getRecord(app).files).toMatchObject([{ durationMs: 20_000 }, { durationMs: 20_000 }]);
  });

  it('applies the save target after a report that follows the timeout', async () => {
    const { app, releaseEngine } = await launchWithIgnoredStop({
      settings: { saveTarget: 'photos' },
    });
    await advanceTime(18_000);

    await releaseEngine();

    expect(listLocalNames(app)).toEqual([]);
  });

  it('saves the full videos although shorter ones were exported after the timeout', async () => {
    const { app, releaseEngine } = await launchWithIgnoredStop({
      settings: { saveTarget: 'photos' },
    });
    await advanceTime(15_000);
    await app.mediaActionStore.exportToLibrary([{ takeId: getRecord(app).take.id }]);
    await advanceTime(3000);

    await releaseEngine();

    const { assets } = app.services.storage;
    const savedMedia = getRecord(app).files.map((file) => assets.get(file.photoLibraryId).media);
    expect(savedMedia).toMatchObject([{ durationMs: 20_000 }, { durationMs: 20_000 }]);
  });
});

it('does not announce a reported stop again at the timeout', async () => {
  const app = await launchStores({ fault: 'one-file-invalid' });
  await recordTake(app);
  dismissNotices(app);

  await advanceTime(15_000);

  expect(listNotices(app)).toEqual([]);
});

it('ends the take by restarting the camera when the engine refuses to stop', async () => {
  const app = await launchWithActiveTake();
  rejectNextCall(app.services.captureEngine, 'stopRecording');

  await stopTake(app);
  await advanceTime(15_000);

  expect(getRecord(app).take).toMatchObject({ status: 'complete', stopReason: 'teardown' });
});
