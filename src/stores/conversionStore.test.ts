import { flushWork } from '../../test/support/fakeClock';
import {
  getPhase,
  getRecord,
  launchStores,
  listNotices,
  recordTake,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { logCalls, suspendCalls } from '../../test/support/serviceCalls';
import { listLocalNames, ORIGINAL_VIDEO_NAMES } from '../../test/support/storedData';

async function launchWithLogTake(settings) {
  const app = await launchStores({
    settings: { logEnabled: true, saveTarget: 'app', ...settings },
  });
  const { take, files } = await recordTake(app);
  return { app, takeId: take.id, originals: files };
}

/** The conversion waits halfway through the first video. */
async function startConversion(app, takeId) {
  app.services.mediaProcessor.suspendConversion();
  void app.conversionStore.convertTake(takeId);
  await flushWork();
}

async function launchWithRunningConversion() {
  const launch = await launchWithLogTake();
  await startConversion(launch.app, launch.takeId);
  return launch;
}

async function finishConversions(app) {
  app.services.mediaProcessor.resumeConversion();
  await flushWork();
}

const getProgress = (app, takeId) => app.conversionStore.getState().progressByTakeId[takeId];
const listConverted = (app, takeId) =>
  getRecord(app, takeId).files.filter(({ kind }) => kind === 'converted');

describe('a conversion', () => {
  it('adds a Rec.709 file that refers to each original', async () => {
    const { app, takeId, originals } = await launchWithLogTake();

    await app.conversionStore.convertTake(takeId);

    expect(listConverted(app, takeId)).toMatchObject([
      { outputKind: 'vertical', colorSpace: 'rec709', sourceFileId: originals[0].id },
      { outputKind: 'horizontal', colorSpace: 'rec709', sourceFileId: originals[1].id },
    ]);
  });

  it('writes its files beside the originals', async () => {
    const { app, takeId } = await launchWithLogTake();

    await app.conversionStore.convertTake(takeId);

    expect(listLocalNames(app)).toEqual([
      'horizontal-rec709.mov',
      'horizontal.mov',
      'vertical-rec709.mov',
      'vertical.mov',
    ]);
  });

  it('reads originals that are only in the library', async () => {
    const { app, takeId } = await launchWithLogTake({ saveTarget: 'photos' });

    await app.conversionStore.convertTake(takeId);

    expect(listLocalNames(app)).toEqual(['horizontal-rec709.mov', 'vertical-rec709.mov']);
  });

  it('skips videos that are already converted', async () => {
    const { app, takeId } = await launchWithLogTake({ autoConvertRec709: true });
    const convertToRec709 = jest.spyOn(app.services.mediaProcessor, 'convertToRec709');

    await app.conversionStore.convertTake(takeId);

    expect(convertToRec709).not.toHaveBeenCalled();
  });

  it('reports its progress across both videos', async () => {
    const { app, takeId } = await launchWithRunningConversion();

    expect(getProgress(app, takeId)).toBe(0.25);
  });

  it('discards an output that has no video track', async () => {
    const { app, takeId } = await launchWithLogTake();
    jest.spyOn(app.services.mediaProcessor, 'probeVideo').mockResolvedValue(null);

    await app.conversionStore.convertTake(takeId);

    expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
  });

  it('says that the original is safe when it fails', async () => {
    const { app, takeId } = await launchWithLogTake();
    app.services.setFault('conversion-error');

    await app.conversionStore.convertTake(takeId);

    expect(listNotices(app)).toMatchObject([
      { message: 'Your original is safe. Keep Tallwide open and try again.' },
    ]);
  });

  it('is refused when its output would leave less than 200 MB', async () => {
    const { app, takeId } = await launchWithLogTake();
    app.services.storage.setFreeBytes(201_000_000);

    await app.conversionStore.convertTake(takeId);

    expect(listNotices(app)).toMatchObject([
      { message: 'There isn’t room for another copy. Free up some storage.' },
    ]);
  });
});

describe('the queue', () => {
  async function launchWithQueue() {
    const { app, takeId: runningId } = await launchWithLogTake();
    const queuedId = (await recordTake(app)).take.id;
    await startConversion(app, runningId);
    await startConversion(app, queuedId);
    const countConverted = () => [runningId, queuedId].map((id) => listConverted(app, id).length);
    return { app, runningId, queuedId, countConverted };
  }

  it('holds a second take at zero while the first converts', async () => {
    const { app, runningId, queuedId } = await launchWithQueue();

    expect([getProgress(app, runningId), getProgress(app, queuedId)]).toEqual([0.25, 0]);
  });

  it('converts every take in it', async () => {
    const { app, countConverted } = await launchWithQueue();

    await finishConversions(app);

    expect(countConverted()).toEqual([2, 2]);
  });

  it('ignores a second request for the running take', async () => {
    const { app, runningId } = await launchWithQueue();

    void app.conversionStore.convertTake(runningId);

    expect(getProgress(app, runningId)).toBe(0.25);
  });

  it('continues with the next take when the running one is cancelled', async () => {
    const { app, runningId, countConverted } = await launchWithQueue();

    await app.conversionStore.cancelConversion(runningId);
    await finishConversions(app);

    expect(countConverted()).toEqual([0, 2]);
  });

  it('finishes the running take when a queued one is cancelled', async () => {
    const { app, queuedId, countConverted } = await launchWithQueue();

    await app.conversionStore.cancelConversion(queuedId);
    await finishConversions(app);

    expect(countConverted()).toEqual([2, 0]);
  });
});

describe('cancelling', () => {
  it('removes the progress before the engine answers', async () => {
    const { app, takeId } = await launchWithRunningConversion();

    void app.conversionStore.cancelConversion(takeId);

    expect(getProgress(app, takeId)).toBeUndefined();
  });

  it('shows no error', async () => {
    const { app, takeId } = await launchWithRunningConversion();

    await app.conversionStore.cancelConversion(takeId);
    await flushWork();

    expect(listNotices(app)).toEqual([]);
  });

  it('allows an immediate restart', async () => {
    const { app, takeId } = await launchWithRunningConversion();
    void app.conversionStore.cancelConversion(takeId);

    await app.conversionStore.convertTake(takeId);

    expect(listConverted(app, takeId)).toHaveLength(2);
  });

  it('follows from deleting the take', async () => {
    const { app, takeId } = await launchWithRunningConversion();

    await app.mediaActionStore.deleteMedia([{ takeId }], 'keep');

    expect(getProgress(app, takeId)).toBeUndefined();
  });
});

describe('a new recording', () => {
  it('stops the conversion instead of waiting for it', async () => {
    const { app } = await launchWithRunningConversion();
    const calledNames = logCalls(app.services, {
      captureEngine: ['startRecording'],
      mediaProcessor: ['cancelConversion', 'convertToRec709'],
    });

    void app.recorder.startRecording();
    await flushWork();

    expect(calledNames).toEqual(['cancelConversion', 'startRecording']);
  });

  it('waits until a cancelled conversion has released the codecs', async () => {
    const { app, takeId } = await launchWithRunningConversion();
    suspendCalls(app.services.mediaProcessor, 'cancelConversion');
    void app.conversionStore.cancelConversion(takeId);

    void app.recorder.startRecording();
    await flushWork();

    expect(getPhase(app)).toBe('starting');
  });

  it('is followed by the conversion that it stopped', async () => {
    const { app, takeId } = await launchWithRunningConversion();
    await startTake(app);

    await stopTake(app);

    expect(listConverted(app, takeId)).toHaveLength(2);
  });
});
