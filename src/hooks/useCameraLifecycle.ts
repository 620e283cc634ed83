import { type NativeStackNavigationProp, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { getRec709Lut } from '@/capture/color/lut';
import { getInterfaceOrientation } from '@/capture/orientation';
import type { InterfaceOrientation } from '@/services/Display';

import { addForegroundListener } from './addForegroundListener';
import { useBackHandler } from './useBackHandler';
import { useIsPreviewRunning, useIsTakeActive } from './useCameraState';
import { useServices } from './useServices';
import { useStores } from './useStores';

// The system may refuse a display request, as in a split screen. Recording does not depend on it.

function usePreviewWhileFocused(): void {
  const { conditionStore, previewStore } = useStores();
  useFocusEffect(
    useCallback(() => {
      void previewStore.openPreview();
      const subscription = addForegroundListener(() => {
        // The user may have left to free storage, or to close the app that held the camera.
        void conditionStore.refreshFreeBytes();
        void previewStore.openPreview();
      });
      return () => {
        subscription.remove();
        void previewStore.closePreview();
      };
    }, [conditionStore, previewStore]),
  );
}

function useOrientationLockWhileFocused(): void {
  const { display, motionSensor } = useServices();
  const { setupStore } = useStores();
  const navigation = useNavigation<NativeStackNavigationProp<{ index: undefined }>>();
  useFocusEffect(
    useCallback(() => {
      // The first lock waits for a sample: the stored orientation is stale after a blur.
      let lockedOrientation: InterfaceOrientation | undefined;
      const subscription = motionSensor.addGravityListener((gravity) => {
        setupStore.applyGravity(gravity);
        const orientation = getInterfaceOrientation(setupStore.getState().deviceOrientation);
        if (orientation === lockedOrientation) return;
        lockedOrientation = orientation;
        display.lockOrientation(orientation).catch(() => undefined);
      });
      // iOS may not rotate for a lock during a screen transition, so the next sample repeats it.
      const removeTransitionListener = navigation.addListener('transitionEnd', () => {
        lockedOrientation = undefined;
      });
      return () => {
        subscription.remove();
        removeTransitionListener();
        display.unlockOrientation().catch(() => undefined);
      };
    }, [display, motionSensor, navigation, setupStore]),
  );
}

function useKeepAwakeWhileFocused(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      display.activateKeepAwake('camera').catch(() => undefined);
      return () => void display.deactivateKeepAwake('camera').catch(() => undefined);
    }, [display]),
  );
}

/** Fills the LUT cache once the preview runs, so that neither launch nor the first still waits. */
function usePreloadedLut(): void {
  const logProfile = useStore(useStores().setupStore, ({ plan }) => plan?.logProfile);
  const isPreviewRunning = useIsPreviewRunning();
  useEffect(() => {
    if (logProfile && isPreviewRunning) getRec709Lut(logProfile);
  }, [isPreviewRunning, logProfile]);
}

/** Holds the device resources that Camera needs, and releases them on blur and on unmount. */
export function useCameraLifecycle(): void {
  usePreviewWhileFocused();
  useOrientationLockWhileFocused();
  useKeepAwakeWhileFocused();
  usePreloadedLut();
  // Back would send the app to the background, which ends the take.
  useBackHandler(useIsTakeActive(), () => {});
}
