import { listTakeFindings } from './takeFindings';
import { buildRecord, buildVideo, buildVideoPair } from '../../test/support/recordBuilders';

describe('listTakeFindings', () => {
  it.each([
    ['success', 'In sync · No dropped frames', {}],
    ['warning', 'In sync · 1 dropped frame', { droppedFrameCount: 1 }],
    ['warning', 'Lengths differ by 2 s · No dropped frames', { durationMs: 8000 }],
    ['info', 'In sync · Dropped frames not counted', { droppedFrameCount: null }],
  ])('reports the measurements as %s: %s', (severity, text, changes) => {
    const record = buildRecord([buildVideo('vertical'), buildVideo('horizontal', changes)]);
    expect(listTakeFindings(record)).toEqual([{ severity, text }]);
  });

  it.each([
    ['lowStorage', 'warning', 'Stopped early. Storage was almost full.'],
    ['call', 'warning', 'Stopped early. A call interrupted the take.'],
    ['thermal', 'warning', 'Stopped early. Your phone got too hot.'],
    ['writerError', 'error', 'Stopped early. Your phone couldn’t keep writing the files.'],
    ['recovered', 'warning', 'The recording ended unexpectedly.'],
    ['imported', 'info', 'Tallwide found these files in its folder.'],
  ] as const)('explains the stop reason %s first', (stopReason, severity, text) => {
    const record = buildRecord(buildVideoPair(), { stopReason });
    expect(listTakeFindings(record)[0]).toEqual({ severity, text });
  });

  it('names the absent video of a partial take, and claims no sync', () => {
    const record = buildRecord([buildVideo('horizontal')], { status: 'partial' });
    expect(listTakeFindings(record)).toEqual([
      { severity: 'warning', text: 'This take has no vertical video.' },
      { severity: 'success', text: 'No dropped frames' },
    ]);
  });

  it('does not warn about a video that the user deleted', () => {
    expect(listTakeFindings(buildRecord([buildVideo('vertical')]))[0]).toEqual({
      severity: 'info',
      text: 'This take has no horizontal video.',
    });
  });

  it('explains a failed take that the user stopped', () => {
    expect(listTakeFindings(buildRecord([], { status: 'failed', durationMs: 0 }))).toEqual([
      { severity: 'error', text: 'Neither video could be saved.' },
    ]);
  });
});
