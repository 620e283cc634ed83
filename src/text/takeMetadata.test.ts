import { describeStillPosition, listMetadata, summarizeStill, summarizeTake } from './takeMetadata';
import {
  buildRecord,
  buildStill,
  buildStillPair,
  buildVideo,
  buildVideoPair,
} from '../../test/support/recordBuilders';

function getValuesByLabel(videos, takeChanges = {}) {
  const entries = listMetadata(buildRecord(videos, takeChanges).take, videos);
  return Object.fromEntries(entries.map(({ label, value }) => [label, value]));
}

describe('listMetadata', () => {
  it('describes the displayed video', () => {
    expect(getValuesByLabel([buildVideo('vertical', { colorSpace: 'log' })])).toEqual({
      Resolution: '2268×4032',
      'Frame rate': '30 fps',
      Codec: 'HEVC · MOV',
      Lens: 'Main · 1×',
      Color: 'Log',
      Stabilize: 'Off',
    });
  });

  it('gives each of two videos a line only where they differ', () => {
    expect(getValuesByLabel(buildVideoPair())).toMatchObject({
      Resolution: '2268×4032\n3024×1700',
      Color: 'Rec.709',
    });
  });

  it.each([
    ['both', 'vertical', 'Main · 4×'],
    ['both', 'horizontal', 'Ultra-wide'],
    ['front', 'vertical', 'Front'],
  ] as const)('names the lens %s of the %s video %s', (lens, outputKind, expected) => {
    expect(getValuesByLabel([buildVideo(outputKind)], { lens, verticalZoom: 4 }).Lens).toBe(
      expected,
    );
  });

  it('omits the unknown fields of an imported take', () => {
    const unknownFields = { fps: null, codec: null, lens: null, stabilization: null };
    expect(getValuesByLabel([buildVideo('vertical', { colorSpace: null })], unknownFields)).toEqual(
      {
        Resolution: '2268×4032',
        Codec: 'MOV',
      },
    );
  });
});

describe('summarizeTake', () => {
  it.each([
    ['Dual lens · 1:24', buildVideoPair({ durationMs: 84_000 }), 'dual'],
    ['Imported · 0:10', buildVideoPair(), null],
    ['Single lens · 1 photo', buildStillPair(1), 'single'],
    ['Single lens · No video', [], 'single'],
  ] as const)('says: %s', (expected, files, mode) => {
    expect(summarizeTake(buildRecord([...files], { mode }))).toBe(expected);
  });
});

describe('describeStillPosition', () => {
  it.each([
    [1, 'Photo 1 of 2'],
    [2, 'Photo 2 of 2'],
  ])('counts the remaining shutter presses up to index %i', (index, expected) => {
    expect(describeStillPosition([...buildStillPair(1), ...buildStillPair(3)], index)).toBe(
      expected,
    );
  });
});

describe('summarizeStill', () => {
  it.each([
    [21_000, 'Vertical · at 0:21'],
    [null, 'Vertical'],
  ])('describes capturedAtMs %s as %s', (capturedAtMs, expected) => {
    expect(summarizeStill(buildStill('vertical', 1, { capturedAtMs }))).toBe(expected);
  });
});
