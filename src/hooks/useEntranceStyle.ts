import { useEffect } from 'react';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '@/theme';

/** Fades a view in on mount, while scaling it from `initialScale` to its own size. */
export function useEntranceStyle(initialScale: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, timings.standard));
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) }],
  }));
}
