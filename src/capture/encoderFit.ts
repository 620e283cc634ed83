import type { EncoderLimits, PixelSize } from '@modules/capture-engine/contract';

import { getPixelCount } from './geometry';
import { createOutputPair, type OutputPair } from './outputPair';

/** How a format's outputs are reduced so that an encoder accepts them. */
export interface EncoderFit {
  /** At most 1: outputs are never upscaled. */
  scale: number;
  alignmentPx: number;
}

const REFERENCE_FPS = 30;
const BLOCK_SIZE_PX = 16;
/** Resolves the scale to less than a pixel on a 16K sensor. */
const BISECTION_STEP_COUNT = 16;

export function applyEncoderFit(
  sizes: OutputPair<PixelSize>,
  { scale, alignmentPx }: EncoderFit,
): OutputPair<PixelSize> {
  const scaleLength = (lengthPx: number) =>
    Math.floor(Math.round(lengthPx * scale) / alignmentPx) * alignmentPx;
  return createOutputPair((outputKind) => ({
    width: scaleLength(sizes[outputKind].width),
    height: scaleLength(sizes[outputKind].height),
  }));
}

function acceptsSize(encoder: EncoderLimits, { width, height }: PixelSize): boolean {
  const blockCount = Math.ceil(width / BLOCK_SIZE_PX) * Math.ceil(height / BLOCK_SIZE_PX);
  return (
    Math.max(width, height) <= encoder.maxLongSidePx &&
    Math.min(width, height) <= encoder.maxShortSidePx &&
    blockCount <= encoder.maxBlockCount &&
    width % encoder.alignmentPx === 0 &&
    height % encoder.alignmentPx === 0
  );
}

export function canEncode(
  encoder: EncoderLimits,
  { vertical, horizontal }: OutputPair<PixelSize>,
  fps: number,
): boolean {
  const pixelRate = (getPixelCount(vertical) + getPixelCount(horizontal)) * fps;
  return (
    acceptsSize(encoder, vertical) &&
    acceptsSize(encoder, horizontal) &&
    pixelRate <= encoder.maxPixelRate
  );
}

function findLargestFit(encoder: EncoderLimits, sizePairs: OutputPair<PixelSize>[]): EncoderFit {
  const { alignmentPx } = encoder;
  const acceptsScale = (scale: number) =>
    sizePairs.every((sizes) =>
      canEncode(encoder, applyEncoderFit(sizes, { scale, alignmentPx }), REFERENCE_FPS),
    );
  if (acceptsScale(1)) return { scale: 1, alignmentPx };

  let acceptedScale = 0;
  let rejectedScale = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const scale = (acceptedScale + rejectedScale) / 2;
    if (acceptsScale(scale)) acceptedScale = scale;
    else rejectedScale = scale;
  }
  return { scale: acceptedScale, alignmentPx };
}

/** Returns the fit of the encoder that keeps the most pixels of every pair at 30 fps. */
export function findEncoderFit(
  encoders: EncoderLimits[],
  sizePairs: OutputPair<PixelSize>[],
): EncoderFit | undefined {
  return encoders
    .map((encoder) => findLargestFit(encoder, sizePairs))
    .sort((left, right) => right.scale - left.scale || left.alignmentPx - right.alignmentPx)[0];
}
