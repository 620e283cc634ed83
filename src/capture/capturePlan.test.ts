import { requiresRestart } from './capturePlan';
import { DEVICE_PROFILES } from '../../dev/devices';
import { assertProperty } from '../../test/support/assertProperty';
import { buildPlan, outputPlanArbitrary } from '../../test/support/captureBuilders';

const CAPS = DEVICE_PROFILES['all-capabilities'];
const FULL_HEIGHT_CROP = { x: 1166, y: 0, width: 1700, height: 3024 };
const FULL_WIDTH_CROP = { x: 0, y: 378, width: 4032, height: 2268 };

it.each([
  ['landscapeLeft', FULL_HEIGHT_CROP, FULL_WIDTH_CROP],
  ['portrait', FULL_WIDTH_CROP, FULL_HEIGHT_CROP],
])('crops in sensor coordinates in %s', (deviceOrientation, verticalRect, horizontalRect) => {
  expect(buildPlan(CAPS, deviceOrientation)).toMatchObject({
    vertical: { cropRect: verticalRect },
    horizontal: { cropRect: horizontalRect },
  });
});

it('scales the full crop to the stabilized size instead of cropping again', () => {
  const plan = buildPlan(CAPS, 'landscapeLeft', { stabilization: 'standard' });

  expect(plan.vertical).toMatchObject({
    cropRect: FULL_HEIGHT_CROP,
    outputSize: { width: 1530, height: 2722 },
  });
});

it('records vertical from the main camera and horizontal from the ultra-wide in dual lens', () => {
  expect(buildPlan(CAPS, 'portrait', { lastMode: 'dual' })).toMatchObject({
    vertical: { cameraId: 'wide' },
    horizontal: { cameraId: 'ultrawide' },
  });
});

it('rotates the file but not the preview in portraitUpsideDown', () => {
  expect(buildPlan(CAPS, 'portraitUpsideDown').vertical).toMatchObject({
    rotationDeg: 270,
    previewRotationDeg: 90,
  });
});

it.each([
  ['front', true],
  ['back', false],
])('sets preview mirroring of the %s camera to %s', (cameraFacing, expected) => {
  expect(buildPlan(CAPS, 'portrait', { cameraFacing }).vertical.isPreviewMirrored).toBe(expected);
});

it.each([
  ['galaxy-a51', 64],
  ['all-capabilities', 0],
])('sends a log plan for %s with %i tone curve values', (deviceName, expected) => {
  expect(
    buildPlan(DEVICE_PROFILES[deviceName], 'portrait', { logEnabled: true }).toneCurvePoints,
  ).toHaveLength(expected);
});

describe('requiresRestart', () => {
  it('is false for a rotation', () => {
    expect(requiresRestart(buildPlan(CAPS, 'portrait'), buildPlan(CAPS, 'landscapeLeft'))).toBe(
      false,
    );
  });

  it.each([
    { fps: 24 },
    { logEnabled: true },
    { stabilization: 'standard' },
    { lastMode: 'dual' },
    { lastFormatIds: { wide: 'wide-1920x1080' } },
  ])('is true after the change %j', (changes) => {
    expect(requiresRestart(buildPlan(CAPS, 'portrait'), buildPlan(CAPS, 'portrait', changes))).toBe(
      true,
    );
  });
});

describe('for any sensor', () => {
  it('crops at even coordinates', () => {
    assertProperty(outputPlanArbitrary, ({ cropRect }) => {
      expect(Object.values(cropRect).map((value) => value % 2)).toEqual([0, 0, 0, 0]);
    });
  });

  it('centers the crop to the nearest even origin', () => {
    assertProperty(outputPlanArbitrary, ({ cropRect, sourceSize }) => {
      expect(Math.abs(cropRect.x + cropRect.width / 2 - sourceSize.width / 2)).toBeLessThanOrEqual(
        1,
      );
      expect(
        Math.abs(cropRect.y + cropRect.height / 2 - sourceSize.height / 2),
      ).toBeLessThanOrEqual(1);
    });
  });

  it('keeps the crop inside the image', () => {
    assertProperty(outputPlanArbitrary, ({ cropRect, sourceSize }) => {
      expect(Math.min(cropRect.x, cropRect.y)).toBeGreaterThanOrEqual(0);
      expect(cropRect.x + cropRect.width).toBeLessThanOrEqual(sourceSize.width);
      expect(cropRect.y + cropRect.height).toBeLessThanOrEqual(sourceSize.height);
    });
  });

  it('records the rotated crop pixel for pixel when nothing limits it', () => {
    assertProperty(
      outputPlanArbitrary,
      ({ cropRect: { width, height }, rotationDeg, outputSize }) => {
        expect(outputSize).toEqual(
          [90, 270].includes(rotationDeg) ? { width: height, height: width } : { width, height },
        );
      },
    );
  });
});
