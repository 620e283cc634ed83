import type { OutputPlan } from '@modules/capture-engine/contract';

import { mapCropRectToPreview } from './coordinates';
import { rotateSize } from './geometry';

/** A crop with less room than this fraction of the source never leaves the snap to center. */
const MIN_SLACK_FRACTION = 0.03;

export interface ReframeRange {
  /** The axis of the preview along which the crop can move. */
  axis: 'x' | 'y';
  /** 0 at the left or top edge of the sensor as the preview shows it, and 1 at the opposite edge. */
  fraction: number;
  /** The whole range, in fractions of the preview. */
  length: number;
}

/** Returns null for a crop that fills the sensor. */
export function getReframeRange(output: OutputPlan): ReframeRange | null {
  const image = rotateSize(output.sourceSize, output.previewRotationDeg);
  const crop = mapCropRectToPreview(output);
  const axis = image.width - crop.width > image.height - crop.height ? 'x' : 'y';
  const dimension = axis === 'x' ? 'width' : 'height';
  const slackPx = image[dimension] - crop[dimension];
  if (slackPx <= image[dimension] * MIN_SLACK_FRACTION) return null;
  return { axis, fraction: Math.round(crop[axis]) / slackPx, length: slackPx / crop[dimension] };
}
