import { verifyTake } from './verification';
import {
  buildConvertedVideo,
  buildRecord,
  buildVideo,
  buildVideoPair,
} from '../../test/support/recordBuilders';

describe('sync', () => {
  it.each([
    { fps: 30, differenceMs: 0, isInSync: true },
    { fps: 30, differenceMs: 34, isInSync: true },
    { fps: 30, differenceMs: 35, isInSync: false },
    { fps: 25, differenceMs: 40, isInSync: true },
    { fps: 25, differenceMs: 41, isInSync: false },
    { fps: 60, differenceMs: 33, isInSync: false },
  ])('is $isInSync for $differenceMs ms at $fps fps', ({ fps, differenceMs, isInSync }) => {
    const files = [
      buildVideo('vertical', { durationMs: 10_000 }),
      buildVideo('horizontal', { durationMs: 10_000 + differenceMs }),
    ];
    expect(verifyTake(buildRecord(files, { fps })).sync).toEqual({ isInSync, differenceMs });
  });

  it('is unknown when a converted video has replaced an original', () => {
    const record = buildRecord([buildVideo('vertical'), buildConvertedVideo('horizontal')]);
    expect(verifyTake(record).sync).toBeNull();
  });

  it('is unknown without a frame rate', () => {
    expect(verifyTake(buildRecord(buildVideoPair(), { fps: null })).sync).toBeNull();
  });
});

describe('droppedFrameCount', () => {
  it.each([
    { vertical: 0, horizontal: 0, expected: 0 },
    { vertical: 2, horizontal: 5, expected: 5 },
    { vertical: 0, horizontal: null, expected: null },
    { vertical: 3, horizontal: null, expected: 3 },
  ])(
    'is $expected for the counts $vertical and $horizontal',
    ({ vertical, horizontal, expected }) => {
      const record = buildRecord([
        buildVideo('vertical', { droppedFrameCount: vertical }),
        buildVideo('horizontal', { droppedFrameCount: horizontal }),
      ]);
      expect(verifyTake(record).droppedFrameCount).toBe(expected);
    },
  );

  it('ignores a converted video', () => {
    const record = buildRecord([...buildVideoPair(), buildConvertedVideo('vertical')]);
    expect(verifyTake(record).droppedFrameCount).toBe(0);
  });

  it('is unknown without a video', () => {
    expect(verifyTake(buildRecord([])).droppedFrameCount).toBeNull();
  });
});
