// Constants of the Apple Log transfer function, under their published names.
const R0 = -0.05641088;
const RT = 0.01;
const C = 47.28711236;
const BETA = 0.00964052;
const GAMMA = 0.08550479;
const DELTA = 0.69336945;

const LOG_SEGMENT_START = C * (RT - R0) ** 2;

/** Maps a full-range `encodedValue` in 0–1 to scene-linear light, where 0.18 is middle gray. */
export function decodeAppleLog(encodedValue: number): number {
  return encodedValue >= LOG_SEGMENT_START
    ? 2 ** ((encodedValue - DELTA) / GAMMA) - BETA
    : Math.sqrt(encodedValue / C) + R0;
}
