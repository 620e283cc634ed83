import type { Haptics } from '@/services/Haptics';
import { selectIsTakeActive } from '@/stores/recordingStore';

import { useServices } from './useServices';
import { useStores } from './useStores';

/** Plays nothing during a take, because the microphone would record the vibration. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  const { recordingStore } = useStores();
  return {
    playFeedback(kind) {
      if (!selectIsTakeActive(recordingStore.getState())) haptics.playFeedback(kind);
    },
  };
}
