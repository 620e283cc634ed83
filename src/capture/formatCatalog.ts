import type { DeviceCaps, EncoderLimits, Lens, PixelSize } from '@modules/capture-engine/contract';

import {
  buildCaptureFormat,
  FORMAT_LENSES,
  supportsLog,
  supportsStabilization,
  type CaptureFormat,
  type FormatCandidate,
  type FormatLens,
} from './captureFormat';
import { getPixelCount } from './geometry';

/** Each list is sorted from the largest format to the smallest, and may be empty. */
export type FormatCatalog = Record<FormatLens, CaptureFormat[]>;

const MAX_ZOOM = 8;
const MIN_PIXEL_COUNT = 1280 * 720;
const ASPECT_RATIO_TOLERANCE = 0.02;

export function getAspectRatioName({ width, height }: PixelSize): '4:3' | '16:9' | null {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  const isNear = (target: number) => Math.abs(aspectRatio / target - 1) <= ASPECT_RATIO_TOLERANCE;
  if (isNear(4 / 3)) return '4:3';
  return isNear(16 / 9) ? '16:9' : null;
}

function findCamera(caps: DeviceCaps, lens: Lens) {
  return caps.cameras.find((camera) => camera.lens === lens);
}

function listSingleLensCandidates(caps: DeviceCaps, lens: 'wide' | 'front'): FormatCandidate[] {
  const camera = findCamera(caps, lens);
  if (!camera) return [];
  return camera.formats.map((format) => ({
    lens,
    sources: { vertical: { camera, format }, horizontal: { camera, format } },
    maxZoom: 1,
  }));
}

function listDualLensCandidates(caps: DeviceCaps): FormatCandidate[] {
  const wideCamera = findCamera(caps, 'wide');
  const ultrawideCamera = findCamera(caps, 'ultrawide');
  if (!caps.multiCamSupported || !wideCamera || !ultrawideCamera) return [];
  return caps.dualPairs.map(({ wideFormat, ultrawideFormat, maxZoom }) => ({
    lens: 'both',
    sources: {
      vertical: { camera: wideCamera, format: wideFormat },
      horizontal: { camera: ultrawideCamera, format: ultrawideFormat },
    },
    maxZoom: Math.min(maxZoom, MAX_ZOOM),
  }));
}

function getMaxSourceFps({ sources }: CaptureFormat): number {
  return Math.max(...sources.vertical.format.fpsRanges.map((range) => range.maxFps));
}

/** Sorts by size, and within one size from the most capable format to the least. */
function compareFormats(left: CaptureFormat, right: CaptureFormat): number {
  const compareBy = (getScore: (format: CaptureFormat) => number | boolean) =>
    Number(getScore(right)) - Number(getScore(left));
  return (
    compareBy((format) => getPixelCount(format.sensorSize)) ||
    compareBy((format) => getPixelCount(format.sources.horizontal.format)) ||
    compareBy(supportsLog) ||
    compareBy(supportsStabilization) ||
    compareBy((format) => format.fovDeg) ||
    compareBy((format) => format.maxFps) ||
    compareBy((format) => format.stabilizationModes.length) ||
    // High-speed streams bin or skip sensor rows, so the slowest sufficient stream is the sharpest.
    compareBy((format) => -getMaxSourceFps(format))
  );
}

/** Two formats of one shape that are both scaled to the encoder's limit record the same files. */
function isRedundant(format: CaptureFormat, listed: CaptureFormat): boolean {
  const areBothScaled = format.encoderFit.scale < 1 && listed.encoderFit.scale < 1;
  const haveSameShape =
    getAspectRatioName(format.sensorSize) === getAspectRatioName(listed.sensorSize);
  return format.id === listed.id || (areBothScaled && haveSameShape);
}

function isStandardSize(size: PixelSize): boolean {
  return getAspectRatioName(size) !== null && getPixelCount(size) >= MIN_PIXEL_COUNT;
}

function buildFormatList(
  candidates: FormatCandidate[],
  encoders: EncoderLimits[],
): CaptureFormat[] {
  const sortedFormats = candidates
    .flatMap((candidate) => buildCaptureFormat(candidate, encoders) ?? [])
    .sort(compareFormats);

  const listedFormats = sortedFormats.slice(0, 1);
  for (const format of sortedFormats) {
    if (
      isStandardSize(format.sensorSize) &&
      !listedFormats.some((listed) => isRedundant(format, listed))
    ) {
      listedFormats.push(format);
    }
  }
  return listedFormats;
}

export function buildFormatCatalog(caps: DeviceCaps): FormatCatalog {
  return {
    wide: buildFormatList(listSingleLensCandidates(caps, 'wide'), caps.encoders),
    front: buildFormatList(listSingleLensCandidates(caps, 'front'), caps.encoders),
    both: buildFormatList(listDualLensCandidates(caps), caps.encoders),
  };
}

export function listAllFormats(catalog: FormatCatalog): CaptureFormat[] {
  return FORMAT_LENSES.flatMap((lens) => catalog[lens]);
}
