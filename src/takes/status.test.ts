import { getFinalStatus } from './status';

describe.each([
  { stopReason: 'user', expected: 'complete' },
  { stopReason: 'lowStorage', expected: 'complete' },
  { stopReason: 'call', expected: 'complete' },
  { stopReason: 'background', expected: 'complete' },
  { stopReason: 'thermal', expected: 'complete' },
  { stopReason: 'writerError', expected: 'failed' },
  { stopReason: 'recovered', expected: 'partial' },
])('a take with stop reason $stopReason', ({ stopReason, expected }) => {
  it(`is ${expected} with two valid videos`, () => {
    expect(getFinalStatus(stopReason, 2)).toBe(expected);
  });

  it('is partial with one valid video', () => {
    expect(getFinalStatus(stopReason, 1)).toBe('partial');
  });

  it('is failed with no valid video', () => {
    expect(getFinalStatus(stopReason, 0)).toBe('failed');
  });
});
