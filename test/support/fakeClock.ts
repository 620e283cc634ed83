/** The engine's progress interval, so that each event is handled before the next one fires. */
const STEP_MS = 250;
/** Loading takes yields with a zero timeout after each batch and each imported file. */
const ZERO_TIMEOUT_COUNT = 12;

/** Discards every pending timer. The default is 2027-01-08 17:42:05, local time. */
export function resetClock(now = new Date(2027, 0, 8, 17, 42, 5)): void {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate'] });
}

/** Runs every promise continuation that waits for no timer. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Lets background work, such as a save, run until it ends or waits for something. */
export async function flushWork(): Promise<void> {
  for (let index = 0; index < ZERO_TIMEOUT_COUNT; index++) {
    jest.advanceTimersByTime(0);
    await flushPromises();
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await flushPromises();
    jest.advanceTimersByTime(Math.min(remainingMs, STEP_MS));
  }
  await flushWork();
}
