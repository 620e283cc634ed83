import type { Page } from '@playwright/test';

import {
  chooseOption,
  demuxVideo,
  expect,
  extendBannerTimeout,
  listFilePaths,
  openApp,
  pressButton,
  pressSheetButton,
  readTakeRecords,
  recordTake,
  recordTakeWithPhoto,
  test,
} from './support';
import { getPositionSeconds, getVideo, openSampleTake, tapScrubber } from './support/gallery';
import { enableLog } from './support/settings';

async function showBothVideos(page: Page) {
  await chooseOption(page, 'Both');
  return [getVideo(page, 'Vertical video'), getVideo(page, 'Horizontal video')];
}

/** Lists the videos in the document directory, without the timestamp that starts each name. */
async function listVideoNames(page: Page) {
  const paths = await listFilePaths(page);
  return paths.flatMap((path) => path.match(/(?:vertical|horizontal)[^/]*\.mov$/) ?? []).sort();
}

test('acceptance 4: a take has two files of one duration, with identical audio', async ({
  page,
}) => {
  await openApp(page);
  await recordTake(page, 10_000);
  await pressButton(page, 'Open gallery');
  await expect(page.getByRole('link')).toHaveCount(1);
  await page.getByRole('link').click();

  const [vertical, horizontal] = await Promise.all((await showBothVideos(page)).map(demuxVideo));

  expect(vertical.width / vertical.height).toBeCloseTo(9 / 16);
  expect(horizontal.width / horizontal.height).toBeCloseTo(16 / 9);
  expect(vertical.durationMs).toBeGreaterThanOrEqual(10_000);
  expect(Math.abs(vertical.durationMs - horizontal.durationMs)).toBeLessThanOrEqual(1000 / 30);
  expect(vertical.audioPackets.at(-1).timestampMs).toBeGreaterThan(9900);
  expect(horizontal.audioPackets).toEqual(vertical.audioPackets);
});

test('acceptance 6: the shutter adds a photo, and both videos play through it', async ({
  page,
}) => {
  await openApp(page);
  await recordTakeWithPhoto(page);
  await pressButton(page, 'Open last take');
  const videos = await showBothVideos(page);

  await expect(page.getByRole('button', { name: /^(Vertical|Horizontal) photo 1$/ })).toHaveCount(
    2,
  );
  await expect(page.getByText('In sync · No dropped frames')).toBeVisible();
  const [{ take }] = await readTakeRecords(page);
  for (const video of videos) {
    expect(Math.round((await demuxVideo(video)).durationMs)).toBe(take.durationMs);
  }
  await pressButton(page, 'Play');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});

test('acceptance 7: converting a log take adds Rec.709 files and keeps the originals', async ({
  page,
}) => {
  await openApp(page);
  await enableLog(page);
  await recordTake(page);
  await pressButton(page, 'Open last take');

  await pressButton(page, 'Convert to Rec.709');

  await expect(page.getByText('Horizontal Rec.709 video')).toBeVisible();
  expect(await listVideoNames(page)).toEqual([
    'horizontal-rec709.mov',
    'horizontal.mov',
    'vertical-rec709.mov',
    'vertical.mov',
  ]);
  await expect(getVideo(page, 'Vertical Rec.709 video')).toHaveJSProperty('videoHeight', 800);
  await chooseOption(page, 'Original');
  await expect(getVideo(page, 'Vertical video')).toHaveJSProperty('videoHeight', 800);
});

test('acceptance 9: without library access, Both saves locally and shows a banner', async ({
  page,
}) => {
  await openApp(page, { permissions: 'library-denied' });
  await extendBannerTimeout(page);

  await recordTake(page);

  await expect(page.getByRole('alert')).toContainText(/Saved in Tallwide.*Photos access is off/);
  expect(await listVideoNames(page)).toEqual(['horizontal.mov', 'vertical.mov']);
  expect(await page.evaluate(() => fakeServices.storage.assets.size)).toBe(0);
});

test('acceptance 11: deleting a take removes its files and its record', async ({ page }) => {
  await openApp(page);
  await recordTake(page);
  await pressButton(page, 'Open gallery');
  await page.getByRole('link').click();
  await expect(page.getByText('App folder and Photos')).toHaveCount(2);

  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete whole take');
  await pressSheetButton(page, 'Keep in Photos');

  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await listFilePaths(page)).toEqual([]);
  expect(await readTakeRecords(page)).toEqual([]);
});

test('switching frames keeps the position', async ({ page }) => {
  await openSampleTake(page, 'withPhotos');
  await tapScrubber(page, 0.5);

  await chooseOption(page, 'Horizontal');

  await expect
    .poll(() => getPositionSeconds(getVideo(page, 'Horizontal video')))
    .toBeCloseTo(42, 0);
});

test('Both plays in step with one audio track', async ({ page }) => {
  await openSampleTake(page, 'withPhotos');
  const [, horizontal] = await showBothVideos(page);

  await pressButton(page, 'Play');

  await expect.poll(() => getPositionSeconds(horizontal)).toBeGreaterThan(1);
  const readPlayback = () =>
    page.locator('video').evaluateAll((videos: HTMLVideoElement[]) => ({
      playingCount: videos.filter(({ paused }) => !paused).length,
      audibleCount: videos.filter(({ muted }) => !muted).length,
      isWithinOneFrame: Math.abs(videos[0].currentTime - videos[1].currentTime) < 1 / 30,
    }));
  await expect
    .poll(readPlayback)
    .toEqual({ playingCount: 2, audibleCount: 1, isWithinOneFrame: true });
});

test('a double tap enlarges a still three times', async ({ page }) => {
  await openSampleTake(page, 'withPhotos');
  await pressButton(page, 'Horizontal photo 1');
  const still = page.getByRole('img', { name: 'Horizontal photo 1' });

  await still.dblclick();

  await expect.poll(async () => (await still.boundingBox()).width).toBeCloseTo(3 * 393);
});
