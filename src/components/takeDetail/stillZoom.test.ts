import { clampZoom, NO_ZOOM, scaleZoom } from './stillZoom';

const PAGE_SIZE = { width: 400, height: 600 };

describe('scaleZoom', () => {
  it('keeps a focal point in the top left corner there', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 0 }, PAGE_SIZE)).toEqual({ scale: 2, x: 200, y: 300 });
  });

  it.each([
    [0.5, 1],
    [10, 5],
  ])('limits the factor %f to a scale of %i', (factor, scale) => {
    expect(scaleZoom(NO_ZOOM, factor, { x: 200, y: 300 }, PAGE_SIZE)).toEqual({
      scale,
      x: 0,
      y: 0,
    });
  });
});

describe('clampZoom', () => {
  it.each([
    { scale: 1, x: 0, y: 0 },
    { scale: 2, x: 200, y: 0 },
    { scale: 4, x: 600, y: -150 },
  ])('stops a 16:9 still at ($x, $y) at a scale of $scale', (expected) => {
    const zoom = { scale: expected.scale, x: 1000, y: -1000 };
    expect(clampZoom(zoom, { width: 1600, height: 900 }, PAGE_SIZE)).toEqual(expected);
  });
});
