import { CODECS, type DeviceCaps, type SourceFormat } from '@modules/capture-engine/contract';

import { DEFAULT_FREE_BYTES } from './defaultFreeBytes';

type SizeRow = [width: number, height: number];

// Every published size and frame rate of the main camera:
// https://github.com/Genymobile/scrcpy/issues/6885
const FPS_OPTIONS = [15, 20, 24, 30];
const SIZE_ROWS: SizeRow[] = [
  [4000, 3000],
  [4000, 2250],
  [4000, 1800],
  [2992, 2992],
  [3840, 2160],
  [2400, 1080],
  [1920, 1440],
  [1920, 1080],
  [1920, 864],
  [1440, 1080],
  [1280, 720],
  [1088, 1088],
  [960, 720],
  [720, 480],
  [640, 480],
  [640, 360],
  [352, 288],
  [320, 240],
  [256, 144],
  [176, 144],
];

// Both encoders declare the same limits once they are converted to 16×16 blocks:
// https://github.com/Exynos9611Development/android_device_samsung_universal9611-common/blob/1108435473604cb06b0dd8d57376faa3e4e2c70c/configs/media/media_codecs_c2.xml
const BLOCK_PIXEL_RATE = 1_224_000 * 16 * 16;
const PERFORMANCE_POINT_PIXEL_RATE = 3840 * 2160 * 30;
const ENCODER_LIMITS = {
  maxLongSidePx: 8192,
  maxShortSidePx: 8192,
  maxBlockCount: 262_144,
  alignmentPx: 2,
  maxPixelRate: Math.min(BLOCK_PIXEL_RATE, PERFORMANCE_POINT_PIXEL_RATE),
  maxBitrateBps: 80_000_000,
};

/** Assumed: every size runs at every frame rate; the field of view, stabilization and tone curve. */
function createFormat([width, height]: SizeRow): SourceFormat {
  const isStabilized = width <= 1920 && height <= 1080;
  return {
    id: `${width}x${height}`,
    width,
    height,
    fovDeg: 69,
    fpsRanges: FPS_OPTIONS.map((fps) => ({ minFps: fps, maxFps: fps })),
    stabilizationModes: isStabilized ? [{ mode: 'standard', cropPct: 10, maxFps: 30 }] : [],
    logProfile: 'toneCurve',
  };
}

/** Assumed: the sensor orientation and the camera's controls. */
export const galaxyA51: DeviceCaps = {
  multiCamSupported: false,
  freeBytes: DEFAULT_FREE_BYTES,
  cameras: [
    {
      id: '0',
      lens: 'wide',
      sensorOrientationDeg: 90,
      formats: SIZE_ROWS.map(createFormat),
      minExposureBiasEv: -2,
      maxExposureBiasEv: 2,
      supportsFocusPoint: true,
      supportsLock: true,
      hasTorch: true,
      maxToneCurvePointCount: 32,
    },
  ],
  dualPairs: [],
  encoders: CODECS.map((codec) => ({ codec, ...ENCODER_LIMITS })),
  containers: ['mp4'],
  photoFormats: ['jpeg'],
};
