import { selectMeterFraction } from './audioStore';
import { advanceTime } from '../../test/support/fakeClock';
import { launchStores } from '../../test/support/launchStores';

it.each([
  [0, 1],
  [-30, 0.5],
  [-60, 0],
  [-120, 0],
])('fills the meter for a peak of %d dBFS to %d', (peakDb, expectedFraction) => {
  expect(selectMeterFraction({ peakDb })).toBe(expectedFraction);
});

it('follows the active input', async () => {
  const app = await launchStores();

  app.services.captureEngine.simulateAudioInput({ name: 'Lavalier', isBuiltIn: false });

  expect(app.audioStore.getState().input.name).toBe('Lavalier');
});

it.each([
  [undefined, 10_000, null],
  ['microphone-clipping', 100, 'clipping'],
  ['microphone-silent', 4900, null],
  ['microphone-silent', 5000, 'silence'],
])('with fault %s for %d ms has warning %s', async (fault, durationMs, expectedWarning) => {
  const app = await launchStores({ fault });

  await advanceTime(durationMs);

  expect(app.audioStore.getState().warning).toBe(expectedWarning);
});

it.each([
  [1900, 'clipping'],
  [2000, null],
])('%d ms after a clipped peak has warning %s', async (durationMs, expectedWarning) => {
  const app = await launchStores({ fault: 'microphone-clipping' });
  await advanceTime(100);
  app.services.setFault(null);

  await advanceTime(durationMs);

  expect(app.audioStore.getState().warning).toBe(expectedWarning);
});

it('ends the silence warning at the first audible peak', async () => {
  const app = await launchStores({ fault: 'microphone-silent' });
  await advanceTime(5000);
  app.services.setFault(null);

  await advanceTime(100);

  expect(app.audioStore.getState().warning).toBeNull();
});

it('clears the level and the warning when the preview stops', async () => {
  const app = await launchStores({ fault: 'microphone-clipping' });
  await advanceTime(100);

  await app.previewStore.closePreview();

  expect(app.audioStore.getState()).toMatchObject({ peakDb: -120, warning: null });
});
