import type {
  OutputKind,
  PixelRect,
  PixelSize,
  RotationDeg,
} from '@modules/capture-engine/contract';

import type { Orientation } from './orientation';
import { createOutputPair, type OutputPair } from './outputPair';

/** The only rounding rule for pixel values: half up, then down to an even number. */
export function roundToEven(valuePx: number): number {
  return Math.floor(Math.round(valuePx) / 2) * 2;
}

export function getPixelCount({ width, height }: PixelSize): number {
  return width * height;
}

export function rotateSize({ width, height }: PixelSize, rotationDeg: RotationDeg): PixelSize {
  return rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest 9:16 or 16:9 size inside an upright image. */
export function computeCropSize(uprightSize: PixelSize, outputKind: OutputKind): PixelSize {
  if (outputKind === 'horizontal') {
    return rotateSize(computeCropSize(rotateSize(uprightSize, 90), 'vertical'), 90);
  }
  const { width, height } = uprightSize;
  const fullHeightWidth = roundToEven((height * 9) / 16);
  return fullHeightWidth <= width
    ? { width: fullHeightWidth, height: roundToEven(height) }
    : { width: roundToEven(width), height: roundToEven((width * 16) / 9) };
}

export function centerRect(size: PixelSize, bounds: PixelSize): PixelRect {
  return {
    x: roundToEven((bounds.width - size.width) / 2),
    y: roundToEven((bounds.height - size.height) / 2),
    width: size.width,
    height: size.height,
  };
}

/**
 * Returns the size of both files before encoder limits apply. `sensorSize` is the image of a phone
 * held sideways, and `cropPct` is the stabilization crop per dimension.
 */
export function computeOutputSizes(
  sensorSize: PixelSize,
  orientation: Orientation,
  cropPct: number,
): OutputPair<PixelSize> {
  const uprightSize = rotateSize(sensorSize, orientation === 'portrait' ? 90 : 0);
  return createOutputPair((outputKind) => {
    const { width, height } = computeCropSize(uprightSize, outputKind);
    return {
      width: roundToEven((width * (100 - cropPct)) / 100),
      height: roundToEven((height * (100 - cropPct)) / 100),
    };
  });
}
