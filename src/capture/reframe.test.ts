import * as fc from 'fast-check';

import { translateCropRect } from './reframe';
import { DEVICE_PROFILES } from '../../dev/devices';
import { assertProperty } from '../../test/support/assertProperty';
import { buildPlan, outputPlanArbitrary } from '../../test/support/captureBuilders';

// A 1700×3024 crop at x = 1166 of a 4032×3024 sensor.
const OUTPUT = buildPlan(DEVICE_PROFILES['all-capabilities'], 'landscapeLeft').vertical;

it('moves the crop against the drag', () => {
  expect(translateCropRect(OUTPUT, { x: 0.5, y: 0 })).toEqual({
    x: 316,
    y: 0,
    width: 1700,
    height: 3024,
  });
});

it('moves the crop with the drag on a mirrored preview', () => {
  expect(translateCropRect({ ...OUTPUT, isPreviewMirrored: true }, { x: 0.5, y: 0 }).x).toBe(2016);
});

it('snaps to the center from nearby', () => {
  expect(translateCropRect(OUTPUT, { x: 0.03, y: 0 }).x).toBe(1166);
});

describe('after any drag', () => {
  const distanceArbitrary = fc.integer({ min: -300, max: 300 }).map((percent) => percent / 100);
  const translationArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });

  it('keeps the crop inside the image', () => {
    assertProperty(outputPlanArbitrary, translationArbitrary, (output, translation) => {
      const { x, y, width, height } = translateCropRect(output, translation);

      expect(
        Math.min(x, y, output.sourceSize.width - x - width, output.sourceSize.height - y - height),
      ).toBeGreaterThanOrEqual(0);
    });
  });

  it('keeps the origin even', () => {
    assertProperty(outputPlanArbitrary, translationArbitrary, (output, translation) => {
      const { x, y } = translateCropRect(output, translation);

      expect([x % 2, y % 2]).toEqual([0, 0]);
    });
  });
});
