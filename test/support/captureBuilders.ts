import * as fc from 'fast-check';

import { buildCapturePlan } from '@/capture/capturePlan';
import { buildFormatCatalog } from '@/capture/formatCatalog';
import { DEVICE_ORIENTATIONS } from '@/capture/orientation';
import { resolveFormat, resolveSettings } from '@/capture/resolveSettings';
import { settingsSchema } from '@/capture/settings';

export function buildSourceFormat(width, height, overrides = {}) {
  return {
    id: `${width}x${height}`,
    width,
    height,
    fovDeg: 70,
    fpsRanges: [{ minFps: 1, maxFps: 60 }],
    stabilizationModes: [],
    logProfile: null,
    ...overrides,
  };
}

export function buildCamera(formats, overrides = {}) {
  return {
    id: overrides.lens ?? 'wide',
    lens: 'wide',
    sensorOrientationDeg: 90,
    formats,
    minExposureBiasEv: -2,
    maxExposureBiasEv: 2,
    supportsFocusPoint: true,
    supportsLock: true,
    hasTorch: true,
    maxToneCurvePointCount: 64,
    ...overrides,
  };
}

export function buildEncoder(codec, overrides = {}) {
  return {
    codec,
    maxLongSidePx: 16_384,
    maxShortSidePx: 16_384,
    maxBlockCount: 1e7,
    alignmentPx: 2,
    maxPixelRate: 1e11,
    maxBitrateBps: 1e9,
    ...overrides,
  };
}

export function buildCaps(formats, overrides = {}) {
  return {
    multiCamSupported: false,
    freeBytes: 1e10,
    cameras: [buildCamera(formats)],
    dualPairs: [],
    encoders: [buildEncoder('hevc'), buildEncoder('h264')],
    containers: ['mov', 'mp4'],
    photoFormats: ['heif', 'jpeg'],
    ...overrides,
  };
}

export function buildDualCaps(wideFormat, ultrawideFormat, maxZoom = 8) {
  return buildCaps([], {
    multiCamSupported: true,
    cameras: [buildCamera([wideFormat]), buildCamera([], { lens: 'ultrawide' })],
    dualPairs: [{ wideFormat, ultrawideFormat, maxZoom }],
  });
}

export function buildSetup(caps, savedSettings = {}) {
  const settings = settingsSchema.parse(savedSettings);
  return resolveSettings(settings, resolveFormat(settings, buildFormatCatalog(caps)), caps);
}

export function buildPlan(caps, deviceOrientation, savedSettings = {}) {
  const { format, settings } = buildSetup(caps, savedSettings);
  return buildCapturePlan(format, settings, deviceOrientation);
}

export const sensorLengthArbitrary = fc.integer({ min: 144, max: 9000 });

/** One output of a plan for any sensor size, lens, sensor orientation and device orientation. */
export const outputPlanArbitrary = fc
  .record({
    width: sensorLengthArbitrary,
    height: sensorLengthArbitrary,
    lens: fc.constantFrom('wide', 'front'),
    sensorOrientationDeg: fc.constantFrom(0, 90, 180, 270),
    deviceOrientation: fc.constantFrom(...DEVICE_ORIENTATIONS),
    outputKind: fc.constantFrom('vertical', 'horizontal'),
  })
  .map(({ width, height, deviceOrientation, outputKind, ...camera }) => {
    const caps = buildCaps([], {
      cameras: [buildCamera([buildSourceFormat(width, height)], camera)],
    });
    return buildPlan(caps, deviceOrientation)[outputKind];
  });
