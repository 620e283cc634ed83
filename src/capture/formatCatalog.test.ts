import * as fc from 'fast-check';

import { formatSize } from '@/text/formatters';

import { getFileSizes } from './captureFormat';
import { buildFormatCatalog } from './formatCatalog';
import { DEVICE_PROFILES } from '../../dev/devices';
import { assertProperty } from '../../test/support/assertProperty';
import {
  buildCamera,
  buildCaps,
  buildDualCaps,
  buildEncoder,
  buildSourceFormat,
  sensorLengthArbitrary,
} from '../../test/support/captureBuilders';

const STANDARD = { mode: 'standard', cropPct: 10, maxFps: 60 };
const CINEMATIC = { mode: 'cinematic', cropPct: 15, maxFps: 60 };
const UHD_LIMITS = { maxLongSidePx: 3840, maxShortSidePx: 2160 };

const listSensorSizes = (caps) =>
  buildFormatCatalog(caps).wide.map((format) => formatSize(format.sensorSize));
const getLargestFormat = (caps) => buildFormatCatalog(caps).wide[0];
const getHorizontalSize = (format) =>
  formatSize(getFileSizes(format, 'landscape', 'off').horizontal);

describe('published devices', () => {
  it.each([
    [
      'iphone-13-mini',
      [
        '4032×3024',
        '3840×2160',
        '3264×2448',
        '2592×1944',
        '1920×1440',
        '1920×1080',
        '1440×1080',
        '1280×720',
      ],
    ],
    ['galaxy-a51', ['4000×3000', '4000×2250', '1920×1440', '1920×1080', '1440×1080', '1280×720']],
  ])('lists the formats of %s', (deviceName, expected) => {
    expect(listSensorSizes(DEVICE_PROFILES[deviceName])).toEqual(expected);
  });

  it('chooses the stabilized 69° stream for 1920×1080 on the iPhone 13 mini', () => {
    const format = buildFormatCatalog(DEVICE_PROFILES['iphone-13-mini']).wide.find(
      ({ id }) => id === 'wide-1920x1080',
    );

    expect(format).toMatchObject({
      fovDeg: 69.47,
      stabilizationModes: expect.arrayContaining([STANDARD]),
    });
  });

  it.each([0, 1])(
    'scales format %i of the Galaxy A51 to within 1%% of its UHD encoder',
    (index) => {
      const format = buildFormatCatalog(DEVICE_PROFILES['galaxy-a51']).wide[index];

      const { vertical, horizontal } = getFileSizes(format, 'landscape', 'off');

      const encoderLoad =
        (vertical.width * vertical.height + horizontal.width * horizontal.height) / 8_294_400;
      expect(encoderLoad).toBeGreaterThan(0.99);
      expect(encoderLoad).toBeLessThanOrEqual(1);
    },
  );
});

describe('list', () => {
  it.each([
    ['camera', { cameras: [] }],
    ['format', { cameras: [buildCamera([])] }],
    ['encoder', { encoders: [] }],
  ])('is empty on a device with no %s', (_name, overrides) => {
    const caps = buildCaps([buildSourceFormat(1920, 1080)], overrides);

    expect(buildFormatCatalog(caps)).toEqual({ wide: [], front: [], both: [] });
  });

  it('keeps the largest source of any shape', () => {
    const caps = buildCaps([
      buildSourceFormat(2000, 2000),
      buildSourceFormat(1920, 1080),
      buildSourceFormat(3000, 3000),
    ]);

    expect(listSensorSizes(caps)).toEqual(['3000×3000', '1920×1080']);
  });

  it('omits a source that reaches no offered frame rate', () => {
    const slowFormat = buildSourceFormat(8000, 6000, { fpsRanges: [{ minFps: 1, maxFps: 15 }] });

    expect(listSensorSizes(buildCaps([slowFormat, buildSourceFormat(1920, 1080)]))).toEqual([
      '1920×1080',
    ]);
  });

  it.each([
    ['log to stabilization', { logProfile: 'appleLog' }, { stabilizationModes: [STANDARD] }],
    ['stabilization to a wider view', { stabilizationModes: [STANDARD] }, { fovDeg: 80 }],
    [
      'a wider view to a higher frame rate',
      { fovDeg: 80, fpsRanges: [{ minFps: 1, maxFps: 30 }] },
      {},
    ],
    ['60 fps to 30 fps', {}, { fpsRanges: [{ minFps: 1, maxFps: 30 }] }],
    ['a 60 fps stream to a high-speed stream', {}, { fpsRanges: [{ minFps: 1, maxFps: 240 }] }],
  ])('prefers %s within one size', (_name, preferred, other) => {
    const caps = buildCaps([
      buildSourceFormat(1920, 1080, other),
      buildSourceFormat(1920, 1080, { id: 'preferred', ...preferred }),
    ]);

    const sourceIds = buildFormatCatalog(caps).wide.map(
      ({ sources }) => sources.vertical.format.id,
    );

    expect(sourceIds).toEqual(['preferred']);
  });
});

describe('encoder limits', () => {
  const buildFullSensorCaps = (encoders, overrides) =>
    buildCaps([buildSourceFormat(4032, 3024, overrides)], { encoders });

  it('scales outputs to the largest size that the encoder accepts', () => {
    const format = getLargestFormat(buildFullSensorCaps([buildEncoder('hevc', UHD_LIMITS)]));

    expect(getHorizontalSize(format)).toBe('3840×2160');
  });

  it('hides a codec that cannot encode what the most capable encoder can', () => {
    const format = getLargestFormat(
      buildFullSensorCaps([buildEncoder('h264', UHD_LIMITS), buildEncoder('hevc')]),
    );

    expect(format.encodings.map(({ codec }) => codec)).toEqual(['hevc']);
  });

  it('hides frame rates above the combined pixel rate', () => {
    const format = getLargestFormat(
      buildFullSensorCaps([buildEncoder('hevc', { maxPixelRate: 497_664_000 })]),
    );

    expect(format.encodings[0].fpsOptions).toEqual([24, 25, 30]);
  });

  it('offers no Apple Log without an HEVC encoder', () => {
    const format = getLargestFormat(
      buildFullSensorCaps([buildEncoder('h264')], { logProfile: 'appleLog' }),
    );

    expect(format.logProfile).toBeNull();
  });

  const createEncoderArbitrary = (codec) =>
    fc
      .record({
        maxLongSidePx: fc.integer({ min: 1920, max: 8192 }),
        maxShortSidePx: fc.integer({ min: 1080, max: 4320 }),
        maxBlockCount: fc.integer({ min: 8160, max: 140_000 }),
        alignmentPx: fc.constantFrom(2, 8, 16),
        maxPixelRate: fc.integer({ min: 60e6, max: 1000e6 }),
      })
      .map((limits) => buildEncoder(codec, limits));

  const capsArbitrary = fc
    .tuple(
      sensorLengthArbitrary,
      sensorLengthArbitrary,
      createEncoderArbitrary('hevc'),
      createEncoderArbitrary('h264'),
    )
    .map(([width, height, ...encoders]) =>
      buildCaps([buildSourceFormat(width, height, { stabilizationModes: [STANDARD] })], {
        encoders,
      }),
    );

  it('lists a format for any sensor and encoder', () => {
    assertProperty(capsArbitrary, (caps) => {
      expect(buildFormatCatalog(caps).wide).toHaveLength(1);
    });
  });

  it('lists only sizes, codecs and frame rates that fit the encoder', () => {
    const orientationArbitrary = fc.constantFrom('portrait', 'landscape');
    assertProperty(
      capsArbitrary,
      orientationArbitrary,
      fc.constantFrom('off', 'standard'),
      (caps, orientation, stabilization) => {
        const format = getLargestFormat(caps);
        const sizes = Object.values(getFileSizes(format, orientation, stabilization));
        const pixelCount = sizes.reduce((sum, { width, height }) => sum + width * height, 0);

        for (const { codec, fpsOptions } of format.encodings) {
          const encoder = caps.encoders.find((limits) => limits.codec === codec);
          expect(pixelCount * Math.max(...fpsOptions)).toBeLessThanOrEqual(encoder.maxPixelRate);
          for (const { width, height } of sizes) {
            expect(Math.max(width, height)).toBeLessThanOrEqual(encoder.maxLongSidePx);
            expect(Math.min(width, height)).toBeLessThanOrEqual(encoder.maxShortSidePx);
            expect(Math.ceil(width / 16) * Math.ceil(height / 16)).toBeLessThanOrEqual(
              encoder.maxBlockCount,
            );
            expect([width % encoder.alignmentPx, height % encoder.alignmentPx]).toEqual([0, 0]);
          }
        }
      },
    );
  });
});

it('offers no tone-curve log on a camera with fewer than 32 curve points', () => {
  const camera = buildCamera([buildSourceFormat(1920, 1080, { logProfile: 'toneCurve' })], {
    maxToneCurvePointCount: 16,
  });

  expect(getLargestFormat(buildCaps([], { cameras: [camera] })).logProfile).toBeNull();
});

describe('dual lens', () => {
  const getDualFormat = (...pair) => buildFormatCatalog(buildDualCaps(...pair)).both[0];

  it('offers only the abilities that both cameras have', () => {
    const format = getDualFormat(
      buildSourceFormat(1920, 1080, {
        logProfile: 'appleLog',
        stabilizationModes: [STANDARD, CINEMATIC],
      }),
      buildSourceFormat(1920, 1080, {
        fpsRanges: [{ minFps: 1, maxFps: 30 }],
        stabilizationModes: [STANDARD],
      }),
    );

    expect(format).toMatchObject({
      maxFps: 30,
      logProfile: null,
      stabilizationModes: [{ mode: 'off' }, { mode: 'standard' }],
    });
  });

  it('sizes each file from its own camera', () => {
    const format = getDualFormat(buildSourceFormat(3840, 2160), buildSourceFormat(1920, 1440));

    expect(getFileSizes(format, 'landscape', 'off')).toEqual({
      vertical: { width: 1214, height: 2160 },
      horizontal: { width: 1920, height: 1080 },
    });
  });

  it.each([
    [120, 8],
    [5, 5],
  ])('limits a device zoom of %i× to %i×', (deviceMaxZoom, expected) => {
    const source = buildSourceFormat(1920, 1080);

    expect(getDualFormat(source, source, deviceMaxZoom).maxZoom).toBe(expected);
  });
});
