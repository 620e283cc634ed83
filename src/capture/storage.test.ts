import { estimateSecondsLeft } from './storage';

// One megabyte a second, with the audio counted once per file.
const BITRATES = {
  verticalBitrateBps: 2_000_000,
  horizontalBitrateBps: 5_000_000,
  audioBitrateBps: 500_000,
};

it.each([
  [800_000_000, 600],
  [200_000_000, 0],
  [100_000_000, 0],
])('estimates %i free bytes as %i seconds', (freeBytes, expected) => {
  expect(estimateSecondsLeft(freeBytes, BITRATES)).toBe(expected);
});
