import { createStore } from 'zustand/vanilla';

import type { CaptureEngine } from '@/services/CaptureEngine';
import type { AudioInput } from '@modules/capture-engine/contract';

import type { PreviewStore } from './previewStore';
import { createStoreView } from './storeView';

const MIN_PEAK_DB = -120;
const METER_FLOOR_DB = -60;
const CLIPPING_THRESHOLD_DB = -0.5;
/** Below the noise floor of a working microphone in a quiet room. */
const SILENCE_THRESHOLD_DB = -70;
// The engine emits about ten levels a second.
const CLIPPING_HOLD_EVENT_COUNT = 20;
const SILENCE_EVENT_COUNT = 50;

interface AudioState {
  peakDb: number;
  input: AudioInput | null;
  warning: 'clipping' | 'silence' | null;
}

/** Returns how much of the meter is lit, from 0 to 1. */
export function selectMeterFraction({ peakDb }: AudioState): number {
  return Math.max(0, 1 - peakDb / METER_FLOOR_DB);
}

export function createAudioStore(captureEngine: CaptureEngine, previewStore: PreviewStore) {
  const store = createStore<AudioState>(() => ({
    peakDb: MIN_PEAK_DB,
    input: null,
    warning: null,
  }));
  let eventCountSinceClipping = Infinity;
  let silentEventCount = 0;

  function getWarning(): AudioState['warning'] {
    if (eventCountSinceClipping < CLIPPING_HOLD_EVENT_COUNT) return 'clipping';
    return silentEventCount >= SILENCE_EVENT_COUNT ? 'silence' : null;
  }

  captureEngine.addListener('audioLevelChanged', ({ peakDb }) => {
    eventCountSinceClipping = peakDb >= CLIPPING_THRESHOLD_DB ? 0 : eventCountSinceClipping + 1;
    silentEventCount = peakDb < SILENCE_THRESHOLD_DB ? silentEventCount + 1 : 0;
    store.setState({ peakDb, warning: getWarning() });
  });
  captureEngine.addListener('audioInputChanged', (input) => store.setState({ input }));

  previewStore.subscribe(({ status }) => {
    if (status === 'running') return;
    eventCountSinceClipping = Infinity;
    silentEventCount = 0;
    store.setState({ peakDb: MIN_PEAK_DB, warning: null });
  });

  return createStoreView(store);
}

export type AudioStore = ReturnType<typeof createAudioStore>;
