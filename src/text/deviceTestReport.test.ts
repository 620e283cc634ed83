import { describeVerdict, formatReport } from './deviceTestReport';
import { createTestReport } from '../../test/support/deviceTestHarness';

const device = 'single-lens';
const SMALLEST_FORMAT = { lastFormatIds: { wide: 'wide-1280x720' } };

describe('describeVerdict', () => {
  it.each([
    [{}, 'current', 'Both videos are the listed size, in sync, with no dropped frames.'],
    [{}, 'all', 'All 4 formats recorded in sync, with no dropped frames.'],
    [
      { fault: 'dropped-frames', settings: SMALLEST_FORMAT },
      'all',
      'Your current format is fine, but 1 other had problems.',
    ],
    [
      { fault: 'drift' },
      'current',
      'At 4032×3024, the two videos drifted apart. No smaller format passed. Let the phone cool, close other apps and test again.',
    ],
    [
      { fault: 'drift', settings: SMALLEST_FORMAT },
      'current',
      'At 1280×720, the two videos drifted apart. Let the phone cool, close other apps and test again.',
    ],
  ])('explains %j in scope %s', async (options, scope, expected) => {
    const report = await createTestReport({ device, ...options }, scope);

    expect(describeVerdict(report).message).toBe(expected);
  });
});

describe('formatReport', () => {
  it('lists the verdict and the measurements of each tested format', async () => {
    const report = await createTestReport({ device, fault: 'dropped-frames' });

    expect(formatReport(report, 'Tallwide 1.0.0 on iOS 18').split('\n')).toEqual([
      'Tallwide 1.0.0 on iOS 18',
      '',
      'This phone can’t keep up. At 4032×3024, it dropped frames. It keeps up at 3840×2160.',
      '',
      '4032×3024 · Single lens · 30 fps · HEVC: Drops frames',
      'Vertical: 2268×4032, as listed',
      'Horizontal: 3024×1700, as listed',
      'Frame rate: 27.0 fps (failed)',
      'Dropped frames: 9 (failed)',
      'Length difference: 0 ms',
      'Photo: Both frames',
      'Time to start: 0 ms',
      'Time to stop: 0 ms',
      '',
      '3840×2160 · Single lens · 30 fps · HEVC: Keeps up',
      'Vertical: 2160×3840, as listed',
      'Horizontal: 2160×1214, as listed',
      'Frame rate: 30.0 fps',
      'Dropped frames: 0',
      'Length difference: 0 ms',
      'Photo: Both frames',
      'Time to start: 0 ms',
      'Time to stop: 0 ms',
    ]);
  });

  it.each([
    ['drift', 'Length difference: 200 ms (failed)'],
    ['one-file-invalid', 'Horizontal: Doesn’t play (failed)'],
    ['start-rejected', 'Recording: Didn’t start (failed)'],
    ['writer-error', 'Recording: Stopped early (failed)'],
  ])('marks the measurement that fault %s fails', async (fault, expectedLine) => {
    const report = await createTestReport({ device, fault, settings: SMALLEST_FORMAT });

    expect(formatReport(report, '')).toContain(expectedLine);
  });
});
