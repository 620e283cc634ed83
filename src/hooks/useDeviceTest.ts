import { Mutex } from 'async-mutex';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { getInterfaceOrientation } from '@/capture/orientation';
import {
  runDeviceTest,
  type TestProgress,
  type TestReport,
  type TestScope,
  type TestTarget,
} from '@/deviceTest/runDeviceTest';

import { useOrientationTracking } from './useOrientationTracking';
import { useServices } from './useServices';
import { useStores } from './useStores';

type DeviceTestState =
  | { phase: 'idle' }
  | { phase: 'running'; scope: TestScope; progress: TestProgress }
  | { phase: 'finished'; report: TestReport }
  | { phase: 'failed'; scope: TestScope; error: unknown };

/** Runs the device test, and cancels it when the screen loses focus. */
export function useDeviceTest(target: TestTarget) {
  const services = useServices();
  const { display } = services;
  const { setupStore } = useStores();
  const [state, setState] = useState<DeviceTestState>({ phase: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  // A cancelled run holds the camera until its files are closed.
  const [runMutex] = useState(() => new Mutex());
  const isRunning = state.phase === 'running';

  function startTest(scope: TestScope): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const setStateUnlessAborted = (nextState: DeviceTestState) => {
      if (!signal.aborted) setState(nextState);
    };
    const runTest = () =>
      runDeviceTest(services, {
        ...target,
        scope,
        signal,
        deviceOrientation: setupStore.getState().deviceOrientation,
        onProgress: (progress) => setStateUnlessAborted({ phase: 'running', scope, progress }),
      });
    runMutex.runExclusive(runTest).then(
      (report) => setStateUnlessAborted({ phase: 'finished', report }),
      (error) => setStateUnlessAborted({ phase: 'failed', scope, error }),
    );
  }

  const resetTest = useCallback(() => {
    abortControllerRef.current?.abort();
    setState({ phase: 'idle' });
  }, []);

  useFocusEffect(useCallback(() => resetTest, [resetTest]));

  // As in a take, the orientation follows gravity until the recording starts and is then frozen.
  useOrientationTracking(!isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const orientation = getInterfaceOrientation(setupStore.getState().deviceOrientation);
    display.lockOrientation(orientation).catch(() => undefined);
    display.activateKeepAwake('deviceTest').catch(() => undefined);
    return () => {
      display.unlockOrientation().catch(() => undefined);
      display.deactivateKeepAwake('deviceTest').catch(() => undefined);
    };
  }, [isRunning, display, setupStore]);

  return { state, startTest, resetTest };
}
