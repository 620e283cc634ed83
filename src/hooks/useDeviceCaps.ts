import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

/** Loads the device's capabilities for a screen that can open before Camera has read them. */
export function useDeviceCaps() {
  const { setupStore } = useStores();
  const device = useStore(setupStore, (state) => state.device);
  const setup = useStore(setupStore, (state) => state.setup);
  const [isLoading, setIsLoading] = useState(setup === null);

  useEffect(() => {
    if (!isLoading) return;
    void Promise.allSettled([setupStore.loadCaps()]).then(() => setIsLoading(false));
  }, [isLoading, setupStore]);

  return {
    /** Null while loading, and when the camera cannot be read or lists no format. */
    captureDevice: device && setup && { ...device, setup },
    isLoading,
    retryLoading: () => setIsLoading(true),
  };
}
