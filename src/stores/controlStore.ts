import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { clampValue } from '@/capture/clamp';
import { mapPreviewPointToSensor } from '@/capture/coordinates';
import { createOutputPair, type OutputPair } from '@/capture/outputPair';
import { translateCropRect } from '@/capture/reframe';
import type { CaptureEngine } from '@/services/CaptureEngine';
import { SETTINGS_NOTICES } from '@/text/notices/settingsNotices';
import {
  type CapturePlan,
  type NormalizedPoint,
  type OutputKind,
  type OutputPlan,
  type PixelRect,
} from '@modules/capture-engine/contract';

import type { NoticeStore } from './noticeStore';
import type { SetupStore } from './setupStore';
import { createStoreView } from './storeView';

export const MAX_EXPOSURE_BIAS_EV = 2;

interface FocusTarget {
  outputKind: OutputKind;
  sensorPoint: NormalizedPoint;
  biasEv: number;
  isLocked: boolean;
}

interface ControlState {
  zoomFactor: number;
  isTorchEnabled: boolean;
  /** One target in dual-lens mode too, because Android meters both lenses with one request. */
  focusTarget: FocusTarget | null;
  /** While true, a drag on a preview moves its crop. */
  isReframing: boolean;
  /** The crops that the user has moved away from the plan's. */
  cropRects: Partial<OutputPair<PixelRect>>;
}

/** Returns null unless the target was set on the preview of `outputKind`. */
export function selectFocusTarget({ focusTarget }: ControlState, outputKind: OutputKind) {
  return focusTarget?.outputKind === outputKind ? focusTarget : null;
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
    focusTarget: null,
    isReframing: false,
    cropRects: {},
  }));
  let dragOrigins: Partial<OutputPair<OutputPlan>> = {};

  const getCamera = (outputKind: OutputKind) =>
    setupStore.getState().setup?.format.sources[outputKind].camera;

  setupStore.subscribe((current, previous) => {
    // A drag that began on the previous plan would send a crop of the wrong size.
    dragOrigins = {};
    if (current.setup?.format !== previous.setup?.format) store.setState(store.getInitialState());
    else if (current.deviceOrientation !== previous.deviceOrientation) {
      store.setState({ cropRects: {} });
    }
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
    const outputs = createOutputPair((outputKind) => ({
      ...plan[outputKind],
      cropRect: cropRects[outputKind] ?? plan[outputKind].cropRect,
    }));
    return { ...plan, ...outputs };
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

  function applyFocusTarget(target: FocusTarget): Promise<void> {
    const { outputKind, sensorPoint, biasEv, isLocked } = target;
    const previous = store.getState().focusTarget;
    const changesCamera = previous && getCamera(previous.outputKind) !== getCamera(outputKind);
    return applyControl('focusTarget', target, 'Couldn’t focus there', async () => {
      if (changesCamera) await captureEngine.resetFocus();
      await captureEngine.setExposureBias(outputKind, biasEv);
      if (isLocked) await captureEngine.lockFocusPoint(outputKind, sensorPoint);
      else await captureEngine.setFocusPoint(outputKind, sensorPoint);
    });
  }

  /** A lock keeps the exposure bias, and a tap clears it. A camera that cannot lock only focuses. */
  async function setFocusTarget(
    outputKind: OutputKind,
    previewPoint: NormalizedPoint,
    shouldLock: boolean,
  ): Promise<void> {
    const plan = getReframedPlan();
    if (!plan) return;
    const sensorPoint = mapPreviewPointToSensor(previewPoint, plan[outputKind]);
    const isLocked = shouldLock && getCamera(outputKind)?.supportsLock === true;
    const biasEv = isLocked ? (store.getState().focusTarget?.biasEv ?? 0) : 0;
    await applyFocusTarget({ outputKind, sensorPoint, biasEv, isLocked });
  }

  /** Does nothing until the output has a focus target. */
  async function adjustExposureBias(outputKind: OutputKind, deltaEv: number): Promise<void> {
    const target = selectFocusTarget(store.getState(), outputKind);
    const camera = getCamera(outputKind);
    if (!target || !camera) return;
    const biasEv = clampValue(
      target.biasEv + deltaEv,
      Math.max(camera.minExposureBiasEv, -MAX_EXPOSURE_BIAS_EV),
      Math.min(camera.maxExposureBiasEv, MAX_EXPOSURE_BIAS_EV),
    );
    if (biasEv === target.biasEv) return;
    await applyControl('focusTarget', { ...target, biasEv }, 'Couldn’t change the brightness', () =>
      captureEngine.setExposureBias(outputKind, biasEv),
    );
  }

  function resetFocus(): Promise<void> {
    return applyControl('focusTarget', null, 'Couldn’t reset the focus', () =>
      captureEngine.resetFocus(),
    );
  }

  function toggleReframing(): void {
    store.setState(({ isReframing }) => ({ isReframing: !isReframing }));
  }

  async function setCropRect(outputKind: OutputKind, cropRect: PixelRect): Promise<void> {
    const centeredRect = setupStore.getState().plan?.[outputKind].cropRect;
    const { cropRects } = store.getState();
    if (shallow(cropRect, cropRects[outputKind] ?? centeredRect)) return;
    await applyControl(
      'cropRects',
      { ...cropRects, [outputKind]: shallow(cropRect, centeredRect) ? undefined : cropRect },
      'Couldn’t reframe',
      () => captureEngine.setCropRect(outputKind, cropRect),
    );
  }

  function beginCropDrag(outputKind: OutputKind): void {
    dragOrigins[outputKind] = getReframedPlan()?.[outputKind];
  }

  /** `translation` is measured from `beginCropDrag`, in fractions of the preview. */
  async function dragCrop(outputKind: OutputKind, translation: NormalizedPoint): Promise<void> {
    const origin = dragOrigins[outputKind];
    if (origin) await setCropRect(outputKind, translateCropRect(origin, translation));
  }

  async function resetCrop(outputKind: OutputKind): Promise<void> {
    const { plan } = setupStore.getState();
    if (plan) await setCropRect(outputKind, plan[outputKind].cropRect);
  }

  /** Call after the cameras have restarted: the engine has then reset its controls. */
  async function restoreControls(): Promise<void> {
    const { zoomFactor, focusTarget } = store.getState();
    store.setState({ zoomFactor: 1, isTorchEnabled: false, focusTarget: null });
    await setZoom(zoomFactor);
    if (!focusTarget) return;
    // Locking again would fix focus and exposure on whatever the camera faces at this moment.
    if (focusTarget.isLocked) noticeStore.showNotice(SETTINGS_NOTICES.lockReleased);
    await applyFocusTarget({ ...focusTarget, isLocked: false });
  }

  return {
    ...createStoreView(store),
    getReframedPlan,
    setZoom,
    toggleTorch,
    setFocusTarget,
    adjustExposureBias,
    resetFocus,
    toggleReframing,
    beginCropDrag,
    dragCrop,
    resetCrop,
    restoreControls,
  };
}

export type ControlStore = ReturnType<typeof createControlStore>;
