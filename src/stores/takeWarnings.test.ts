import { advanceTime } from '../../test/support/fakeClock';
import {
  dismissNotices,
  getPhase,
  launchStores,
  launchWithActiveTake,
  listNotices,
  recordTake,
  startTake,
} from '../../test/support/launchStores';

it('shows no warning during an ordinary take', async () => {
  const app = await launchStores();

  await startTake(app, 10_000);

  expect(listNotices(app)).toEqual([]);
});

it.each([
  [{ freeBytes: 1_000_000_000 }, 'Storage is running out'],
  [{ fault: 'hot-phone' }, 'Your phone is getting hot'],
  [{ fault: 'dropped-frames' }, 'Frames are being dropped'],
  [{ fault: 'microphone-silent' }, 'No sound is being recorded'],
  [{ fault: 'microphone-unplugged' }, 'Microphone disconnected'],
])('with %j warns "%s" and keeps recording', async (options, expectedTitle) => {
  const app = await launchStores(options);

  await startTake(app, 6000);

  expect(listNotices(app)).toMatchObject([{ title: expectedTitle }]);
  expect(getPhase(app)).toBe('recording');
});

it('warns when the thermal state becomes serious during a take', async () => {
  const app = await launchWithActiveTake();

  await app.services.captureEngine.simulateThermalState('serious');

  expect(listNotices(app)).toMatchObject([{ title: 'Your phone is getting hot' }]);
});

it('ignores two dropped frames', async () => {
  const app = await launchStores({ fault: 'dropped-frames' });

  await startTake(app, 750);

  expect(app.recordingStore.getState().droppedFrameCount).toBe(2);
  expect(listNotices(app)).toEqual([]);
});

it('does not repeat a dismissed warning in the same take', async () => {
  const app = await launchWithActiveTake({ fault: 'hot-phone' });
  dismissNotices(app);

  await advanceTime(2000);

  expect(listNotices(app)).toEqual([]);
});

it('warns again in the next take', async () => {
  const app = await launchStores({ fault: 'hot-phone' });
  await recordTake(app);
  dismissNotices(app);

  await startTake(app);

  expect(listNotices(app)).toMatchObject([{ title: 'Your phone is getting hot' }]);
});

it('replaces the thermal warning with the notice of the stop', async () => {
  const app = await launchWithActiveTake({ fault: 'hot-phone' });

  await app.services.captureEngine.simulateThermalState('critical');
  await advanceTime(0);

  expect(listNotices(app)).toMatchObject([{ title: 'Recording stopped' }]);
});

it('ignores a microphone that is unplugged between takes', async () => {
  const app = await launchStores({ fault: 'microphone-unplugged' });

  app.services.captureEngine.simulateAudioInput({ name: 'Built-in', isBuiltIn: true });

  expect(listNotices(app)).toEqual([]);
});
