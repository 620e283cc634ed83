import { AppState } from 'react-native';

import type { Subscription } from '@/services/Subscription';

/** Calls `listener` each time the app returns to the foreground. */
export function addForegroundListener(listener: () => void): Subscription {
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
}
