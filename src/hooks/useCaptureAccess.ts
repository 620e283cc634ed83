import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { selectHasCaptureAccess } from '@/stores/permissionStore';

import { useStores } from './useStores';

/** Whether the camera and microphone are allowed, rechecked on each return to the foreground. */
export function useCaptureAccess(): boolean {
  const { permissionStore } = useStores();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void permissionStore.refreshPermissions();
    });
    return () => subscription.remove();
  }, [permissionStore]);

  return useStore(permissionStore, selectHasCaptureAccess);
}
