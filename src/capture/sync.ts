/** Durations are measured in whole milliseconds, so the frame duration rounds up. */
export function isWithinOneFrame(differenceMs: number, fps: number): boolean {
  return differenceMs <= Math.ceil(1000 / fps);
}
