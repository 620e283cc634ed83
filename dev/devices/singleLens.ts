import type { DeviceCaps } from '@modules/capture-engine/contract';

import { DEFAULT_FREE_BYTES } from './defaultFreeBytes';
import { createIosCamera, createIosEncoders } from './iosCaps';

/** Synthetic: one rear camera with no log, torch or lock. */
export const singleLens: DeviceCaps = {
  multiCamSupported: false,
  freeBytes: DEFAULT_FREE_BYTES,
  cameras: [
    createIosCamera(
      [
        [4032, 3024, 30, 73, 'stabilized'],
        [3840, 2160, 30, 70, 'stabilized'],
        [1920, 1080, 60, 70, 'stabilized'],
        [1280, 720, 60, 70],
      ],
      { hasTorch: false, supportsLock: false },
    ),
  ],
  dualPairs: [],
  encoders: createIosEncoders(3840 * 2160 * 60),
  containers: ['mov', 'mp4'],
  photoFormats: ['heif', 'jpeg'],
};
