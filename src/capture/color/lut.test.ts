import { createDisplayTransform } from './displayTransform';
import { getRec709Lut } from './lut';

const createRange = (length) => Array.from({ length }, (_, index) => index);
const computeMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

function listGridPoints(size) {
  const indices = createRange(size);
  return indices.flatMap((red) =>
    indices.flatMap((green) => indices.map((blue) => [red, green, blue])),
  );
}

function readEntry(lut, [redIndex, greenIndex, blueIndex]) {
  const byteOffset = ((blueIndex * 33 + greenIndex) * 33 + redIndex) * 3;
  return [lut[byteOffset], lut[byteOffset + 1], lut[byteOffset + 2]];
}

const readGrayAxis = (lut) => createRange(33).map((index) => readEntry(lut, [index, index, index]));

const CELL_CORNERS = listGridPoints(2);

/** Interpolates trilinearly, as the GPU does. Each input is below 1, and the result is in 0–1. */
function sampleLut(lut, encodedColor) {
  const position = encodedColor.map((value) => value * 32);
  const color = [0, 0, 0];
  for (const corner of CELL_CORNERS) {
    const indices = position.map((value, axis) => Math.floor(value) + corner[axis]);
    const weight = indices.reduce(
      (product, index, axis) => product * (1 - Math.abs(index - position[axis])),
      1,
    );
    readEntry(lut, indices).forEach((byte, channel) => (color[channel] += (weight * byte) / 255));
  }
  return color;
}

/** The worst channel's error in 8-bit steps, at the center of each cell. */
function measureInterpolationErrors(logProfile) {
  const { decodeChannel, renderColor } = createDisplayTransform(logProfile);
  return listGridPoints(32).map((cell) => {
    const encodedColor = cell.map((index) => (index + 0.5) / 32);
    const exactColor = renderColor(encodedColor.map(decodeChannel));
    const sampledColor = sampleLut(getRec709Lut(logProfile), encodedColor);
    return (
      255 * Math.max(...sampledColor.map((value, channel) => Math.abs(value - exactColor[channel])))
    );
  });
}

describe.each([
  { logProfile: 'appleLog', middleGray: 0.48827, meanErrorLimit: 0.7, maxErrorLimit: 11 },
  { logProfile: 'toneCurve', middleGray: 0.5856, meanErrorLimit: 0.4, maxErrorLimit: 1 },
])('$logProfile', ({ logProfile, middleGray, meanErrorLimit, maxErrorLimit }) => {
  const lut = getRec709Lut(logProfile);

  it('has 33³ entries of three bytes', () => {
    expect(lut).toHaveLength(107_811);
  });

  it('is computed once', () => {
    expect(getRec709Lut(logProfile)).toBe(lut);
  });

  it('keeps gray neutral', () => {
    expect(readGrayAxis(lut).filter((entry) => new Set(entry).size > 1)).toEqual([]);
  });

  it('keeps gray monotonic', () => {
    const levels = readGrayAxis(lut).map(([red]) => red);

    expect(levels).toEqual([...levels].sort((first, second) => first - second));
  });

  it('reaches black and white', () => {
    expect([readEntry(lut, [0, 0, 0]), readEntry(lut, [32, 32, 32])]).toEqual([
      [0, 0, 0],
      [255, 255, 255],
    ]);
  });

  it('clips no gray below the peak', () => {
    expect(readEntry(lut, [31, 31, 31])[0]).toBeLessThan(255);
  });

  it('maps 18% gray to its Rec.709 value of 0.41', () => {
    expect(sampleLut(lut, [middleGray, middleGray, middleGray])[0]).toBeCloseTo(0.409, 2);
  });

  it('stores red on the fastest axis', () => {
    const [red, green, blue] = readEntry(lut, [16, 8, 8]);

    expect(red).toBeGreaterThan(Math.max(green, blue));
  });

  it('interpolates close to the exact transform', () => {
    const errors = measureInterpolationErrors(logProfile);

    expect(computeMean(errors)).toBeLessThan(meanErrorLimit);
    expect(Math.max(...errors)).toBeLessThan(maxErrorLimit);
  });
});

it('leaves an Apple Log skin tone uncompressed', () => {
  const color = sampleLut(getRec709Lut('appleLog'), [0.44, 0.39, 0.35]);

  // The BT.709 encoding of (0.1485, 0.0707, 0.0486), from appleLog.fixture.json.
  expect(color).toEqual([0.367, 0.235, 0.183].map((value) => expect.closeTo(value, 2)));
});

it('leaves a tone curve primary fully saturated', () => {
  expect(readEntry(getRec709Lut('toneCurve'), [32, 0, 0])).toEqual([255, 0, 0]);
});
