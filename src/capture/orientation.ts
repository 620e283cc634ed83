import type { InterfaceOrientation } from '@/services/Display';
import type { Gravity } from '@/services/MotionSensor';
import type { CameraCaps, RotationDeg } from '@modules/capture-engine/contract';

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

/** Ordered by counterclockwise quarter turns from upright. */
export const DEVICE_ORIENTATIONS = [
  'portrait',
  'landscapeLeft',
  'portraitUpsideDown',
  'landscapeRight',
] as const;
export type DeviceOrientation = (typeof DEVICE_ORIENTATIONS)[number];

/** 15° past the diagonal, so that a phone held near 45° does not oscillate. */
const SWITCH_THRESHOLD_DEG = 60;
/** Below this share of gravity in the screen's plane, the phone is within 30° of flat. */
const MIN_PLANAR_GRAVITY = 0.5;

function getDeviceRotationDeg(deviceOrientation: DeviceOrientation): number {
  return DEVICE_ORIENTATIONS.indexOf(deviceOrientation) * 90;
}

/**
 * Returns how far the phone is turned counterclockwise from `deviceOrientation`, from −180 to 180,
 * or null while it lies flat.
 */
export function computeRollDeg(
  gravity: Gravity,
  deviceOrientation: DeviceOrientation,
): number | null {
  if (Math.hypot(gravity.x, gravity.y) < MIN_PLANAR_GRAVITY) return null;
  const angleDeg = (Math.atan2(-gravity.x, -gravity.y) * 180) / Math.PI;
  return ((angleDeg - getDeviceRotationDeg(deviceOrientation) + 540) % 360) - 180;
}

export function detectDeviceOrientation(
  gravity: Gravity,
  previous: DeviceOrientation,
): DeviceOrientation {
  const detected = DEVICE_ORIENTATIONS.find((candidate) => {
    const rollDeg = computeRollDeg(gravity, candidate);
    return rollDeg !== null && Math.abs(rollDeg) < 90 - SWITCH_THRESHOLD_DEG;
  });
  return detected ?? previous;
}

export function getOrientation(deviceOrientation: DeviceOrientation): Orientation {
  return getDeviceRotationDeg(deviceOrientation) % 180 === 0 ? 'portrait' : 'landscape';
}

/** Most phones cannot show an upside-down interface, so it stays upright. */
export function getInterfaceOrientation(
  deviceOrientation: DeviceOrientation,
): InterfaceOrientation {
  return deviceOrientation === 'portraitUpsideDown' ? 'portrait' : deviceOrientation;
}

/** Returns the clockwise rotation that makes the camera's unmirrored buffer upright. */
export function computeRotationDeg(
  { lens, sensorOrientationDeg }: Pick<CameraCaps, 'lens' | 'sensorOrientationDeg'>,
  deviceOrientation: DeviceOrientation,
): RotationDeg {
  const direction = lens === 'front' ? 1 : -1;
  const rotationDeg = sensorOrientationDeg + direction * getDeviceRotationDeg(deviceOrientation);
  return ((rotationDeg + 360) % 360) as RotationDeg;
}
