import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createMotionSensor } from './motionSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const PORTRAIT_SAMPLE = { x: 0, y: Platform.select({ ios: -1, android: 1 }), z: 0 };
const LANDSCAPE_LEFT_SAMPLE = { x: Platform.select({ ios: -1, android: 1 }), y: 0, z: 0 };

function measureGravity(samples) {
  const listener = jest.fn();
  createMotionSensor().addGravityListener(listener);
  const [emitSample] = Accelerometer.addListener.mock.lastCall;
  samples.forEach(emitSample);
  return listener.mock.lastCall[0];
}

it('reports (0, −1, 0) in portrait from the first sample', () => {
  expect(measureGravity([{ ...PORTRAIT_SAMPLE, timestamp: 5 }])).toEqual({ x: 0, y: -1, z: 0 });
});

it('follows a rotation within a second', () => {
  const gravity = measureGravity([
    { ...PORTRAIT_SAMPLE, timestamp: 5 },
    { ...LANDSCAPE_LEFT_SAMPLE, timestamp: 6 },
  ]);

  expect(gravity.x).toBeCloseTo(-1);
});

it('attenuates a single outlier', () => {
  const gravity = measureGravity([
    { ...PORTRAIT_SAMPLE, timestamp: 5 },
    { ...LANDSCAPE_LEFT_SAMPLE, timestamp: 5.066 },
  ]);

  expect(Math.abs(gravity.x)).toBeLessThan(0.5);
});

it('ignores a sample that arrives out of order', () => {
  const gravity = measureGravity([
    { ...PORTRAIT_SAMPLE, timestamp: 5 },
    { ...LANDSCAPE_LEFT_SAMPLE, timestamp: 4 },
  ]);

  expect(gravity).toEqual({ x: 0, y: -1, z: 0 });
});
