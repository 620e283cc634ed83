import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreView } from './storeView';

export interface RecordingState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'finalizing';
  /** Null exactly while idle. */
  takeId: string | null;
  /** Media time. */
  durationMs: number;
  droppedFrameCount: number;
  /** Accepted shutter presses in this take, without those that failed. */
  photoCount: number;
}

export const IDLE_RECORDING_STATE: RecordingState = {
  phase: 'idle',
  takeId: null,
  durationMs: 0,
  droppedFrameCount: 0,
  photoCount: 0,
};

/** Only the recorder writes this store. */
export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore(() => IDLE_RECORDING_STATE);
}

export type RecordingStore = StoreView<RecordingState>;

/** True from start until finalization ends: mode, format, settings and navigation are locked. */
export function selectIsTakeActive({ phase }: RecordingState): boolean {
  return phase !== 'idle';
}

/** True while the engine's writers are open. */
export function selectIsCapturing({ phase }: RecordingState): boolean {
  return phase === 'recording' || phase === 'paused';
}

export function waitUntilIdle(recordingStore: RecordingStore): Promise<void> {
  return new Promise((resolve) => {
    if (!selectIsTakeActive(recordingStore.getState())) return resolve();
    const unsubscribe = recordingStore.subscribe((state) => {
      if (selectIsTakeActive(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
