import * as fc from 'fast-check';

import { computeCameraLayout } from './cameraLayout';
import { assertProperty } from '../../../../test/support/assertProperty';

// Each window without its safe-area insets and margins.
const AREAS = {
  '360×640': { width: 336, height: 608 },
  '375×667': { width: 351, height: 639 },
  '393×852': { width: 369, height: 759 },
  '440×956': { width: 416, height: 860 },
  '1024×1366': { width: 1000, height: 1322 },
  '640×360': { width: 616, height: 328 },
  '667×375': { width: 643, height: 359 },
  '852×393': { width: 734, height: 364 },
  '956×440': { width: 832, height: 411 },
  '1366×1024': { width: 1342, height: 980 },
};

function computeLayout(windowSize, overrides = {}) {
  return computeCameraLayout({
    area: AREAS[windowSize],
    fontScale: 1,
    preferredLayout: 'sideBySide',
    hasZoomColumn: false,
    hasLogBadge: false,
    hasModeNote: false,
    hasTorch: true,
    ...overrides,
  });
}

const inputArbitrary = fc.record({
  area: fc.constantFrom(...Object.values(AREAS)),
  fontScale: fc.double({ min: 1, max: 1.3, noNaN: true }),
  preferredLayout: fc.constantFrom('sideBySide', 'stacked'),
  hasZoomColumn: fc.boolean(),
  hasLogBadge: fc.boolean(),
  hasModeNote: fc.boolean(),
  hasTorch: fc.boolean(),
});

it('keeps the previews at 9:16 and 16:9', () => {
  assertProperty(inputArbitrary, (input) => {
    const { vertical, horizontal } = computeCameraLayout(input).previewSizes;
    expect(vertical.width / vertical.height).toBeCloseTo(9 / 16);
    expect(horizontal.width / horizontal.height).toBeCloseTo(16 / 9);
  });
});

it('keeps the previews within the width of the area', () => {
  assertProperty(inputArbitrary, (input) => {
    const { kind, previewSizes } = computeCameraLayout(input);
    const { vertical, horizontal } = previewSizes;
    const rowWidth = kind === 'stacked' ? horizontal.width : vertical.width + horizontal.width;
    expect(rowWidth).toBeLessThanOrEqual(input.area.width);
  });
});

it.each([
  ['393×852', 'stacked'],
  ['360×640', 'sideBySide'],
  ['852×393', 'landscape'],
])('resolves the stacked preference at %s to %s', (windowSize, expectedKind) => {
  expect(computeLayout(windowSize, { preferredLayout: 'stacked' }).kind).toBe(expectedKind);
});

it('makes both previews larger when they are stacked', () => {
  const sideBySide = computeLayout('393×852').previewSizes;
  const stacked = computeLayout('393×852', { preferredLayout: 'stacked' }).previewSizes;

  expect(stacked.vertical.width).toBeGreaterThan(sideBySide.vertical.width);
  expect(stacked.horizontal.width).toBeGreaterThan(sideBySide.horizontal.width);
});

it.each([
  ['393×852', true],
  ['360×640', false],
])('at %s has canSwitchLayout %s', (windowSize, expected) => {
  expect(computeLayout(windowSize).canSwitchLayout).toBe(expected);
});

it.each([
  ['393×852', true],
  ['1366×1024', true],
  ['360×640', false],
  ['852×393', false],
])('at %s has hasLargeTimer %s', (windowSize, expected) => {
  expect(computeLayout(windowSize).hasLargeTimer).toBe(expected);
});

it.each([
  ['852×393', 1, false],
  ['852×393', 1.3, true],
  ['640×360', 1, true],
])('at %s with fontScale %d has areToolsCollapsed %s', (windowSize, fontScale, expected) => {
  expect(computeLayout(windowSize, { fontScale }).areToolsCollapsed).toBe(expected);
});

it('abbreviates the format when the LOG badge and large text would overflow the top bar', () => {
  const layout = computeLayout('393×852', { hasLogBadge: true, fontScale: 1.3 });

  expect(layout.isFormatAbbreviated).toBe(true);
});

it('abbreviates the format before the dual-lens note', () => {
  expect(computeLayout('640×360', { hasModeNote: true })).toMatchObject({
    isFormatAbbreviated: true,
    isModeNoteAbbreviated: false,
  });
});

it('abbreviates the dual-lens note on a narrow portrait screen with large text', () => {
  const layout = computeLayout('360×640', { hasModeNote: true, fontScale: 1.3 });

  expect(layout.isModeNoteAbbreviated).toBe(true);
});

it('keeps three tools in a bar that is too narrow for four', () => {
  const layout = computeLayout('852×393', { hasModeNote: true, hasTorch: false });

  expect(layout.areToolsCollapsed).toBe(false);
});

it.each([
  ['852×393', 1, true],
  ['852×393', 1.3, false],
  ['667×375', 1, false],
])('at %s with fontScale %d has hasReadoutStrip %s', (windowSize, fontScale, expected) => {
  expect(computeLayout(windowSize, { fontScale }).hasReadoutStrip).toBe(expected);
});
