import type { Haptics } from '@/services/Haptics';

import { useServices } from './useServices';

export function useHaptics(): Haptics {
  return useServices().haptics;
}
