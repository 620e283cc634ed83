import { computeMeasurement, listFailedChecks } from './measurement';

const VERTICAL_SIZE = { width: 1080, height: 1920 };
const HORIZONTAL_SIZE = { width: 1080, height: 608 };
const PLAN = {
  fps: 30,
  vertical: { outputSize: VERTICAL_SIZE },
  horizontal: { outputSize: HORIZONTAL_SIZE },
};

/** Measures a faultless 3 s clip. The arguments change its horizontal output. */
function measureClip({
  durationMs = 3000,
  frameCount = 90,
  droppedFrameCount = 0,
  videoSize = HORIZONTAL_SIZE,
  stillSize = HORIZONTAL_SIZE,
}) {
  return computeMeasurement({
    result: {
      stopReason: 'user',
      vertical: { frameCount: 90, droppedFrameCount: 0 },
      horizontal: { frameCount, droppedFrameCount },
    },
    videoProbes: {
      vertical: { ...VERTICAL_SIZE, durationMs: 3000 },
      horizontal: videoSize && { ...videoSize, durationMs },
    },
    stillSizes: { vertical: VERTICAL_SIZE, horizontal: stillSize },
  });
}

describe('computeMeasurement', () => {
  it('reports the frame rate of the slower file', () => {
    expect(measureClip({ frameCount: 72 }).fps).toBe(24);
  });

  it('reports the higher count of dropped frames', () => {
    expect(measureClip({ droppedFrameCount: 4 }).droppedFrameCount).toBe(4);
  });

  it.each([2900, 3100])('reports the absolute difference to a file of %d ms', (durationMs) => {
    expect(measureClip({ durationMs }).durationDifferenceMs).toBe(100);
  });

  it('reports no frame rate or difference when a file is unreadable', () => {
    expect(measureClip({ videoSize: null })).toMatchObject({
      fps: null,
      durationDifferenceMs: null,
    });
  });
});

describe('listFailedChecks', () => {
  it.each([
    ['a faultless clip', {}, []],
    ['a difference of one frame', { durationMs: 3034, frameCount: 91 }, []],
    ['a difference above one frame', { durationMs: 3035, frameCount: 91 }, ['sync']],
    ['29.3 fps', { frameCount: 88 }, []],
    ['29.0 fps', { frameCount: 87 }, ['frameRate']],
    ['one dropped frame', { frameCount: 89, droppedFrameCount: 1 }, ['droppedFrames']],
    ['a rotated video', { videoSize: { width: 608, height: 1080 } }, ['horizontal']],
    ['an unreadable video', { videoSize: null }, ['horizontal', 'sync', 'frameRate']],
    ['a scaled still', { stillSize: { width: 540, height: 304 } }, ['still']],
    ['a missing still', { stillSize: null }, ['still']],
  ])('evaluates %s', (_, changes, expected) => {
    expect(listFailedChecks(measureClip(changes), PLAN)).toEqual(expected);
  });
});
