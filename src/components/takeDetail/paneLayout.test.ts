import { computePaneLayout, getPaneSize } from './paneLayout';

describe('computePaneLayout', () => {
  it.each([
    ['vertical', { width: 180, height: 320 }],
    ['horizontal', { width: 368, height: 207 }],
  ] as const)('makes one %s pane as large as fits', (outputKind, expectedSize) => {
    const { scale } = computePaneLayout({ width: 368, height: 320 }, [outputKind]);
    expect(getPaneSize(outputKind, scale)).toEqual(expectedSize);
  });

  it.each([
    { width: 358, height: 320, direction: 'row', scale: 14 },
    { width: 852, height: 320, direction: 'row', scale: 20 },
    { width: 384, height: 852, direction: 'column', scale: 24 },
    { width: 384, height: 508, direction: 'column', scale: 20 },
  ])('puts two panes in a $direction within $width×$height', ({ width, height, ...expected }) => {
    expect(computePaneLayout({ width, height }, ['vertical', 'horizontal'])).toEqual(expected);
  });

  it('returns a scale of 0 before the stage is measured', () => {
    expect(computePaneLayout({ width: 0, height: 0 }, ['vertical', 'horizontal']).scale).toBe(0);
  });
});
