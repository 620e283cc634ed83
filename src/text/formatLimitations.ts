import {
  canCarryLog,
  supportsLog,
  supportsStabilization,
  type CaptureFormat,
} from '@/capture/captureFormat';
import type { FormatCatalog } from '@/capture/formatCatalog';
import type { CaptureSetup } from '@/capture/resolveSettings';

import { formatSize } from './formatters';

export function explainSingleCodec({ format, settings }: CaptureSetup): string {
  return settings.logEnabled && !canCarryLog('h264', format.logProfile)
    ? 'The only one that records log'
    : `The only one for this format at ${settings.fps} fps`;
}

/** Names the largest format that has the feature, on this camera or else on the main camera. */
function explainMissingFeature(
  featureName: string,
  hasFeature: (format: CaptureFormat) => boolean,
  { lens }: CaptureFormat,
  catalog: FormatCatalog,
): string {
  const alternative = [...catalog[lens], ...catalog.wide].find(hasFeature);
  if (!alternative) return `This camera doesn’t offer ${featureName}.`;
  const location = alternative.lens === lens ? '' : ' with the main camera in Single lens';
  return `This format has no ${featureName}. For that, choose ${formatSize(alternative.sensorSize)}${location}.`;
}

/** Returns undefined when the format records log. */
export function explainMissingLog({ format }: CaptureSetup, catalog: FormatCatalog) {
  if (supportsLog(format)) return undefined;
  return explainMissingFeature('log', supportsLog, format, catalog);
}

/** Returns undefined when a mode other than Off is available. */
export function explainMissingStabilization(
  { format, options, settings }: CaptureSetup,
  catalog: FormatCatalog,
) {
  if (supportsStabilization(options)) return undefined;
  return supportsStabilization(format)
    ? `This format can’t stabilize at ${settings.fps} fps. Choose a lower frame rate.`
    : explainMissingFeature('stabilization', supportsStabilization, format, catalog);
}
