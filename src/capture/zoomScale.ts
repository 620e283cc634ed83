import { clampValue } from './clamp';

const ZOOM_STEPS = [1, 2, 4, 8];
/** A drag within this fraction of the track from a step selects the step. */
const SNAP_FRACTION = 0.025;

export function listZoomSteps(maxZoom: number): number[] {
  return ZOOM_STEPS.filter((step) => step <= maxZoom);
}

/** Returns 0 for 1× and 1 for `maxZoom`. The scale is logarithmic, so each doubling is equally long. */
export function mapZoomToFraction(zoomFactor: number, maxZoom: number): number {
  return maxZoom > 1 ? Math.log2(zoomFactor) / Math.log2(maxZoom) : 0;
}

export function mapFractionToZoom(fraction: number, maxZoom: number): number {
  const nearStep = listZoomSteps(maxZoom).find(
    (step) => Math.abs(mapZoomToFraction(step, maxZoom) - fraction) <= SNAP_FRACTION,
  );
  return nearStep ?? clampValue(Math.round(maxZoom ** fraction * 100) / 100, 1, maxZoom);
}
