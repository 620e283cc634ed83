import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Stores } from '@/stores/createStores';
import { fontSources } from '@/theme';

import { useStores } from './useStores';

void SplashScreen.preventAutoHideAsync();

const initializations = new WeakMap<Stores, Promise<void>>();

/**
 * Initializes `stores` once. The root layout mounts again after an error and in a new Android
 * activity, and by then only the permissions can have changed.
 */
function prepareStores(stores: Stores): Promise<void> {
  const previousInitialization = initializations.get(stores);
  if (previousInitialization) {
    return previousInitialization.then(stores.permissionStore.refreshPermissions);
  }
  const initialization = stores.initializeStores();
  initializations.set(stores, initialization);
  return initialization;
}

/** Keeps the splash screen up until fonts, settings and permissions are known. */
export function useLaunch(): { isReady: boolean } {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [areStoresReady, setAreStoresReady] = useState(false);
  // A font that fails to load leaves the system font, which must not prevent recording.
  const isReady = areStoresReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void prepareStores(stores).then(() => setAreStoresReady(true));
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { isReady };
}
