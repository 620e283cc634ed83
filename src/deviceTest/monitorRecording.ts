import type { CaptureEngine } from '@/services/CaptureEngine';
import type { Subscription } from '@/services/Subscription';
import type { RecordingResult } from '@modules/capture-engine/contract';

/** Turns the events of one recording into promises. Call it before `startRecording`. */
export function monitorRecording(captureEngine: CaptureEngine, takeId: string) {
  const subscriptions: Subscription[] = [];

  const result = new Promise<RecordingResult>((resolve) => {
    subscriptions.push(
      captureEngine.addListener('recordingFinished', (event) => {
        if (event.takeId === takeId) resolve(event);
      }),
    );
  });

  function addDurationListener(listener: (durationMs: number) => void): void {
    subscriptions.push(
      captureEngine.addListener('recordingProgress', (event) => {
        if (event.takeId === takeId) listener(event.durationMs);
      }),
    );
  }

  /** Also resolves when the recording finishes before `targetMs`. */
  function waitUntilDuration(targetMs: number): Promise<unknown> {
    const targetReached = new Promise<void>((resolve) => {
      addDurationListener((durationMs) => {
        if (durationMs >= targetMs) resolve();
      });
    });
    return Promise.race([targetReached, result]);
  }

  function removeListeners(): void {
    for (const subscription of subscriptions) subscription.remove();
  }

  return { result, addDurationListener, waitUntilDuration, removeListeners };
}
