import { decodeToneCurve, TONE_CURVE_POINTS } from './toneCurve';

const inputs = TONE_CURVE_POINTS.filter((_, index) => index % 2 === 0);
const outputs = TONE_CURVE_POINTS.filter((_, index) => index % 2 === 1);

const getSteps = (values) => values.slice(1).map((value, index) => value - values[index]);
const getMidpoints = (values) => values.slice(1).map((value, index) => (value + values[index]) / 2);

it('has 32 evenly spaced inputs', () => {
  expect(getSteps(inputs)).toEqual(Array(31).fill(expect.closeTo(1 / 31, 9)));
});

it('runs from black to white', () => {
  expect([TONE_CURVE_POINTS.slice(0, 2), TONE_CURVE_POINTS.slice(-2)]).toEqual([
    [0, 0],
    [1, 1],
  ]);
});

it('rises at every point', () => {
  expect(Math.min(...getSteps(outputs))).toBeGreaterThan(0);
});

it('decodes along the straight segments between the points', () => {
  const decodedValues = getMidpoints(outputs).map(decodeToneCurve);

  expect(decodedValues).toEqual(getMidpoints(inputs).map((input) => expect.closeTo(input, 9)));
});
