import type {
  CameraCaps,
  EncoderLimits,
  SourceFormat,
  StabilizationCaps,
} from '@modules/capture-engine/contract';

export type FormatRow = [
  width: number,
  height: number,
  maxFps: number,
  fovDeg: number,
  ...flags: ('stabilized' | 'log' | 'binned')[],
];

const MAX_STABILIZED_FPS = 60;

function createStabilizationModes(maxFps: number): StabilizationCaps[] {
  return [
    { mode: 'standard', cropPct: 10, maxFps },
    { mode: 'cinematic', cropPct: 15, maxFps },
    { mode: 'cinematicExtended', cropPct: 20, maxFps },
  ];
}

export function createIosFormat(row: FormatRow): SourceFormat {
  const [width, height, maxFps, fovDeg, ...flags] = row;
  return {
    id: [`${width}x${height}`, `${maxFps}fps`, `${Math.round(fovDeg)}deg`, ...flags].join('-'),
    width,
    height,
    fovDeg,
    fpsRanges: [{ minFps: 1, maxFps }],
    stabilizationModes: flags.includes('stabilized')
      ? createStabilizationModes(Math.min(maxFps, MAX_STABILIZED_FPS))
      : [],
    logProfile: flags.includes('log') ? 'appleLog' : null,
  };
}

/** Describes the main camera unless `overrides` names another lens. */
export function createIosCamera(rows: FormatRow[], overrides?: Partial<CameraCaps>): CameraCaps {
  return {
    id: overrides?.lens ?? 'wide',
    lens: 'wide',
    sensorOrientationDeg: 90,
    formats: rows.map(createIosFormat),
    minExposureBiasEv: -8,
    maxExposureBiasEv: 8,
    supportsFocusPoint: true,
    supportsLock: true,
    hasTorch: true,
    maxToneCurvePointCount: 0,
    ...overrides,
  };
}

/** iOS publishes no encoder limits, so the frame sizes and the bitrate are assumed. */
export function createIosEncoders(maxPixelRate: number): EncoderLimits[] {
  const limits = { alignmentPx: 2, maxPixelRate, maxBitrateBps: 240_000_000 };
  return [
    { ...limits, codec: 'hevc', maxLongSidePx: 8192, maxShortSidePx: 4320, maxBlockCount: 138_240 },
    { ...limits, codec: 'h264', maxLongSidePx: 4096, maxShortSidePx: 2304, maxBlockCount: 36_864 },
  ];
}
