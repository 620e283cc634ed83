import {
  chooseOption,
  demuxVideo,
  expect,
  openApp,
  pressButton,
  recordTake,
  test,
} from './support';
import { getVideo, openGallery } from './support/gallery';

test('acceptance 10: Horizontal shows the empty state, then only horizontal files', async ({
  page,
}) => {
  await openGallery(page, 0);
  await chooseOption(page, 'Horizontal');
  await expect(page.getByText('No recordings yet')).toBeVisible();

  await pressButton(page, 'Open Camera');
  await recordTake(page);
  await pressButton(page, 'Open gallery');
  await chooseOption(page, 'Horizontal');

  await expect(page.getByRole('link')).toHaveAccessibleName(/^Horizontal video/);
  await expect(page.getByRole('link').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('a take survives a reload', async ({ page }) => {
  await openApp(page);
  await recordTake(page, 1000);

  await openApp(page, {}, '/gallery');

  await page.getByRole('link').click();
  const { durationMs } = await demuxVideo(getVideo(page, 'Vertical video'));
  expect(durationMs).toBeGreaterThanOrEqual(1000);
});

test('the grid reaches the oldest of 5,000 takes with fewer than 40 mounted cells', async ({
  page,
}) => {
  await openGallery(page, 5000);
  await expect(page.getByText('5,000 takes')).toBeVisible();
  const oldestDay = await page.evaluate(() => {
    const [createdAt] = [...fakeServices.storage.entries.values()]
      .map((json) => JSON.parse(json).take?.createdAt)
      .sort();
    return new Date(createdAt).toLocaleDateString('en-US', { dateStyle: 'medium' });
  });
  await page.getByRole('link').first().hover();

  // The list's height is an estimate that each scroll corrects.
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByRole('link', { name: oldestDay })).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByRole('link').count()).toBeLessThan(40);
});

test('the first visible take stays in view after a rotation to landscape', async ({ page }) => {
  await openGallery(page, 100);
  await expect(page.getByText('100 takes')).toBeVisible();
  const getTopLeftName = () =>
    page.evaluate(() => document.elementFromPoint(60, 130)?.closest('[role="link"]')?.ariaLabel);
  const newestName = await getTopLeftName();
  await page.getByRole('link').first().hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(async () => (await getTopLeftName()) ?? newestName).not.toBe(newestName);
  const name = await getTopLeftName();

  await page.setViewportSize({ width: 852, height: 393 });

  const cell = page.getByRole('link', { name, exact: true });
  // A cell is 184 px wide in portrait.
  await expect.poll(async () => (await cell.boundingBox()).width).toBeLessThan(180);
  await expect(cell).toBeInViewport();
});

test('Gallery mounts no further cells while Take Detail covers it', async ({ page }) => {
  await openGallery(page, 200);
  await expect(page.getByText('200 takes')).toBeVisible();

  await page.getByRole('link').first().click();
  await pressButton(page, 'Play');

  expect(await page.getByRole('link', { includeHidden: true }).count()).toBeLessThan(40);
});
