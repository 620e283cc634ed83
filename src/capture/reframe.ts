import type { NormalizedPoint, OutputPlan, PixelRect } from '@modules/capture-engine/contract';

import { clampValue } from './clamp';
import { mapPreviewPointToSensor } from './coordinates';
import { centerRect, roundToEven } from './geometry';

/** A crop within this fraction of the source from the center snaps to it. */
export const SNAP_FRACTION = 0.015;

/**
 * Returns the crop after a drag that began at `output.cropRect`. `translation` is in fractions of
 * the preview. The image follows the finger, so the crop moves the opposite way.
 */
export function translateCropRect(output: OutputPlan, translation: NormalizedPoint): PixelRect {
  const { cropRect, sourceSize } = output;
  const dragStart = mapPreviewPointToSensor({ x: 0, y: 0 }, output);
  const dragEnd = mapPreviewPointToSensor(translation, output);
  const centeredRect = centerRect(cropRect, sourceSize);

  function translateOrigin(axis: 'x' | 'y', length: 'width' | 'height'): number {
    const originPx = cropRect[axis] - (dragEnd[axis] - dragStart[axis]) * sourceSize[length];
    const isNearCenter =
      Math.abs(originPx - centeredRect[axis]) <= SNAP_FRACTION * sourceSize[length];
    if (isNearCenter) return centeredRect[axis];
    return roundToEven(clampValue(originPx, 0, sourceSize[length] - cropRect[length]));
  }

  return { ...cropRect, x: translateOrigin('x', 'width'), y: translateOrigin('y', 'height') };
}
