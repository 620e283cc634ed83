import { createStore } from 'zustand/vanilla';

import { clampValue } from '@/capture/clamp';
import { mapPreviewPointToSensor } from '@/capture/coordinates';
import { createOutputPair, type OutputPair } from '@/capture/outputPair';
import type { CaptureEngine } from '@/services/CaptureEngine';
import {
  OUTPUT_KINDS,
  type CapturePlan,
  type NormalizedPoint,
  type OutputKind,
  type PixelRect,
} from '@modules/capture-engine/contract';

import type { NoticeStore } from './noticeStore';
import type { SetupStore } from './setupStore';
import { createStoreView } from './storeView';

export const MAX_EXPOSURE_BIAS_EV = 2;

export interface FocusTarget {
  outputKind: OutputKind;
  previewPoint: NormalizedPoint;
  biasEv: number;
  isLocked: boolean;
}

interface ControlState {
  zoomFactor: number;
  isTorchEnabled: boolean;
  /** One target per camera: with a single lens, at most one of the two is set. */
  focusTargets: Partial<OutputPair<FocusTarget>>;
  /** The crops that the user has moved away from the plan's. */
  cropRects: Partial<OutputPair<PixelRect>>;
}

interface ControlDependencies {
  captureEngine: CaptureEngine;
  setupStore: SetupStore;
  noticeStore: NoticeStore;
}

/** Holds the manual camera controls. Each one needs a running preview and stays active during a take. */
export function createControlStore({
  captureEngine,
  setupStore,
  noticeStore,
}: ControlDependencies) {
  const store = createStore<ControlState>(() => ({
    zoomFactor: 1,
    isTorchEnabled: false,
    focusTargets: {},
    cropRects: {},
  }));

  setupStore.subscribe((current, previous) => {
    if (current.setup?.format !== previous.setup?.format) store.setState(store.getInitialState());
    else if (current.deviceOrientation !== previous.deviceOrientation)
      store.setState({ cropRects: {} });
  });

  /** Shows `value` at once, and reverts it if the engine refuses. */
  async function applyControl<Key extends keyof ControlState>(
    key: Key,
    value: ControlState[Key],
    failureTitle: string,
    callEngine: () => Promise<unknown>,
  ): Promise<void> {
    const previousValue = store.getState()[key];
    store.setState({ [key]: value });
    try {
      await callEngine();
    } catch (error) {
      if (store.getState()[key] === value) store.setState({ [key]: previousValue });
      noticeStore.showError(failureTitle, error);
    }
  }

  /** Returns the current plan with the reframed crops. */
  function getReframedPlan(): CapturePlan | null {
    const { plan } = setupStore.getState();
    if (!plan) return null;
    const { cropRects } = store.getState();
    return {
      ...plan,
      ...createOutputPair((outputKind) => ({
        ...plan[outputKind],
        cropRect: cropRects[outputKind] ?? plan[outputKind].cropRect,
      })),
    };
  }

  function setZoom(factor: number): Promise<void> {
    const zoomFactor = clampValue(factor, 1, setupStore.getState().setup?.format.maxZoom ?? 1);
    if (zoomFactor === store.getState().zoomFactor) return Promise.resolve();
    return applyControl('zoomFactor', zoomFactor, 'Couldn’t zoom', () =>
      captureEngine.setVerticalZoom(zoomFactor),
    );
  }

  function toggleTorch(): Promise<void> {
    const isEnabled = !store.getState().isTorchEnabled;
    return applyControl('isTorchEnabled', isEnabled, 'Couldn’t switch the torch', () =>
      captureEngine.setTorch(isEnabled),
    );
  }

  async function setFocusTarget(
    outputKind: OutputKind,
    previewPoint: NormalizedPoint,
    isLocked: boolean,
  ): Promise<void> {
    const plan = getReframedPlan();
    if (!plan) return;
    const sensorPoint = mapPreviewPointToSensor(previewPoint, plan[outputKind]);
    const otherTargets =
      plan.vertical.cameraId === plan.horizontal.cameraId ? {} : store.getState().focusTargets;
    const focusTargets = {
      ...otherTargets,
      [outputKind]: { outputKind, previewPoint, biasEv: 0, isLocked },
    };
    await applyControl('focusTargets', focusTargets, 'Couldn’t focus there', async () => {
      await captureEngine.setExposureBias(outputKind, 0);
      if (isLocked) await captureEngine.lockFocusPoint(outputKind, sensorPoint);
      else await captureEngine.setFocusPoint(outputKind, sensorPoint);
    });
  }

  /** Does nothing until the output has a focus target. */
  async function setExposureBias(outputKind: OutputKind, requestedEv: number): Promise<void> {
    const { focusTargets } = store.getState();
    const target = focusTargets[outputKind];
    const camera = setupStore.getState().setup?.format.sources[outputKind].camera;
    if (!target || !camera) return;
    const supportedEv = clampValue(requestedEv, camera.minExposureBiasEv, camera.maxExposureBiasEv);
    const biasEv = clampValue(supportedEv, -MAX_EXPOSURE_BIAS_EV, MAX_EXPOSURE_BIAS_EV);
    await applyControl(
      'focusTargets',
      { ...focusTargets, [outputKind]: { ...target, biasEv } },
      'Couldn’t change the brightness',
      () => captureEngine.setExposureBias(outputKind, biasEv),
    );
  }

  function resetFocus(): Promise<void> {
    return applyControl('focusTargets', {}, 'Couldn’t reset the focus', () =>
      captureEngine.resetFocus(),
    );
  }

  function setCropRect(outputKind: OutputKind, cropRect: PixelRect): Promise<void> {
    const cropRects = { ...store.getState().cropRects, [outputKind]: cropRect };
    return applyControl('cropRects', cropRects, 'Couldn’t reframe', () =>
      captureEngine.setCropRect(outputKind, cropRect),
    );
  }

  async function resetCropRects(): Promise<void> {
    const { plan } = setupStore.getState();
    if (!plan) return;
    await applyControl('cropRects', {}, 'Couldn’t reframe', () =>
      Promise.all(
        OUTPUT_KINDS.map((outputKind) =>
          captureEngine.setCropRect(outputKind, plan[outputKind].cropRect),
        ),
      ),
    );
  }

  /** Call after the cameras have restarted: the engine has then reset its controls. */
  async function restoreControls(): Promise<void> {
    const { zoomFactor } = store.getState();
    store.setState({ zoomFactor: 1, isTorchEnabled: false, focusTargets: {} });
    await setZoom(zoomFactor);
  }

  return {
    ...createStoreView(store),
    getReframedPlan,
    setZoom,
    toggleTorch,
    setFocusTarget,
    setExposureBias,
    resetFocus,
    setCropRect,
    resetCropRects,
    restoreControls,
  };
}

export type ControlStore = ReturnType<typeof createControlStore>;
