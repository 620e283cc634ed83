import { expect, getButton, openApp, requestAccess, test } from './support';

test('acceptance 1: denying the camera shows Open Settings and blocks Camera', async ({ page }) => {
  await openApp(page, { permissions: undefined, deniedRequest: 'camera' });

  await requestAccess(page, ['Microphone', 'Camera']);

  await expect(page.getByRole('button')).toHaveText(['Open Settings']);

  await openApp(page, { permissions: 'camera-denied' }, '/');

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Start recording')).toHaveCount(0);
});
