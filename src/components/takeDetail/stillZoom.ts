import { clampValue } from '@/capture/clamp';
import type { ViewSize } from '@/components/ui/ViewSize';
import type { PixelSize } from '@modules/capture-engine/contract';

const MAX_SCALE = 5;

interface Point {
  x: number;
  y: number;
}

/** A scale around the center of the page, then a translation in points. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, stillLength: number, pageLength: number): number {
  'worklet';
  const maxOffset = (stillLength - pageLength) / 2;
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0;
}

/** Keeps the edges of the still outside the page, and centers it on an axis that it does not fill. */
export function clampZoom({ scale, x, y }: Zoom, stillSize: PixelSize, pageSize: ViewSize): Zoom {
  'worklet';
  const fitScale = Math.min(pageSize.width / stillSize.width, pageSize.height / stillSize.height);
  return {
    scale,
    x: clampOffset(x, stillSize.width * fitScale * scale, pageSize.width),
    y: clampOffset(y, stillSize.height * fitScale * scale, pageSize.height),
  };
}

/** Multiplies the scale by `factor`. What is at `focalPoint` of the page stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, pageSize: ViewSize): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - pageSize.width / 2;
  const focalY = focalPoint.y - pageSize.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * appliedFactor,
    y: focalY + (zoom.y - focalY) * appliedFactor,
  };
}
