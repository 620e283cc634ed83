import type { DeviceCaps, DualPair } from '@modules/capture-engine/contract';

import { DEFAULT_FREE_BYTES } from './defaultFreeBytes';
import { createIosCamera, createIosEncoders, createIosFormat, type FormatRow } from './iosCaps';

function createDualPair(wideRow: FormatRow, ultrawideRow: FormatRow): DualPair {
  return {
    wideFormat: createIosFormat(wideRow),
    ultrawideFormat: createIosFormat(ultrawideRow),
    maxZoom: 8,
  };
}

/** Synthetic: an iPhone-like device with every capability that the app uses. */
export const allCapabilities: DeviceCaps = {
  multiCamSupported: true,
  freeBytes: DEFAULT_FREE_BYTES,
  cameras: [
    createIosCamera([
      [4032, 3024, 30, 73, 'stabilized', 'log'],
      [3840, 2160, 60, 70, 'stabilized', 'log'],
      [3264, 2448, 30, 73],
      [1920, 1440, 60, 73, 'stabilized'],
      [1920, 1080, 60, 70, 'stabilized', 'log'],
      [1280, 720, 60, 70, 'stabilized'],
    ]),
    createIosCamera([], { lens: 'ultrawide', supportsFocusPoint: false }),
    createIosCamera(
      [
        [3088, 2316, 30, 72],
        [1920, 1440, 60, 72, 'stabilized'],
        [1920, 1080, 60, 68, 'stabilized'],
        [1280, 720, 60, 68, 'stabilized'],
      ],
      { lens: 'front', hasTorch: false },
    ),
  ],
  dualPairs: [
    createDualPair([3840, 2160, 30, 70, 'stabilized'], [3840, 2160, 30, 108, 'stabilized']),
    createDualPair([1920, 1440, 30, 73, 'stabilized'], [1920, 1440, 30, 103, 'stabilized']),
    createDualPair([1920, 1080, 60, 70, 'stabilized'], [1920, 1080, 60, 108, 'stabilized']),
  ],
  encoders: createIosEncoders(3840 * 2160 * 120),
  containers: ['mov', 'mp4'],
  photoFormats: ['heif', 'jpeg'],
};
