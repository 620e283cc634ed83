import { expect, expectNoAxeViolations, openApp, test } from './support';

test('acceptance 8: a stabilization mode shows its crop and shrinks the labels', async ({
  page,
}) => {
  const getLabel = (size: string) => page.getByText(size, { exact: true });
  await openApp(page);
  await expect(getLabel('2268×4032')).toBeVisible();
  await expect(getLabel('3024×1700')).toBeVisible();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('radio', { name: 'Standard' }).click();

  await expect(page.getByRole('radio', { name: 'Standard', checked: true })).toContainText(
    '≈10% crop',
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getLabel('2040×3628')).toBeVisible();
  await expect(getLabel('2722×1530')).toBeVisible();
});

test('Settings with a banner has no axe violations', async ({ page }) => {
  await openApp(page, { permissions: 'library-denied' }, '/settings');
  await page.evaluate(() => (fakeServices.accessibility.minTimeoutMs = 120_000));
  await page.getByRole('radio', { name: 'H.264' }).click();
  await page.getByRole('switch', { name: 'Record in log' }).click();
  await page.getByRole('alert').waitFor();

  await expectNoAxeViolations(page);
});
