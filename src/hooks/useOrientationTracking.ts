import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './useServices';
import { useStores } from './useStores';

/** Updates the setup store's orientation from gravity while the screen has focus. */
export function useOrientationTracking(isEnabled = true): void {
  const { motionSensor } = useServices();
  const { setupStore } = useStores();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const subscription = motionSensor.addGravityListener(setupStore.applyGravity);
      return () => subscription.remove();
    }, [isEnabled, motionSensor, setupStore]),
  );
}
