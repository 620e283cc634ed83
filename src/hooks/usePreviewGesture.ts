import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { clampValue } from '@/capture/clamp';
import type { OutputKind } from '@modules/capture-engine/contract';

import { useIsPreviewRunning } from './useCameraState';
import { useHaptics } from './useHaptics';
import { useStores } from './useStores';

const DRAG_POINTS_PER_EV = 80;

/**
 * Tap focuses, long-press locks, and a drag changes the exposure or, while reframing, the crop.
 * The callbacks run on the JavaScript thread because each one ends in an engine call.
 */
export function usePreviewGesture(outputKind: OutputKind, width: number, height: number) {
  const { controlStore } = useStores();
  const haptics = useHaptics();
  const isPreviewRunning = useIsPreviewRunning();
  const isReframing = useStore(controlStore, (state) => state.isReframing);
  const canFocus = isPreviewRunning && !isReframing;

  function focusAtPosition({ x, y }: { x: number; y: number }, shouldLock: boolean) {
    const previewPoint = { x: clampValue(x / width, 0, 1), y: clampValue(y / height, 0, 1) };
    void controlStore.setFocusTarget(outputKind, previewPoint, shouldLock);
    if (controlStore.getState().focusTarget?.isLocked) haptics.playFeedback('impact');
  }

  function dragCrop(translationX: number, translationY: number) {
    const isCentered = () => controlStore.getState().cropRects[outputKind] === undefined;
    const wasCentered = isCentered();
    void controlStore.dragCrop(outputKind, { x: translationX / width, y: translationY / height });
    if (isCentered() && !wasCentered) haptics.playFeedback('selection');
  }

  const focusTap = Gesture.Tap()
    .withTestId(`${outputKind}-focus-tap`)
    .runOnJS(true)
    .enabled(canFocus)
    .onStart((event) => focusAtPosition(event, false));
  const lockPress = Gesture.LongPress()
    .withTestId(`${outputKind}-lock-press`)
    .runOnJS(true)
    .enabled(canFocus)
    .onStart((event) => focusAtPosition(event, true));
  const exposurePan = Gesture.Pan()
    .withTestId(`${outputKind}-exposure-pan`)
    .runOnJS(true)
    .enabled(canFocus)
    .onChange(({ changeY }) => {
      void controlStore.adjustExposureBias(outputKind, -changeY / DRAG_POINTS_PER_EV);
    });
  const reframePan = Gesture.Pan()
    .withTestId(`${outputKind}-reframe-pan`)
    .runOnJS(true)
    .enabled(isPreviewRunning && isReframing)
    .onStart(() => controlStore.beginCropDrag(outputKind))
    .onUpdate(({ translationX, translationY }) => dragCrop(translationX, translationY));

  return Gesture.Race(reframePan, Gesture.Simultaneous(exposurePan, lockPress), focusTap);
}
