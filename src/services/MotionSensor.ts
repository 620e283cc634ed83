import type { Subscription } from './Subscription';

/**
 * The direction of gravity in units of g. `x` points to the phone's right edge, `y` to its top edge
 * and `z` out of the screen, so an upright phone reads (0, −1, 0).
 */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface MotionSensor {
  addGravityListener(listener: (gravity: Gravity) => void): Subscription;
}
