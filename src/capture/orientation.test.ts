import { computeRollDeg, computeRotationDeg, detectDeviceOrientation } from './orientation';

function buildGravity(counterclockwiseDeg) {
  const angleRad = (counterclockwiseDeg * Math.PI) / 180;
  return { x: -Math.sin(angleRad), y: -Math.cos(angleRad), z: 0 };
}

describe('detectDeviceOrientation', () => {
  it.each([
    [{ x: -1, y: 0, z: 0 }, 'landscapeLeft'],
    [{ x: 1, y: 0, z: 0 }, 'landscapeRight'],
    [{ x: 0, y: 1, z: 0 }, 'portraitUpsideDown'],
  ])('reads gravity %j as %s', (gravity, expected) => {
    expect(detectDeviceOrientation(gravity, 'portrait')).toBe(expected);
  });

  it.each([
    [59, 'portrait'],
    [31, 'landscapeLeft'],
  ])('keeps the previous orientation at %i° from %s', (angleDeg, previous) => {
    expect(detectDeviceOrientation(buildGravity(angleDeg), previous)).toBe(previous);
  });

  it.each([
    [61, 'portrait', 'landscapeLeft'],
    [29, 'landscapeLeft', 'portrait'],
  ])('switches at %i° from %s to %s', (angleDeg, previous, expected) => {
    expect(detectDeviceOrientation(buildGravity(angleDeg), previous)).toBe(expected);
  });

  it('keeps the previous orientation while gravity is along the z axis', () => {
    expect(detectDeviceOrientation({ x: 0, y: -0.2, z: -0.98 }, 'landscapeRight')).toBe(
      'landscapeRight',
    );
  });
});

it.each([
  [3, 'portrait', 3],
  [87, 'landscapeLeft', -3],
  [182, 'portraitUpsideDown', 2],
  [268, 'landscapeRight', -2],
])('measures %i° in %s as a roll of %i°', (angleDeg, deviceOrientation, expected) => {
  expect(computeRollDeg(buildGravity(angleDeg), deviceOrientation)).toBeCloseTo(expected);
});

it.each([
  ['wide', 90, 'portrait', 90],
  ['wide', 90, 'landscapeLeft', 0],
  ['wide', 90, 'landscapeRight', 180],
  ['wide', 90, 'portraitUpsideDown', 270],
  ['front', 270, 'portrait', 270],
  ['front', 270, 'landscapeLeft', 0],
  ['front', 270, 'landscapeRight', 180],
])(
  'rotates a %s sensor mounted at %i° in %s by %i°',
  (lens, sensorOrientationDeg, deviceOrientation, expected) => {
    expect(computeRotationDeg({ lens, sensorOrientationDeg }, deviceOrientation)).toBe(expected);
  },
);
