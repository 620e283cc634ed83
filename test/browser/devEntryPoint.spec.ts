import { demuxVideo, expect, openApp, readTakeRecords, test } from './support';

test('names the valid values of an invalid URL parameter', async ({ context }) => {
  // The page of the `page` fixture would fail the test on the error that this one expects.
  const page = await context.newPage();
  await page.goto('/?device=unknown');
  await expect(page.locator('body')).toContainText('"iphone-13-mini"');
});

for (const [permissions, expectedState] of [
  ['granted', 'granted'],
  ['camera-denied', 'undetermined'],
] as const) {
  test(`camera access is ${expectedState} on the launch after ${permissions}`, async ({ page }) => {
    await openApp(page, { permissions });
    await openApp(page, { permissions: undefined });
    const { state } = await page.evaluate(() => fakeServices.permissions.getStatus('camera'));
    expect(state).toBe(expectedState);
  });
}

test('gives a sample video its stated duration', async ({ page }) => {
  await openApp(page, { takeCount: 1 });
  const [{ files }] = await readTakeRecords(page);
  await page.evaluate((path) => {
    const video = document.body.appendChild(document.createElement('video'));
    video.src = fakeServices.fileStore.getUri(path);
  }, files[0].localPath);
  expect((await demuxVideo(page.locator('video'))).durationMs).toBeCloseTo(84_000);
});
