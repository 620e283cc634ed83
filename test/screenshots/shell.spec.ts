import { captureState } from './support/captureState';
import { openApp } from '../browser/support';
import { openErrorScreen } from '../browser/support/errorScreen';

captureState('shell-unknown-route', (page) => openApp(page, {}, '/unknown'));

captureState('shell-error', openErrorScreen);

captureState('shell-notice', async (page) => {
  await openApp(page, {}, '/settings');
  await page.evaluate(() => (fakeServices.accessibility.minTimeoutMs = 120_000));
  await page.getByRole('radio', { name: 'H.264' }).click();
  await page.getByRole('switch', { name: 'Record in log' }).click();
  await page.getByRole('alert').waitFor();
});
