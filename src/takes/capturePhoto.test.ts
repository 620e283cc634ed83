import { metadataOnlyRenderer } from '../../dev/fakes/MediaRenderer';
import { advanceTime } from '../../test/support/fakeClock';
import {
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNotices,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';

async function stopAndListStills(app) {
  await stopTake(app);
  return getRecord(app).files.filter(({ kind }) => kind === 'photo');
}

it('makes a vertical and a horizontal still with the same media time', async () => {
  const app = await launchWithActiveTake();

  await app.recorder.takePhoto();

  expect(await stopAndListStills(app)).toMatchObject([
    { outputKind: 'vertical', photoNumber: 1, capturedAtMs: 2000, colorSpace: 'srgb' },
    { outputKind: 'horizontal', photoNumber: 1, capturedAtMs: 2000, colorSpace: 'srgb' },
  ]);
});

it.each([
  [999, 1],
  [1000, 2],
])('counts two presses %i ms apart as %i', async (intervalMs, expectedCount) => {
  const app = await launchWithActiveTake();
  await app.recorder.takePhoto();
  await advanceTime(intervalMs);

  await app.recorder.takePhoto();

  expect(app.recordingStore.getState().photoCount).toBe(expectedCount);
});

it('numbers the photos of each take from 1', async () => {
  const app = await launchWithActiveTake();
  await app.recorder.takePhoto();
  await stopTake(app);
  await startTake(app);

  await app.recorder.takePhoto();

  expect(await stopAndListStills(app)).toMatchObject([{ photoNumber: 1 }, { photoNumber: 1 }]);
});

it('ignores the shutter outside a take', async () => {
  const app = await launchStores();
  const captureStill = jest.spyOn(app.services.captureEngine, 'captureStill');

  await app.recorder.takePhoto();

  expect(captureStill).not.toHaveBeenCalled();
});

it.each([true, false])('passes a LUT exactly when log is on (%s)', async (logEnabled) => {
  const app = await launchWithActiveTake({ settings: { logEnabled } });
  const captureStill = jest.spyOn(app.services.captureEngine, 'captureStill');

  await app.recorder.takePhoto();

  const [, lut] = captureStill.mock.lastCall;
  expect(lut !== null).toBe(logEnabled);
});

describe('a still that the engine refuses', () => {
  async function launchWithRefusedStill() {
    const app = await launchWithActiveTake();
    rejectNextCall(app.services.captureEngine, 'captureStill');
    await app.recorder.takePhoto();
    return app;
  }

  it('shows a notice', async () => {
    expect(listNotices(await launchWithRefusedStill())).toMatchObject([
      { title: 'Couldn’t take the photo' },
    ]);
  });

  it('is not counted', async () => {
    const app = await launchWithRefusedStill();

    expect(app.recordingStore.getState().photoCount).toBe(0);
  });

  it('does not fail the take', async () => {
    const app = await launchWithRefusedStill();

    await stopTake(app);

    expect(getRecord(app).take.status).toBe('complete');
  });
});

it('keeps a photo whose record could not be written, beside the next photo', async () => {
  const app = await launchWithActiveTake();
  rejectNextCall(app.services.keyValueStore, 'setItem');
  await app.recorder.takePhoto();
  await advanceTime(1000);
  await app.recorder.takePhoto();

  const stills = await stopAndListStills(app);

  expect(stills.map(({ photoNumber }) => photoNumber).sort()).toEqual([1, 1, 2, 2]);
});

it('saves a photo to the library that is written after its take has ended', async () => {
  const renderer = { ...metadataOnlyRenderer };
  const releaseStills = suspendCalls(renderer, 'renderStill');
  const app = await launchWithActiveTake({ renderer });
  void app.recorder.takePhoto();
  await stopTake(app);

  await releaseStills();

  expect(app.services.storage.assets.size).toBe(4);
});
