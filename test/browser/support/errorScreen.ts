import type { Page } from '@playwright/test';

import { openApp } from './app';
import { pressButton } from './controls';

/** Opens a screen whose effect throws, and waits for the error boundary. */
export async function openErrorScreen(page: Page) {
  await openApp(page, {}, '/unknown');
  await page.evaluate(() => {
    fakeServices.motionSensor.addGravityListener = () => {
      throw new Error('Simulated failure in an effect');
    };
  });
  await pressButton(page, 'Open Camera');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
}
