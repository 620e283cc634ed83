import { useEffect } from 'react';
import { useStore } from 'zustand';

import { selectHasCaptureAccess } from '@/stores/permissionStore';

import { addForegroundListener } from './addForegroundListener';
import { useStores } from './useStores';

/** Whether the camera and microphone are allowed, rechecked on each return to the foreground. */
export function useCaptureAccess(): boolean {
  const { permissionStore } = useStores();

  useEffect(() => {
    const subscription = addForegroundListener(permissionStore.refreshPermissions);
    return () => subscription.remove();
  }, [permissionStore]);

  return useStore(permissionStore, selectHasCaptureAccess);
}
