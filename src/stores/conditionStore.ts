import { createStore } from 'zustand/vanilla';

import { computePlanBitrates } from '@/capture/bitrate';
import { estimateSecondsLeft, hasSpaceForRecording } from '@/capture/storage';
import type { CaptureEngine } from '@/services/CaptureEngine';
import type { ThermalState } from '@modules/capture-engine/contract';

import type { SetupStore } from './setupStore';
import { createStoreView } from './storeView';

const LOW_STORAGE_SECONDS = 120;

interface ConditionState {
  /** Null until the engine has reported it. */
  freeBytes: number | null;
  /** Recording time with the current plan until the engine stops for storage. */
  secondsLeft: number | null;
  thermalState: ThermalState;
}

export function selectIsStorageLow({ secondsLeft }: ConditionState): boolean {
  return secondsLeft !== null && secondsLeft < LOW_STORAGE_SECONDS;
}

export function selectIsStorageFull({ freeBytes }: ConditionState): boolean {
  return freeBytes !== null && !hasSpaceForRecording(freeBytes);
}

export function selectIsRecordingRefused(state: ConditionState): boolean {
  return selectIsStorageFull(state) || state.thermalState === 'critical';
}

/** Tracks the two conditions that can end a take: free storage and temperature. */
export function createConditionStore(captureEngine: CaptureEngine, setupStore: SetupStore) {
  const store = createStore<ConditionState>(() => ({
    freeBytes: null,
    secondsLeft: null,
    thermalState: 'nominal',
  }));

  function updateEstimate(freeBytes: number | null): void {
    const { setup, plan } = setupStore.getState();
    const bitrates = setup && plan && computePlanBitrates(plan, setup.format, setup.settings.codec);
    const secondsLeft =
      bitrates && freeBytes !== null ? estimateSecondsLeft(freeBytes, bitrates) : null;
    store.setState({ freeBytes, secondsLeft });
  }

  /** A failed query clears the estimate instead of leaving an outdated one. */
  async function refreshFreeBytes(): Promise<void> {
    updateEstimate(await captureEngine.getFreeBytes().catch(() => null));
  }

  setupStore.subscribe(({ device }) =>
    updateEstimate(store.getState().freeBytes ?? device?.caps.freeBytes ?? null),
  );
  captureEngine.addListener('recordingProgress', ({ freeBytes }) => updateEstimate(freeBytes));
  captureEngine.addListener('thermalStateChanged', ({ state }) =>
    store.setState({ thermalState: state }),
  );

  return { ...createStoreView(store), refreshFreeBytes };
}

export type ConditionStore = ReturnType<typeof createConditionStore>;
