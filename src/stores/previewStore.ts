import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { requiresRestart } from '@/capture/capturePlan';
import type { CaptureEngine } from '@/services/CaptureEngine';
import type { CapturePlan } from '@modules/capture-engine/contract';

import type { ControlStore } from './controlStore';
import type { PermissionStore } from './permissionStore';
import type { SetupStore } from './setupStore';
import { createStoreView } from './storeView';

interface PreviewStoreState {
  status: 'stopped' | 'starting' | 'running' | 'interrupted' | 'unavailable';
  /** Why the status is `unavailable`. Null when the engine gave no cause or lists no format. */
  error: unknown;
}

interface PreviewDependencies {
  captureEngine: CaptureEngine;
  setupStore: SetupStore;
  controlStore: ControlStore;
  permissionStore: PermissionStore;
}

/** Keeps the engine's preview on the current plan while Camera is open. */
export function createPreviewStore({
  captureEngine,
  setupStore,
  controlStore,
  permissionStore,
}: PreviewDependencies) {
  const store = createStore<PreviewStoreState>(() => ({ status: 'stopped', error: null }));
  const engineMutex = new Mutex();
  let runningPlan: CapturePlan | null = null;

  const isOpen = () => store.getState().status !== 'stopped';

  function setStatusIfOpen(status: PreviewStoreState['status'], error: unknown = null): void {
    if (isOpen()) store.setState({ status, error });
  }

  async function startEngine(): Promise<void> {
    await setupStore.loadCaps();
    const plan = controlStore.getReframedPlan();
    if (!plan) return setStatusIfOpen('unavailable');

    const isRestart = runningPlan === null || requiresRestart(runningPlan, plan);
    if (isRestart) setStatusIfOpen('starting');
    await captureEngine.startPreview(plan);
    runningPlan = plan;
    if (store.getState().status !== 'starting') return;
    setStatusIfOpen('running');
    await controlStore.restoreControls();
  }

  function applyPlan(): Promise<void> {
    return engineMutex.runExclusive(async () => {
      try {
        if (isOpen()) await startEngine();
      } catch (error) {
        runningPlan = null;
        setStatusIfOpen('unavailable', error);
        await permissionStore.refreshPermissions();
      }
    });
  }

  /** Also retries from `unavailable`. */
  async function openPreview(): Promise<void> {
    const { status } = store.getState();
    if (status !== 'stopped' && status !== 'unavailable') return;
    store.setState({ status: 'starting', error: null });
    await applyPlan();
  }

  function closePreview(): Promise<void> {
    store.setState({ status: 'stopped', error: null });
    return engineMutex.runExclusive(async () => {
      runningPlan = null;
      // No screen shows the preview any more, and the next start reconfigures the engine.
      await captureEngine.stopPreview().catch(() => undefined);
    });
  }

  async function restartPreview(): Promise<void> {
    if (isOpen()) await Promise.all([closePreview(), openPreview()]);
  }

  /** Resolves once the engine has answered every plan change so far. */
  function waitForPlan(): Promise<void> {
    return engineMutex.runExclusive(() => undefined);
  }

  setupStore.subscribe(({ plan }, previous) => {
    if (previous.plan !== null && plan !== previous.plan) void applyPlan();
  });

  captureEngine.addListener('previewStateChanged', ({ state }) => {
    if (state === 'failed') {
      runningPlan = null;
      setStatusIfOpen('unavailable');
    } else if (state === 'interrupted') {
      setStatusIfOpen('interrupted');
    } else if (store.getState().status === 'interrupted') {
      setStatusIfOpen('running');
      void controlStore.restoreControls();
    }
  });

  return { ...createStoreView(store), openPreview, closePreview, restartPreview, waitForPlan };
}

export type PreviewStore = ReturnType<typeof createPreviewStore>;
