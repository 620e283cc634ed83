import { useStore } from 'zustand';

import { selectIsStorageFull, selectIsStorageLow } from '@/stores/conditionStore';

import { useStores } from './useStores';

/** Returns the highest-priority status: the take's phase, then what prevents a take. */
export function useCameraStatus() {
  const { conditionStore, previewStore, recordingStore, triggerStore } = useStores();
  const phase = useStore(recordingStore, (state) => state.phase);
  const previewStatus = useStore(previewStore, (state) => state.status);
  const isCountingDown = useStore(triggerStore, (state) => state.countdownSecondsLeft !== null);
  const thermalState = useStore(conditionStore, (state) => state.thermalState);
  const isStorageFull = useStore(conditionStore, selectIsStorageFull);
  const isStorageLow = useStore(conditionStore, selectIsStorageLow);

  if (phase !== 'idle') return phase;
  if (isCountingDown) return 'countdown';
  if (previewStatus === 'stopped') return 'starting';
  if (previewStatus !== 'running') return previewStatus;
  if (isStorageFull) return 'storageFull';
  if (thermalState === 'critical') return 'thermalCritical';
  if (thermalState === 'serious') return 'thermalSerious';
  return isStorageLow ? 'storageLow' : 'ready';
}

export type CameraStatus = ReturnType<typeof useCameraStatus>;
