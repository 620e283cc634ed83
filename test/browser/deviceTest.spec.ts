import { expect, openApp, pressButton, test } from './support';
import { openDeviceTest } from './support/settings';

test('Test this phone reports the measured size of both videos', async ({ page }) => {
  await openApp(page);
  await openDeviceTest(page);

  await pressButton(page, 'Test this format');

  await expect(page.getByRole('heading', { name: 'This phone keeps up' })).toBeVisible();
  await expect(page.getByText('as listed')).toHaveText([
    '2268×4032, as listed',
    '3024×1700, as listed',
  ]);
});
