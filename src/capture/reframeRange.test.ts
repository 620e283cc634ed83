import { translateCropRect } from './reframe';
import { getReframeRange } from './reframeRange';
import { buildCaps, buildPlan, buildSourceFormat } from '../../test/support/captureBuilders';

function buildOutputs(width, height, deviceOrientation) {
  return buildPlan(buildCaps([buildSourceFormat(width, height)]), deviceOrientation);
}

it.each([
  ['portrait', 'vertical', 'x'],
  ['portrait', 'horizontal', 'y'],
  ['landscapeLeft', 'vertical', 'x'],
  ['landscapeLeft', 'horizontal', 'y'],
])('in %s moves the %s crop along %s', (deviceOrientation, outputKind, expectedAxis) => {
  const output = buildOutputs(4032, 3024, deviceOrientation)[outputKind];

  expect(getReframeRange(output)).toMatchObject({ axis: expectedAxis, fraction: 0.5 });
});

it('reports the left edge of the sensor after a full drag to the right', () => {
  const { vertical } = buildOutputs(4032, 3024, 'portrait');
  const cropRect = translateCropRect(vertical, { x: 1, y: 0 });

  expect(getReframeRange({ ...vertical, cropRect }).fraction).toBe(0);
});

it('has no range for a crop that fills the sensor', () => {
  expect(getReframeRange(buildOutputs(3840, 2160, 'landscapeLeft').horizontal)).toBeNull();
});
