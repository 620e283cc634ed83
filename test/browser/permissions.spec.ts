import { expect, expectNoAxeViolations, openApp, test } from './support';

test('acceptance 1: denying the camera shows Open Settings and blocks Camera', async ({ page }) => {
  const openSettingsButton = page.getByRole('button', { name: 'Open Settings' });
  await openApp(page, { permissions: undefined, deniedRequest: 'camera' });

  await page.getByRole('button', { name: 'Allow Microphone' }).click();
  await page.getByRole('button', { name: 'Allow Camera' }).click();

  await expect(page.getByRole('button')).toHaveText(['Open Settings']);

  await openApp(page, { permissions: 'camera-denied' }, '/');

  await expect(openSettingsButton).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start recording' })).toHaveCount(0);
});

test('the first launch leads through the gate to Camera', async ({ page }) => {
  await openApp(page, { permissions: undefined });

  for (const name of ['Allow Camera', 'Allow Microphone', 'Allow Photos', 'Continue']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

for (const [permissions, title] of [
  [undefined, 'One take. Tall and wide.'],
  ['camera-denied', 'Camera access is off'],
] as const) {
  test(`the gate has no axe violations: ${title}`, async ({ page }) => {
    await openApp(page, { permissions });
    await page.getByRole('heading', { name: title }).waitFor();

    await expectNoAxeViolations(page);
  });
}
