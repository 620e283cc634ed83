import { captureState } from './support/captureState';
import { openApp } from '../browser/support';

captureState('shell-unknown-route', (page) => openApp(page, {}, '/unknown'));

captureState('shell-error', async (page) => {
  await openApp(page, {}, '/settings');
  await page.evaluate(() => {
    fakeServices.motionSensor.addGravityListener = () => {
      throw new Error('Simulated failure in an effect');
    };
  });
  await page.getByRole('button', { name: 'Test this phone' }).click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
});

captureState('shell-notice', async (page) => {
  await openApp(page, {}, '/settings');
  await page.evaluate(() => (fakeServices.accessibility.minTimeoutMs = 120_000));
  await page.getByRole('radio', { name: 'H.264' }).click();
  await page.getByRole('switch', { name: 'Record in log' }).click();
  await page.getByRole('alert').waitFor();
});
