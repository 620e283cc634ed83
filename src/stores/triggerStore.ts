import { createStore } from 'zustand/vanilla';

import type { Preferences } from '@/capture/preferences';
import type { CaptureEngine } from '@/services/CaptureEngine';

import { selectIsRecordingRefused, type ConditionStore } from './conditionStore';
import type { PreviewStore } from './previewStore';
import type { Recorder } from './recorder';
import { selectIsTakeActive, type RecordingStore } from './recordingStore';
import { createStoreView, type StoreView } from './storeView';

interface TriggerState {
  /** Null unless a countdown is running. */
  countdownSecondsLeft: number | null;
}

interface TriggerDependencies {
  captureEngine: CaptureEngine;
  conditionStore: ConditionStore;
  preferenceStore: StoreView<Preferences>;
  previewStore: PreviewStore;
  recorder: Recorder;
  recordingStore: RecordingStore;
}

/** Turns a press of the record button or a hardware button into a countdown, a start or a stop. */
export function createTriggerStore({
  captureEngine,
  conditionStore,
  preferenceStore,
  previewStore,
  recorder,
  recordingStore,
}: TriggerDependencies) {
  const store = createStore<TriggerState>(() => ({ countdownSecondsLeft: null }));
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  const isPreviewAvailable = () => ['starting', 'running'].includes(previewStore.getState().status);

  function clearCountdown(): void {
    clearTimeout(tickTimeout);
    store.setState({ countdownSecondsLeft: null });
  }

  async function runCountdown(secondsLeft: number): Promise<void> {
    if (secondsLeft === 0) {
      clearCountdown();
      return recorder.startRecording();
    }
    store.setState({ countdownSecondsLeft: secondsLeft });
    tickTimeout = setTimeout(() => void runCountdown(secondsLeft - 1), 1000);
  }

  async function toggleRecording(): Promise<void> {
    if (selectIsTakeActive(recordingStore.getState())) return recorder.stopRecording();
    if (store.getState().countdownSecondsLeft !== null) return clearCountdown();
    if (!isPreviewAvailable()) return;
    // Skips the countdown, so that the error appears while the user is still at the phone.
    if (selectIsRecordingRefused(conditionStore.getState())) return recorder.startRecording();
    return runCountdown(preferenceStore.getState().countdownSeconds);
  }

  previewStore.subscribe(() => {
    if (!isPreviewAvailable()) clearCountdown();
  });
  captureEngine.addListener('hardwareButtonPressed', () => void toggleRecording());

  return { ...createStoreView(store), toggleRecording };
}
