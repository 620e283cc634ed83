// Android has no standard log profile, so the app gives the camera a curve of its own.
// Stored takes are decoded with these values: a different curve needs a new `LogProfile`.

/** Samsung cameras dim the highlights when a curve has more points, or unevenly spaced ones. */
export const TONE_CURVE_POINT_COUNT = 32;

const SEGMENT_COUNT = TONE_CURVE_POINT_COUNT - 1;
/** Encodes 18% gray as 0.59. A higher value leaves too few 8-bit codes for the highlights. */
const LOG_STRENGTH = 50;

function getPointOutput(pointIndex: number): number {
  return Math.log1p((LOG_STRENGTH * pointIndex) / SEGMENT_COUNT) / Math.log1p(LOG_STRENGTH);
}

/** Interleaved linear inputs and encoded outputs, each from 0 to 1. */
export const TONE_CURVE_POINTS: number[] = Array.from(
  { length: TONE_CURVE_POINT_COUNT },
  (_, pointIndex) => [pointIndex / SEGMENT_COUNT, getPointOutput(pointIndex)],
).flat();

/** Inverts the straight segments that the camera draws between the points, not the logarithm. */
export function decodeToneCurve(encodedValue: number): number {
  let segmentIndex = 0;
  while (getPointOutput(segmentIndex + 1) < encodedValue) segmentIndex += 1;

  const startOutput = getPointOutput(segmentIndex);
  const endOutput = getPointOutput(segmentIndex + 1);
  return (segmentIndex + (encodedValue - startOutput) / (endOutput - startOutput)) / SEGMENT_COUNT;
}
