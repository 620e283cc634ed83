import { createHarness, expectRejectionCode } from '../../../test/support/fakeEngineHarness';

const REQUEST = {
  verticalUri: 'file:///app/Documents/vertical.jpg',
  horizontalUri: 'file:///app/Documents/horizontal.jpg',
  photoFormat: 'jpeg',
};

it('reports both stills at the output sizes and the current media time', async () => {
  const { engine, startTake } = createHarness();
  await startTake(1500);
  expect(await engine.captureStill(REQUEST, null)).toMatchObject({
    capturedAtMs: 1500,
    vertical: { width: 1700, height: 3024 },
    horizontal: { width: 4032, height: 2268 },
  });
});

it('writes neither still when one is not writable', async () => {
  const { engine, storage, startTake } = createHarness();
  await startTake(1500);
  const still = engine.captureStill({ ...REQUEST, horizontalUri: 'file:///absent/a.jpg' }, null);
  await expectRejectionCode(still, 'ERR_STILL_FAILED');
  expect(storage.files.has('vertical.jpg')).toBe(false);
});
