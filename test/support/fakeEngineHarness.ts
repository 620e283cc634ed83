import { buildPlan } from './captureBuilders';
import { advanceTime, flushPromises, resetClock } from './fakeClock';
import { DEVICE_PROFILES } from '../../dev/devices';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

/** Drives the fake engine directly, without the app's stores. Each file grows by 1 MB a second. */
export function createHarness({ settings = {}, ...options } = {}) {
  resetClock();
  const services = createFakeServices({ permissions: 'granted', ...options });
  const { captureEngine: engine, fileStore } = services;
  const plan = buildPlan(DEVICE_PROFILES['all-capabilities'], 'landscapeLeft', settings);
  const request = {
    takeId: 'take',
    verticalUri: fileStore.getUri('vertical.mov'),
    horizontalUri: fileStore.getUri('horizontal.mov'),
    codec: 'hevc',
    container: 'mov',
    verticalBitrateBps: 7_900_000,
    horizontalBitrateBps: 7_900_000,
    audioBitrateBps: 100_000,
    stopThresholdBytes: 200_000_000,
  };

  function collectEvents(eventName) {
    const events = [];
    engine.addListener(eventName, (event) => events.push(event));
    return events;
  }
  const results = collectEvents('recordingFinished');

  async function startTake(durationMs) {
    await engine.startPreview(plan);
    await engine.startRecording(request);
    await advanceTime(durationMs);
  }

  async function stopTake() {
    await engine.stopRecording();
    await flushPromises();
    return results.at(-1);
  }

  async function recordTake(durationMs) {
    await startTake(durationMs);
    return stopTake();
  }

  return {
    ...services,
    engine,
    plan,
    request,
    results,
    collectEvents,
    startTake,
    stopTake,
    recordTake,
  };
}

export function expectRejectionCode(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
