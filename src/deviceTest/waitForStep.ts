const STEP_TIMEOUT_MS = 15_000;

/** Settles as `step` does, but rejects as soon as `signal` aborts or the step times out. */
export function waitForStep<Value>(step: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Device test step exceeded ${STEP_TIMEOUT_MS} ms`)),
      STEP_TIMEOUT_MS,
    );
    const rejectAsAborted = () => {
      clearTimeout(timeout);
      reject(new Error('Device test was aborted'));
    };
    signal.addEventListener('abort', rejectAsAborted);
    if (signal.aborted) rejectAsAborted();
    void step.then(resolve, reject).finally(() => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', rejectAsAborted);
    });
  });
}
