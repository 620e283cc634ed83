import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from './useStores';

const RESUME_TIMEOUT_MS = 1000;

/**
 * True once the preview has stayed interrupted in the foreground. The system also interrupts it in
 * the background, and resumes it shortly after the app returns.
 */
export function useHasInterruptionTimedOut(): boolean {
  const isInterrupted = useStore(
    useStores().previewStore,
    ({ status }) => status === 'interrupted',
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isInterrupted) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function cancelTimeout() {
      clearTimeout(timeout);
      setHasTimedOut(false);
    }

    function startTimeout(appState: AppStateStatus) {
      if (appState === 'background') return;
      timeout = setTimeout(() => setHasTimedOut(true), RESUME_TIMEOUT_MS);
    }

    startTimeout(AppState.currentState);
    const subscription = AppState.addEventListener('change', (appState) => {
      cancelTimeout();
      startTimeout(appState);
    });
    return () => {
      subscription.remove();
      cancelTimeout();
    };
  }, [isInterrupted]);

  return isInterrupted && hasTimedOut;
}
