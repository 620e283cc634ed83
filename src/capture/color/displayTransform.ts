import type { LogProfile } from '@modules/capture-engine/contract';

import { decodeAppleLog } from './appleLog';
import {
  BT2020_GAMUT,
  convertToRec709Primaries,
  type Gamut,
  REC709_GAMUT,
  type Rgb,
} from './gamut';
import { decodeToneCurve } from './toneCurve';

const LOG_ENCODINGS: Record<LogProfile, { decode: (value: number) => number; gamut: Gamut }> = {
  appleLog: { decode: decodeAppleLog, gamut: BT2020_GAMUT },
  toneCurve: { decode: decodeToneCurve, gamut: REC709_GAMUT },
};

/** Linear values up to this one, which include middle gray, keep their exposure. */
const HIGHLIGHT_KNEE = 0.3;
/** Colors up to this saturation, which include skin tones, are not compressed. */
const SATURATION_KNEE = 0.7;

/** Maps `knee`–`limit` onto `knee`–1 with a continuous slope. A `limit` of 1 changes nothing. */
function compressAboveKnee(value: number, knee: number, limit: number): number {
  if (value <= knee) return value;
  if (value >= limit) return 1;
  const excess = (value - knee) / (1 - knee);
  const maxExcess = (limit - knee) / (1 - knee);
  return knee + ((1 - knee) * excess * (1 + excess / (maxExcess * maxExcess))) / (1 + excess);
}

/** The transfer function of ITU-R BT.709. */
function encodeRec709(linearValue: number): number {
  return linearValue < 0.018 ? 4.5 * linearValue : 1.099 * linearValue ** 0.45 - 0.099;
}

/** The two steps are separate so that a table decodes each axis value only once. */
interface DisplayTransform {
  /** Maps one log value in 0–1 to linear light. Values below black become 0. */
  decodeChannel(encodedValue: number): number;
  /** Maps three decoded channels to encoded Rec.709 values in 0–1. */
  renderColor(linearColor: Rgb): Rgb;
}

export function createDisplayTransform(logProfile: LogProfile): DisplayTransform {
  const { decode, gamut } = LOG_ENCODINGS[logProfile];
  const peakValue = decode(1);

  function renderChannel(value: number, highestValue: number): number {
    if (highestValue <= 0) return 0;
    const saturation = compressAboveKnee(
      1 - value / highestValue,
      SATURATION_KNEE,
      gamut.saturationLimit,
    );
    const inGamutValue = highestValue * (1 - saturation);
    return encodeRec709(compressAboveKnee(inGamutValue, HIGHLIGHT_KNEE, peakValue));
  }

  return {
    decodeChannel: (encodedValue) => Math.max(0, decode(encodedValue)),
    renderColor(linearColor) {
      const color = convertToRec709Primaries(linearColor, gamut);
      const highestValue = Math.max(color[0], color[1], color[2]);
      return [
        renderChannel(color[0], highestValue),
        renderChannel(color[1], highestValue),
        renderChannel(color[2], highestValue),
      ];
    },
  };
}
