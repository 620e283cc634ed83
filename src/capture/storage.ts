import type { Bitrates } from './bitrate';

/** A recording is refused strictly below this much free space. */
export const START_THRESHOLD_BYTES = 500_000_000;
/** The engine stops a recording strictly below this much free space. */
export const STOP_THRESHOLD_BYTES = 200_000_000;

/** Returns the recording time until free space reaches the stop threshold. */
export function estimateSecondsLeft(freeBytes: number, bitrates: Bitrates): number {
  const { verticalBitrateBps, horizontalBitrateBps, audioBitrateBps } = bitrates;
  const bytesPerSecond = (verticalBitrateBps + horizontalBitrateBps + 2 * audioBitrateBps) / 8;
  return Math.max(0, freeBytes - STOP_THRESHOLD_BYTES) / bytesPerSecond;
}

export function hasSpaceForRecording(freeBytes: number): boolean {
  return freeBytes >= START_THRESHOLD_BYTES;
}

/** A copy or conversion must leave the stop threshold free, so that records can still be written. */
export function hasSpaceForFile(freeBytes: number, sizeBytes: number): boolean {
  return freeBytes - sizeBytes >= STOP_THRESHOLD_BYTES;
}
