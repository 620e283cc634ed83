import type { DeviceCaps } from '@modules/capture-engine/contract';

import { DEFAULT_FREE_BYTES } from './defaultFreeBytes';
import { createIosCamera, createIosEncoders, type FormatRow } from './iosCaps';

// Every published format of the main camera, with rows that differ only in pixel format merged:
// https://github.com/Quicr/quicr-mac/blob/0e38e0750f6d7428f59bf084eb943dc2768d3a2c/docs/formats.md
const FORMAT_ROWS: FormatRow[] = [
  [4032, 3024, 30, 67.802],
  [3840, 2160, 60, 69.47, 'stabilized'],
  [3840, 2160, 30, 69.47, 'stabilized'],
  [3264, 2448, 30, 67.802],
  [2592, 1944, 30, 67.802],
  [1920, 1440, 60, 65.238, 'binned'],
  [1920, 1440, 60, 67.802, 'stabilized'],
  [1920, 1080, 240, 69.47, 'stabilized', 'binned'],
  [1920, 1080, 120, 38.239, 'stabilized'],
  [1920, 1080, 60, 69.47, 'stabilized', 'binned'],
  [1920, 1080, 60, 69.47, 'stabilized'],
  [1920, 1080, 30, 69.47, 'stabilized'],
  [1440, 1080, 60, 60.383, 'binned'],
  [1280, 720, 240, 69.47, 'stabilized', 'binned'],
  [1280, 720, 60, 69.47, 'stabilized', 'binned'],
  [1280, 720, 60, 69.47, 'stabilized'],
  [1280, 720, 30, 69.47, 'stabilized'],
  [1024, 768, 60, 65.357, 'stabilized'],
  [960, 540, 60, 69.47, 'stabilized'],
  [640, 480, 60, 60.383, 'binned'],
  [640, 480, 60, 65.357],
  [480, 360, 60, 65.357],
  [352, 288, 60, 60.911],
  [192, 144, 60, 65.357],
];

/**
 * The source has no ultra-wide or front camera, so this profile has neither.
 * Assumed: a stabilized format offers all three modes (the source has one flag), and every value
 * outside `FORMAT_ROWS`.
 */
export const iphone13Mini: DeviceCaps = {
  multiCamSupported: false,
  freeBytes: DEFAULT_FREE_BYTES,
  cameras: [createIosCamera(FORMAT_ROWS)],
  dualPairs: [],
  encoders: createIosEncoders(
    Math.max(...FORMAT_ROWS.map(([width, height, maxFps]) => width * height * maxFps)),
  ),
  containers: ['mov', 'mp4'],
  photoFormats: ['heif', 'jpeg'],
};
