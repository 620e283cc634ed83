import * as fc from 'fast-check';

import { listZoomSteps, mapFractionToZoom, mapZoomToFraction } from './zoomScale';
import { assertProperty } from '../../test/support/assertProperty';

it.each([
  [8, [1, 2, 4, 8]],
  [5, [1, 2, 4]],
  [1, [1]],
])('lists the steps up to a maximum of %d×', (maxZoom, expectedSteps) => {
  expect(listZoomSteps(maxZoom)).toEqual(expectedSteps);
});

it.each([
  [1, 0],
  [2, 0.5],
  [4, 1],
])('puts %d× at %d of a 4× track', (zoomFactor, expectedFraction) => {
  expect(mapZoomToFraction(zoomFactor, 4)).toBe(expectedFraction);
});

it('puts 1× at the start of the track of a camera without zoom', () => {
  expect(mapZoomToFraction(1, 1)).toBe(0);
});

it('snaps a position near a step to the step', () => {
  expect(mapFractionToZoom(0.35, 8)).toBe(2);
});

it('zooms continuously between steps', () => {
  expect(mapFractionToZoom(0.5, 8)).toBe(2.83);
});

it('stays between 1× and the maximum for any position', () => {
  assertProperty(
    fc.double({ min: -1, max: 2, noNaN: true }),
    fc.double({ min: 1, max: 8, noNaN: true }),
    (fraction, maxZoom) => {
      expect(mapFractionToZoom(fraction, maxZoom)).toBeGreaterThanOrEqual(1);
      expect(mapFractionToZoom(fraction, maxZoom)).toBeLessThanOrEqual(maxZoom);
    },
  );
});
