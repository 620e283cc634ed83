import { computeBitrateBps, computePlanBitrates } from './bitrate';
import {
  buildCaps,
  buildEncoder,
  buildPlan,
  buildSetup,
  buildSourceFormat,
} from '../../test/support/captureBuilders';

it.each([
  [30, 'hevc', 29_859_840],
  [60, 'hevc', 59_719_680],
  [30, 'h264', 49_766_400],
])('gives 3840×2160 at %i fps in %s %i bit/s', (fps, codec, expected) => {
  expect(computeBitrateBps({ width: 3840, height: 2160 }, fps, codec)).toBe(expected);
});

it('limits a bitrate to the maximum of the encoder', () => {
  const caps = buildCaps([buildSourceFormat(3840, 2160)], {
    encoders: [buildEncoder('hevc', { maxBitrateBps: 20_000_000 })],
  });

  const bitrates = computePlanBitrates(
    buildPlan(caps, 'landscapeLeft'),
    buildSetup(caps).format,
    'hevc',
  );

  expect(bitrates.horizontalBitrateBps).toBe(20_000_000);
});
