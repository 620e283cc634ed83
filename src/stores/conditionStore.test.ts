import { selectIsStorageFull, selectIsStorageLow } from './conditionStore';
import { launchStores, startTake } from '../../test/support/launchStores';

function getSecondsLeft(app) {
  return app.conditionStore.getState().secondsLeft;
}

it.each([
  [119, true],
  [120, false],
  [null, false],
])('with secondsLeft %s reports low storage as %s', (secondsLeft, expected) => {
  expect(selectIsStorageLow({ secondsLeft })).toBe(expected);
});

it.each([
  [499_999_999, true],
  [500_000_000, false],
  [null, false],
])('with freeBytes %s reports full storage as %s', (freeBytes, expected) => {
  expect(selectIsStorageFull({ freeBytes })).toBe(expected);
});

describe('the time left', () => {
  it('falls by the duration that is recorded', async () => {
    const app = await launchStores();
    const initialSecondsLeft = getSecondsLeft(app);

    await startTake(app, 10_000);

    expect(initialSecondsLeft - getSecondsLeft(app)).toBeCloseTo(10);
  });

  it('grows at a lower frame rate', async () => {
    const app = await launchStores();
    const initialSecondsLeft = getSecondsLeft(app);

    app.setupStore.changeSettings({ fps: 24 });

    expect(getSecondsLeft(app)).toBeGreaterThan(initialSecondsLeft);
  });

  it('is zero once a refresh finds only the stop threshold free', async () => {
    const app = await launchStores();
    app.services.storage.setFreeBytes(200_000_000);

    await app.conditionStore.refreshFreeBytes();

    expect(getSecondsLeft(app)).toBe(0);
  });

  it('is unknown when free space cannot be read', async () => {
    const app = await launchStores();
    jest.spyOn(app.services.captureEngine, 'getFreeBytes').mockRejectedValue(new Error('rejected'));

    await app.conditionStore.refreshFreeBytes();

    expect(getSecondsLeft(app)).toBeNull();
  });
});
