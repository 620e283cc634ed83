import type { DeviceCaps } from '@modules/capture-engine/contract';

import { allCapabilities } from '../../../dev/devices/allCapabilities';
import { createIosCamera } from '../../../dev/devices/iosCaps';

/** For tests that launch thousands of times: a full format catalog dominates the cost of a launch. */
export const SINGLE_FORMAT_DEVICE: DeviceCaps = {
  ...allCapabilities,
  multiCamSupported: false,
  cameras: [createIosCamera([[1920, 1080, 60, 70, 'stabilized', 'log']])],
  dualPairs: [],
};
