import { advanceTime, flushWork } from '../../test/support/fakeClock';
import {
  getPhase,
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNotices,
} from '../../test/support/launchStores';

async function launchWithCountdown(countdownSeconds, options) {
  const app = await launchStores(options);
  app.preferenceStore.updateState({ countdownSeconds });
  await app.triggerStore.toggleRecording();
  return app;
}

async function pressHardwareButton(app) {
  app.services.captureEngine.simulateHardwareButton();
  await flushWork();
}

describe('a countdown', () => {
  it('does not record before its last second has passed', async () => {
    const app = await launchWithCountdown(3);

    await advanceTime(2999);

    expect(app.triggerStore.getState().countdownSecondsLeft).toBe(1);
    expect(getPhase(app)).toBe('idle');
  });

  it.each([
    [3, 3000],
    [10, 10_000],
  ])('of %d seconds starts the take after %d ms', async (countdownSeconds, durationMs) => {
    const app = await launchWithCountdown(countdownSeconds);

    await advanceTime(durationMs);

    expect(getPhase(app)).toBe('recording');
  });

  it.each([
    ['the record button', (app) => app.triggerStore.toggleRecording()],
    ['a hardware button', pressHardwareButton],
    ['leaving Camera', (app) => app.previewStore.closePreview()],
    ['an interruption', (app) => app.services.captureEngine.simulatePreviewState('interrupted')],
  ])('is cancelled by %s', async (_cause, cancelCountdown) => {
    const app = await launchWithCountdown(3);
    const startRecording = jest.spyOn(app.services.captureEngine, 'startRecording');

    await cancelCountdown(app);
    await advanceTime(4000);

    expect(startRecording).not.toHaveBeenCalled();
  });

  it('is skipped, with the refusal, when storage is full', async () => {
    const app = await launchWithCountdown(10, { freeBytes: 450_000_000 });

    expect(app.triggerStore.getState().countdownSecondsLeft).toBeNull();
    expect(listNotices(app)).toMatchObject([{ title: 'Couldn’t start recording' }]);
  });

  it('continues through a switch to the front camera', async () => {
    const app = await launchWithCountdown(3);

    app.setupStore.switchCamera();
    await advanceTime(3000);

    expect(getPhase(app)).toBe('recording');
  });
});

describe('a hardware button', () => {
  it('starts a take', async () => {
    const app = await launchStores();

    await pressHardwareButton(app);

    expect(getPhase(app)).toBe('recording');
  });

  it('stops a take', async () => {
    const app = await launchWithActiveTake();

    await pressHardwareButton(app);

    expect(getRecord(app).take).toMatchObject({ status: 'complete', stopReason: 'user' });
  });

  it('starts no take while another screen runs the engine', async () => {
    const app = await launchStores();
    await app.previewStore.closePreview();
    await app.services.captureEngine.startPreview(app.setupStore.getState().plan);

    await pressHardwareButton(app);

    expect(getPhase(app)).toBe('idle');
  });
});
