import * as fc from 'fast-check';

import { mapPreviewPointToSensor } from '@/capture/coordinates';

import { computeFocusLayout } from './focusLayout';
import { assertProperty } from '../../../../test/support/assertProperty';
import { outputPlanArbitrary } from '../../../../test/support/captureBuilders';

const fractionArbitrary = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
/** The smallest and the usual size of each preview. */
const boundsArbitrary = fc.constantFrom(
  { width: 126, height: 224 },
  { width: 173, height: 308 },
  { width: 154, height: 87 },
  { width: 488, height: 274 },
);

it('centers the square on the tapped point at any rotation and mirroring', () => {
  assertProperty(outputPlanArbitrary, (output) => {
    const sensorPoint = mapPreviewPointToSensor({ x: 0.25, y: 0.75 }, output);
    const { square } = computeFocusLayout(sensorPoint, output, { width: 400, height: 400 });
    expect(square).toEqual({ left: 66, top: 266, width: 68, height: 68 });
  });
});

it('keeps the square, the slider and the label inside the preview', () => {
  assertProperty(pointArbitrary, outputPlanArbitrary, boundsArbitrary, (point, output, bounds) => {
    for (const part of Object.values(computeFocusLayout(point, output, bounds))) {
      expect(Math.min(part.left, part.top)).toBeGreaterThanOrEqual(0);
      expect(part.left + part.width).toBeLessThanOrEqual(bounds.width);
      expect(part.top + part.height).toBeLessThanOrEqual(bounds.height);
    }
  });
});

it('keeps the slider beside the square', () => {
  assertProperty(pointArbitrary, outputPlanArbitrary, boundsArbitrary, (point, output, bounds) => {
    const { square, slider } = computeFocusLayout(point, output, bounds);
    const rightGap = slider.left - (square.left + square.width);
    const leftGap = square.left - (slider.left + slider.width);
    expect(Math.max(leftGap, rightGap)).toBeGreaterThan(0);
  });
});
