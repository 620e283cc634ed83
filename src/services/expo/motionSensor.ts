import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Gravity, MotionSensor } from '../MotionSensor';

/** Android 12 and later may deliver as few as five samples a second. */
const UPDATE_INTERVAL_MS = 66;
/** Time constant of the low-pass filter that separates gravity from hand shake. */
const FILTER_TIME_CONSTANT_SECONDS = 0.1;
/** Both platforms report g on the same axes, but Android reports the force that opposes gravity. */
const GRAVITY_SIGN = Platform.OS === 'android' ? -1 : 1;

/** Uses the accelerometer because it needs no permission and no gyroscope. */
export function createMotionSensor(): MotionSensor {
  return {
    addGravityListener(listener) {
      let gravity: Gravity = { x: 0, y: 0, z: 0 };
      // The infinite interval gives the first sample a weight of 1.
      let previousTimeSeconds = -Infinity;

      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      return Accelerometer.addListener(({ x, y, z, timestamp: timeSeconds }) => {
        // iOS delivers samples on a concurrent queue, so one may arrive late.
        if (timeSeconds < previousTimeSeconds) return;
        const weight =
          1 - Math.exp((previousTimeSeconds - timeSeconds) / FILTER_TIME_CONSTANT_SECONDS);
        previousTimeSeconds = timeSeconds;
        gravity = {
          x: gravity.x + weight * (GRAVITY_SIGN * x - gravity.x),
          y: gravity.y + weight * (GRAVITY_SIGN * y - gravity.y),
          z: gravity.z + weight * (GRAVITY_SIGN * z - gravity.z),
        };
        listener(gravity);
      });
    },
  };
}
