import { DEVICE_PROFILES } from '.';

it.each(Object.keys(DEVICE_PROFILES))('gives each format of a %s camera a unique id', (name) => {
  for (const { formats } of DEVICE_PROFILES[name].cameras) {
    expect(new Set(formats.map(({ id }) => id)).size).toBe(formats.length);
  }
});

it.each([
  ['iphone-13-mini', 497_664_000],
  ['galaxy-a51', 248_832_000],
])('limits the encoders of %s to %d pixels a second', (name, maxPixelRate) => {
  expect(DEVICE_PROFILES[name].encoders).toMatchObject([{ maxPixelRate }, { maxPixelRate }]);
});
