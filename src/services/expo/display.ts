import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import type { Display, InterfaceOrientation } from '../Display';

// `OrientationLock` names the side of the phone's bottom edge, and `InterfaceOrientation` that of
// its top edge. `LANDSCAPE_RIGHT` is `UIInterfaceOrientationMask.landscapeRight` on iOS and
// `SCREEN_ORIENTATION_LANDSCAPE` on Android.
const ORIENTATION_LOCKS: Record<InterfaceOrientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscapeLeft: OrientationLock.LANDSCAPE_RIGHT,
  landscapeRight: OrientationLock.LANDSCAPE_LEFT,
};

export function createDisplay(): Display {
  return {
    lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    unlockOrientation: unlockAsync,
    activateKeepAwake: activateKeepAwakeAsync,
    deactivateKeepAwake,
  };
}
