import { decodeAppleLog } from './appleLog';
import reference from './appleLog.fixture.json';
import { BT2020_GAMUT, convertToRec709Primaries } from './gamut';

// Four digits mean a difference below 5e-5.
const DIGIT_COUNT = 4;

it.each(reference.curve)('decodes $encoded to $linear', ({ encoded, linear }) => {
  expect(decodeAppleLog(encoded)).toBeCloseTo(linear, DIGIT_COUNT);
});

it.each(reference.colors)('converts $encoded to linear Rec.709', ({ encoded, linearRec709 }) => {
  const color = convertToRec709Primaries(encoded.map(decodeAppleLog), BT2020_GAMUT);

  expect(color).toEqual(linearRec709.map((value) => expect.closeTo(value, DIGIT_COUNT)));
});
