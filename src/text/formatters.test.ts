import { formatBytes, formatCount, formatDuration, formatTimer } from './formatters';

it.each([
  [0, '0:00'],
  [84_999, '1:24'],
  [725_000, '12:05'],
  [3_605_000, '1:00:05'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [84_000, '01:24'],
  [3_605_000, '1:00:05'],
])('formats a timer of %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

// The decimal separator follows the machine's locale.
it.each([
  [820_000, /^820 KB$/],
  [999_600, /^1 MB$/],
  [580_000_000, /^580 MB$/],
  [999_600_000, /^1 GB$/],
  [18_240_000_000, /^18[.,]2 GB$/],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toMatch(expected);
});

it.each([
  [1, '1 take'],
  [2, '2 takes'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'take')).toBe(expected);
});
