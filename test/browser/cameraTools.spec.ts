import type { Page } from '@playwright/test';

import {
  chooseOption,
  demuxVideo,
  expect,
  extendBannerTimeout,
  getButton,
  pressButton,
  readTakeRecords,
  recordTake,
  startRecording,
  test,
  toggleSwitch,
  waitForMediaTime,
  waitForPreview,
} from './support';
import {
  closeSheet,
  dragElement,
  getPreview,
  lockFocus,
  openCamera,
  openGuides,
} from './support/camera';
import {
  computePixelDifference,
  loadRecordedVideo,
  readPreviewPixels,
  readRecordedPixels,
} from './support/pixels';

// Holds the scene still, so that two takes can be compared.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Time then passes only through `page.clock`. */
async function openCameraWithPausedClock(page: Page) {
  await page.clock.install({ time: '2027-01-08T17:00:00' });
  await openCamera(page);
  await page.clock.pauseAt('2027-01-08T18:00:00');
}

async function enableEveryGuide(page: Page) {
  await openGuides(page);
  await toggleSwitch(page, 'Thirds');
  await toggleSwitch(page, 'Level');
  await chooseOption(page, 'TikTok');
  await closeSheet(page);
}

test('the front camera mirrors its previews and not its files', async ({ page }) => {
  await openCamera(page);
  const rearPreviews = await readPreviewPixels(page);

  await pressButton(page, 'Switch camera');
  await recordTake(page, 200);

  // Both simulated cameras face one scene, with nearly the same field of view.
  const previews = await readPreviewPixels(page);
  const files = await readRecordedPixels(page);
  expect(computePixelDifference(rearPreviews.horizontal, previews.horizontal)).toBeGreaterThan(10);
  expect(computePixelDifference(rearPreviews.horizontal, files.horizontal)).toBeLessThan(7);
});

test('reframing changes the pixels of one file and not the other', async ({ page }) => {
  await openCamera(page);
  await recordTake(page, 200);
  const centered = await readRecordedPixels(page);

  await toggleSwitch(page, 'Reframe');
  await dragElement(getPreview(page, 'Vertical'), 80, 0);
  await recordTake(page, 200);

  const reframed = await readRecordedPixels(page);
  expect(computePixelDifference(centered.vertical, reframed.vertical)).toBeGreaterThan(5);
  expect(computePixelDifference(centered.horizontal, reframed.horizontal)).toBeLessThan(1);
});

test('guides never appear in the files', async ({ page }) => {
  await openCamera(page);
  await recordTake(page, 200);
  const withoutGuides = await readRecordedPixels(page);

  await enableEveryGuide(page);
  await recordTake(page, 200);

  const withGuides = await readRecordedPixels(page);
  await expect(page.getByText('TikTok safe zone')).toBeVisible();
  expect(computePixelDifference(withoutGuides.vertical, withGuides.vertical)).toBeLessThan(1);
  expect(computePixelDifference(withoutGuides.horizontal, withGuides.horizontal)).toBeLessThan(1);
});

test('the level rotates against the roll of the device', async ({ page }) => {
  await openCamera(page);
  await enableEveryGuide(page);

  await page.evaluate(() => fakeServices.motionSensor.setGravity({ x: -0.7, y: -0.7, z: 0 }));

  await expect(page.getByTestId('horizon-line').first()).toHaveAttribute(
    'style',
    /rotate\(45deg\)/,
  );
});

test('the layout, the guides and the countdown survive a relaunch', async ({ page }) => {
  await openCamera(page);
  await pressButton(page, 'Switch layout');
  await pressButton(page, 'Countdown');
  await enableEveryGuide(page);

  await openCamera(page);

  await expect(getPreview(page, 'Horizontal')).toHaveCSS('width', '369px');
  await expect(getButton(page, 'Countdown')).toHaveText('3s');
  await expect(page.getByTestId('thirds-guide')).toHaveCount(2);
  await expect(page.getByTestId('horizon-line')).toHaveCount(2);
  await expect(page.getByText('TikTok safe zone')).toBeVisible();
});

test('a microphone that is unplugged during a take shows a warning', async ({ page }) => {
  await openCamera(page, { fault: 'microphone-unplugged' });
  await extendBannerTimeout(page);

  await startRecording(page);

  await expect(page.getByRole('alert')).toContainText('Microphone disconnected');
});

test('a 3 s take with a 5 s pause in the middle is 3 s long in both files', async ({ page }) => {
  await openCameraWithPausedClock(page);
  await startRecording(page);
  await waitForMediaTime(page, 0);
  await page.clock.fastForward(1500);

  await pressButton(page, 'Pause recording');
  await page.clock.fastForward(5000);
  await pressButton(page, 'Resume recording');
  await page.clock.fastForward(1500);
  await pressButton(page, 'Stop recording');

  await page.clock.resume();
  await waitForPreview(page);
  for (const outputKind of ['vertical', 'horizontal'] as const) {
    const { durationMs } = await demuxVideo(await loadRecordedVideo(page, outputKind));
    expect(durationMs).toBeCloseTo(3000);
  }
});

test('a long press locks focus and exposure', async ({ page }) => {
  await openCamera(page);

  await lockFocus(getPreview(page, 'Vertical'));

  const metering = await page.evaluate(() =>
    fakeServices.captureEngine.session.getMetering('vertical'),
  );
  expect(metering.isLocked).toBe(true);
});

test('the torch turns on', async ({ page }) => {
  await openCamera(page);

  await page.getByRole('switch', { name: 'Torch' }).check();

  expect(await page.evaluate(() => fakeServices.captureEngine.session.isTorchEnabled)).toBe(true);
});

test('the tools open from one button on a narrow landscape screen', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openCamera(page);

  await pressButton(page, 'Tools');

  await expect(page.getByRole('switch', { name: 'Torch' })).toBeInViewport({ ratio: 1 });
});

test.describe('a countdown', () => {
  test.beforeEach(async ({ page }) => {
    await openCameraWithPausedClock(page);
    await pressButton(page, 'Countdown');
    await startRecording(page);
  });

  test('starts the take after 3 s', async ({ page }) => {
    await page.clock.runFor(3000);

    await expect(getButton(page, 'Stop recording')).toBeEnabled();
  });

  test('records nothing once it is cancelled', async ({ page }) => {
    await pressButton(page, 'Cancel countdown');
    await page.clock.runFor(3000);

    expect(await readTakeRecords(page)).toEqual([]);
  });
});

test('a volume button starts and stops a take', async ({ page }) => {
  await openCamera(page);

  await page.keyboard.press('v');
  await waitForMediaTime(page, 200);
  await page.keyboard.press('v');

  await expect.poll(() => readTakeRecords(page)).toMatchObject([{ take: { status: 'complete' } }]);
});
