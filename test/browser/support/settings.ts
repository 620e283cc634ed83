import type { Page } from '@playwright/test';

import { extendBannerTimeout, openApp } from './app';
import { chooseOption, pressButton, toggleSwitch } from './controls';
import type { Scenario } from '../../../dev/browser/scenario';

/** Starts and ends on Camera. */
export async function enableLog(page: Page) {
  await pressButton(page, 'Open settings');
  await toggleSwitch(page, 'Record in log');
  await pressButton(page, 'Back');
}

/** The banner reports that log has changed the codec from H.264 to HEVC. */
export async function openSettingsWithBanner(page: Page, scenario: Scenario = {}) {
  await openApp(page, scenario, '/settings');
  await extendBannerTimeout(page);
  await chooseOption(page, 'H.264');
  await toggleSwitch(page, 'Record in log');
  await page.getByRole('alert').waitFor();
}

/** Starts on Camera. */
export async function openDeviceTest(page: Page) {
  await pressButton(page, 'Open settings');
  await page.getByRole('button', { name: /^Test this phone/ }).click();
}
