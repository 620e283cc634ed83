import { expect, expectNoAxeViolations, listFilePaths, openApp, test } from './support';

test('Test this phone measures a clip and deletes it', async ({ page }) => {
  await openApp(page);

  for (const name of ['Open settings', 'Test this phone', 'Test this format']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('heading', { name: 'This phone keeps up' })).toBeVisible();
  await expect(page.getByText('as listed')).toHaveText([
    '2268×4032, as listed',
    '3024×1700, as listed',
  ]);
  expect(await listFilePaths(page)).toEqual([]);
});

test('Test this phone has no axe violations before, during and after a run', async ({ page }) => {
  const startButton = page.getByRole('button', { name: 'Test this format' });
  await openApp(page, { fault: 'dropped-frames' }, '/device-test');
  await startButton.waitFor();
  await expectNoAxeViolations(page);

  await startButton.click();
  await page.getByRole('progressbar').waitFor();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Use 3840×2160' }).waitFor();
  await expectNoAxeViolations(page);
});
