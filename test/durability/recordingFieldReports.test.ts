import { listFileStates } from './support/listFileStates';
import { flushWork } from '../support/fakeClock';
import {
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNoticeMessages,
  listNotices,
  listRecords,
  recordTake,
  relaunchStores,
  startTake,
  stopTake,
} from '../support/launchStores';
import { suspendCalls } from '../support/serviceCalls';
import { listStoredRecords } from '../support/storedData';

// Each block names the GitHub issue in which another camera app or library showed the fault.

async function launchWithInterruptedTake(stopReason) {
  const app = await launchWithActiveTake();
  await app.services.captureEngine.simulateStop(stopReason);
  await flushWork();
  return app;
}

describe('five taps on Record while the start is pending (Apparence-io/CamerAwesome#585)', () => {
  async function launchWithFiveTaps() {
    const app = await launchStores();
    const releaseStart = suspendCalls(app.services.captureEngine, 'startRecording');
    const startRecording = jest.spyOn(app.services.captureEngine, 'startRecording');
    for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
      void app.triggerStore.toggleRecording();
      await flushWork();
    }
    await releaseStart();
    return { app, startRecording };
  }

  it('call the engine once', async () => {
    const { startRecording } = await launchWithFiveTaps();

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  it('leave one take, which is recording', async () => {
    const { app } = await launchWithFiveTaps();

    expect(listStoredRecords(app)).toMatchObject([{ take: { status: 'recording' } }]);
  });
});

describe('a stop before the first frame (afollestad/material-camera#151)', () => {
  async function launchWithImmediateStop() {
    const app = await launchStores();
    await startTake(app, 0);
    await stopTake(app);
    return app;
  }

  it('shows a notice', async () => {
    expect(listNoticeMessages(await launchWithImmediateStop())).toEqual([
      'You stopped before the first frame.',
    ]);
  });

  it('leaves no empty take', async () => {
    expect(listStoredRecords(await launchWithImmediateStop())).toEqual([]);
  });

  it('does not affect the next take', async () => {
    const { take } = await recordTake(await launchWithImmediateStop());

    expect(take.status).toBe('complete');
  });
});

describe('revoked microphone access (GrapheneOS/Camera#448)', () => {
  it('is named when a take should start', async () => {
    const app = await launchStores();
    app.services.permissions.setStatus('microphone', 'denied');

    await app.recorder.startRecording();

    expect(listNotices(app)).toMatchObject([
      { message: 'Microphone access is off.', action: 'openSystemSettings' },
    ]);
  });

  it('is named when it ends a take', async () => {
    expect(listNoticeMessages(await launchWithInterruptedTake('microphoneLost'))).toEqual([
      'Tallwide lost access to the microphone. Your take is saved.',
    ]);
  });

  it('costs no footage when the system kills the app for it', async () => {
    const firstLaunch = await launchWithActiveTake();

    const app = await relaunchStores(firstLaunch, { permissions: 'microphone-denied' });

    expect(await listFileStates(app)).toEqual([['available', 'available']]);
  });
});

describe('storage that fills during a take (GrapheneOS/Camera#287)', () => {
  async function launchWithFilledStorage() {
    const app = await launchStores({ freeBytes: 500_000_000, settings: { saveTarget: 'app' } });
    const probeVideo = jest.spyOn(app.services.mediaProcessor, 'probeVideo');
    await startTake(app, 60_000);
    return { app, probeVideo };
  }

  it('leaves a complete take', async () => {
    const { app } = await launchWithFilledStorage();

    expect(listRecords(app)).toMatchObject([
      { take: { status: 'complete', stopReason: 'lowStorage' } },
    ]);
  });

  it('is explained', async () => {
    const { app } = await launchWithFilledStorage();

    expect(listNoticeMessages(app)).toContain('Storage was almost full. Your take is saved.');
  });

  it('finalizes each file once, also when the user taps Stop', async () => {
    const { app, probeVideo } = await launchWithFilledStorage();

    await stopTake(app);

    expect(probeVideo).toHaveBeenCalledTimes(2);
  });
});

describe('another app that takes the camera (anonfaded/FadCam#121)', () => {
  it('leaves a complete take that is saved to the library', async () => {
    const savedFile = { photoLibraryId: expect.any(String) };

    expect(getRecord(await launchWithInterruptedTake('cameraDisconnected'))).toMatchObject({
      take: { status: 'complete', stopReason: 'cameraDisconnected' },
      files: [savedFile, savedFile],
    });
  });

  it('is named as the reason', async () => {
    expect(listNoticeMessages(await launchWithInterruptedTake('cameraDisconnected'))).toEqual([
      'Another app took the camera. Your take is saved.',
    ]);
  });
});
