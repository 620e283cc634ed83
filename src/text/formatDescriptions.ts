import {
  getCropPct,
  supportsStabilization,
  type CaptureFormat,
  type FormatLens,
} from '@/capture/captureFormat';
import { getAspectRatioName } from '@/capture/formatCatalog';
import { getPixelCount } from '@/capture/geometry';
import type { CaptureSetup } from '@/capture/resolveSettings';

import { formatSize } from './formatters';
import { MODE_LABELS, STABILIZATION_LABELS } from './labels';

const FORMAT_LENS_LABELS: Record<FormatLens, string> = {
  wide: MODE_LABELS.single,
  both: MODE_LABELS.dual,
  front: 'Front camera',
};

/** Names a format among those of every camera, as in "4032×3024 · Single lens". */
export function describeFormat({ sensorSize, lens }: CaptureFormat): string {
  return `${formatSize(sensorSize)} · ${FORMAT_LENS_LABELS[lens]}`;
}

/** Sensors are not 16:9, so a 16:9 stream is a crop even when it is the camera's largest. */
export function describeShape({ lens, sensorSize, sources }: CaptureFormat): string | null {
  const aspectRatioName = getAspectRatioName(sensorSize);
  const isLargestStream = sources.vertical.camera.formats.every(
    (source) => getPixelCount(source) <= getPixelCount(sensorSize),
  );
  const isFullSensor = lens !== 'both' && isLargestStream && aspectRatioName !== '16:9';
  return isFullSensor ? 'Full sensor' : aspectRatioName;
}

export function describeCapabilities(format: CaptureFormat): string {
  const { lens, fovDeg, sources, maxFps } = format;
  const fovsDeg = lens === 'both' ? [fovDeg, sources.horizontal.format.fovDeg] : [fovDeg];
  return [
    `${fovsDeg.map((valueDeg) => `${Math.round(valueDeg)}°`).join(' and ')} view`,
    `Up to ${maxFps} fps`,
    supportsStabilization(format) ? 'Stabilization' : 'No stabilization',
  ].join(' · ');
}

/** Says what reduces this format's sizes, and which settings it would change. */
export function describeEffects({ format, settings, changedKeys }: CaptureSetup): string[] {
  const { stabilization } = settings;
  const cropPct = getCropPct(format, stabilization);
  const effects: string[] = [];
  if (format.encoderFit.scale < 1) effects.push('Scaled to what this phone can encode');
  if (cropPct) {
    effects.push(`Sizes after the ≈${cropPct}% ${STABILIZATION_LABELS[stabilization]} crop`);
  } else if (changedKeys.includes('stabilization')) effects.push('Turns stabilization off');
  if (changedKeys.includes('logEnabled')) effects.push('Turns log off');
  if (changedKeys.includes('fps')) effects.push(`Changes to ${settings.fps} fps`);
  return effects;
}
