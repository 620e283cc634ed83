import { DEVICE_PROFILES } from '../../dev/devices';
import { buildCaps, buildSetup, buildSourceFormat } from '../../test/support/captureBuilders';

const ALL_CAPABILITIES = DEVICE_PROFILES['all-capabilities'];
const PLAIN_FORMAT = { lastFormatIds: { wide: 'wide-3264x2448' } };

it('starts from the defaults', () => {
  expect(buildSetup(ALL_CAPABILITIES).settings).toMatchObject({
    lastMode: 'single',
    codec: 'hevc',
    container: 'mov',
    fps: 30,
    stabilization: 'off',
    logEnabled: false,
    autoConvertRec709: false,
    photoFormat: 'jpeg',
    saveTarget: 'both',
  });
});

it('restores the saved format', () => {
  expect(buildSetup(ALL_CAPABILITIES, PLAIN_FORMAT).format.id).toBe('wide-3264x2448');
});

it('falls back to the largest format when the saved one is missing', () => {
  expect(
    buildSetup(ALL_CAPABILITIES, { lastFormatIds: { wide: 'wide-8000x6000' } }).format.id,
  ).toBe('wide-4032x3024');
});

it('falls back to single lens on a device without a dual pair', () => {
  expect(buildSetup(DEVICE_PROFILES['single-lens'], { lastMode: 'dual' }).settings.lastMode).toBe(
    'single',
  );
});

it('falls back to the main camera on a device without a front camera', () => {
  expect(
    buildSetup(DEVICE_PROFILES['single-lens'], { cameraFacing: 'front' }).settings.cameraFacing,
  ).toBe('back');
});

it('reports no change for settings that fit', () => {
  expect(
    buildSetup(ALL_CAPABILITIES, { logEnabled: true, fps: 24, stabilization: 'cinematic' })
      .changedKeys,
  ).toEqual([]);
});

it.each([
  ['logEnabled', true, false],
  ['fps', 60, 30],
  ['stabilization', 'cinematic', 'off'],
])('changes and reports an unsupported %s', (key, saved, expected) => {
  const setup = buildSetup(ALL_CAPABILITIES, { ...PLAIN_FORMAT, [key]: saved });

  expect(setup).toMatchObject({ settings: { [key]: expected }, changedKeys: [key] });
});

it('offers HEVC alone for Apple Log', () => {
  const setup = buildSetup(ALL_CAPABILITIES, { logEnabled: true, codec: 'h264' });

  expect(setup).toMatchObject({ settings: { codec: 'hevc' }, options: { codecs: ['hevc'] } });
});

it('keeps H.264 for tone-curve log', () => {
  const setup = buildSetup(DEVICE_PROFILES['galaxy-a51'], { logEnabled: true, codec: 'h264' });

  expect(setup.settings).toMatchObject({ logEnabled: true, codec: 'h264' });
});

it.each([
  ['container', 'mov', 'mp4'],
  ['photoFormat', 'heif', 'jpeg'],
])('replaces a %s that the device lacks', (key, saved, expected) => {
  expect(buildSetup(DEVICE_PROFILES['galaxy-a51'], { [key]: saved }).settings[key]).toBe(expected);
});

describe('stabilization limited to Standard at 30 fps', () => {
  const caps = buildCaps([
    buildSourceFormat(1920, 1080, {
      stabilizationModes: [{ mode: 'standard', cropPct: 10, maxFps: 30 }],
    }),
  ]);

  it('falls back to the strongest supported mode', () => {
    expect(buildSetup(caps, { stabilization: 'cinematicExtended' }).settings.stabilization).toBe(
      'standard',
    );
  });

  it('hides the mode at a higher frame rate', () => {
    expect(buildSetup(caps, { fps: 60 }).options.stabilizationModes).toMatchObject([
      { mode: 'off' },
    ]);
  });
});
