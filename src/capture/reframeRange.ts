import type { OutputPlan } from '@modules/capture-engine/contract';

import { mapCropRectToPreview } from './coordinates';
import { rotateSize } from './geometry';
import { SNAP_FRACTION } from './reframe';

/** A range shorter than this fraction of the source lies entirely within the snap distance. */
const MIN_RANGE_FRACTION = 2 * SNAP_FRACTION;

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
  const rangePx = image[dimension] - crop[dimension];
  if (rangePx <= image[dimension] * MIN_RANGE_FRACTION) return null;
  return { axis, fraction: Math.round(crop[axis]) / rangePx, length: rangePx / crop[dimension] };
}
