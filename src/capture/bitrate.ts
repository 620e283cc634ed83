import type { CapturePlan, Codec, PixelSize } from '@modules/capture-engine/contract';

import type { CaptureFormat } from './captureFormat';
import { getPixelCount } from './geometry';

export interface Bitrates {
  verticalBitrateBps: number;
  horizontalBitrateBps: number;
  audioBitrateBps: number;
}

/** At 3840×2160 and 30 fps, these give 30 Mbit/s for HEVC and 50 Mbit/s for H.264. */
const BITS_PER_PIXEL: Record<Codec, number> = { hevc: 0.12, h264: 0.2 };
const AUDIO_BITRATE_BPS = 128_000;

export function computeBitrateBps(size: PixelSize, fps: number, codec: Codec): number {
  return Math.round(getPixelCount(size) * fps * BITS_PER_PIXEL[codec]);
}

export function computePlanBitrates(
  plan: CapturePlan,
  format: CaptureFormat,
  codec: Codec,
): Bitrates {
  const maxBitrateBps =
    format.encodings.find((encoding) => encoding.codec === codec)?.maxBitrateBps ?? Infinity;
  const computeLimitedBitrate = (size: PixelSize) =>
    Math.min(computeBitrateBps(size, plan.fps, codec), maxBitrateBps);
  return {
    verticalBitrateBps: computeLimitedBitrate(plan.vertical.outputSize),
    horizontalBitrateBps: computeLimitedBitrate(plan.horizontal.outputSize),
    audioBitrateBps: AUDIO_BITRATE_BPS,
  };
}
