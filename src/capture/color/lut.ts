import type { ColorLut, LogProfile } from '@modules/capture-engine/contract';

import { createDisplayTransform } from './displayTransform';

const LUT_SIZE = 33;

const lutCache: Partial<Record<LogProfile, ColorLut>> = {};

function buildRec709Lut(logProfile: LogProfile): ColorLut {
  const { decodeChannel, renderColor } = createDisplayTransform(logProfile);
  const axisValues = Array.from({ length: LUT_SIZE }, (_, index) =>
    decodeChannel(index / (LUT_SIZE - 1)),
  );

  const lut = new Uint8Array(LUT_SIZE ** 3 * 3);
  let byteOffset = 0;
  for (const blue of axisValues) {
    for (const green of axisValues) {
      for (const red of axisValues) {
        for (const value of renderColor([red, green, blue])) {
          lut[byteOffset++] = Math.round(value * 255);
        }
      }
    }
  }
  return lut;
}

/** Every caller shares the returned table and must not modify it. */
export function getRec709Lut(logProfile: LogProfile): ColorLut {
  return (lutCache[logProfile] ??= buildRec709Lut(logProfile));
}
