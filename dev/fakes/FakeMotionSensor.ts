import type { InterfaceOrientation } from '@/services/Display';
import type { Gravity, MotionSensor } from '@/services/MotionSensor';

const SAMPLE_INTERVAL_MS = 100;

const GRAVITY_BY_ORIENTATION: Record<InterfaceOrientation, Gravity> = {
  portrait: { x: 0, y: -1, z: 0 },
  landscapeLeft: { x: -1, y: 0, z: 0 },
  landscapeRight: { x: 1, y: 0, z: 0 },
};

/** Repeats its reading like an accelerometer, and also reports each change at once. */
export class FakeMotionSensor implements MotionSensor {
  private gravity = GRAVITY_BY_ORIENTATION.portrait;
  private readonly listeners = new Set<(gravity: Gravity) => void>();

  addGravityListener(listener: (gravity: Gravity) => void) {
    const timer = setInterval(() => listener(this.gravity), SAMPLE_INTERVAL_MS);
    this.listeners.add(listener);
    return {
      remove: () => {
        clearInterval(timer);
        this.listeners.delete(listener);
      },
    };
  }

  setGravity(gravity: Gravity): void {
    this.gravity = gravity;
    this.listeners.forEach((listener) => listener(gravity));
  }

  setOrientation(orientation: InterfaceOrientation): void {
    this.setGravity(GRAVITY_BY_ORIENTATION[orientation]);
  }
}
