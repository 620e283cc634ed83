import * as fc from 'fast-check';

import { mapCropRectToPreview, mapPreviewPointToSensor } from './coordinates';
import { assertProperty } from '../../test/support/assertProperty';
import { outputPlanArbitrary } from '../../test/support/captureBuilders';

function buildOutput(previewRotationDeg, isPreviewMirrored) {
  return {
    sourceSize: { width: 800, height: 400 },
    cropRect: { x: 100, y: 100, width: 300, height: 200 },
    previewRotationDeg,
    isPreviewMirrored,
  };
}

it.each([
  [0, false, { x: 0.125, y: 0.25 }],
  [90, false, { x: 0.125, y: 0.75 }],
  [180, false, { x: 0.5, y: 0.75 }],
  [270, false, { x: 0.5, y: 0.25 }],
  [0, true, { x: 0.5, y: 0.25 }],
  [90, true, { x: 0.125, y: 0.25 }],
  [270, true, { x: 0.5, y: 0.75 }],
])(
  'maps the top-left preview corner at %i° with mirroring %s to %j',
  (rotationDeg, isMirrored, expected) => {
    expect(mapPreviewPointToSensor({ x: 0, y: 0 }, buildOutput(rotationDeg, isMirrored))).toEqual(
      expected,
    );
  },
);

it('maps any preview point inside its crop at every rotation', () => {
  const unitArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  assertProperty(outputPlanArbitrary, unitArbitrary, unitArbitrary, (output, x, y) => {
    const { cropRect, sourceSize } = output;

    const point = mapPreviewPointToSensor({ x, y }, output);

    const offsetXPx = Math.round(point.x * sourceSize.width) - cropRect.x;
    const offsetYPx = Math.round(point.y * sourceSize.height) - cropRect.y;
    expect(Math.min(offsetXPx, offsetYPx)).toBeGreaterThanOrEqual(0);
    expect(offsetXPx).toBeLessThanOrEqual(cropRect.width);
    expect(offsetYPx).toBeLessThanOrEqual(cropRect.height);
  });
});

it.each([
  [0, false, { x: 100, y: 100, width: 300, height: 200 }],
  [0, true, { x: 400, y: 100, width: 300, height: 200 }],
  [90, false, { x: 100, y: 100, width: 200, height: 300 }],
  [270, false, { x: 100, y: 400, width: 200, height: 300 }],
])('draws the crop at %i° with mirroring %s as %j', (rotationDeg, isMirrored, expected) => {
  expect(mapCropRectToPreview(buildOutput(rotationDeg, isMirrored))).toEqual(expected);
});
