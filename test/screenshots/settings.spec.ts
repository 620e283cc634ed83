import type { Page } from '@playwright/test';

import { captureState } from './support/captureState';
import { openApp, pressButton } from '../browser/support';

function scrollToText(page: Page, text: string | RegExp) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openSettingsWithFormat(page: Page, sensorSize: string) {
  await openApp(page);
  await pressButton(page, 'Choose format');
  await page.getByRole('radio', { name: new RegExp(`^${sensorSize}`) }).click();
  await pressButton(page, 'Open settings');
}

captureState('settings', (page) => openApp(page, {}, '/settings'));

captureState('settings-every-frame-rate', (page) => openSettingsWithFormat(page, '1920×1080'));

captureState('settings-no-log-or-stabilization', async (page) => {
  await openSettingsWithFormat(page, '3264×2448');
  await scrollToText(page, 'has no stabilization');
});

captureState('settings-one-container', (page) =>
  openApp(page, { device: 'galaxy-a51' }, '/settings'),
);

captureState('settings-library-denied', async (page) => {
  await openApp(page, { permissions: 'library-denied' }, '/settings');
  await scrollToText(page, 'Photos access is off');
});

captureState('settings-privacy', async (page) => {
  await openApp(page, {}, '/settings');
  await scrollToText(page, /^Tallwide \d/);
});

captureState('settings-camera-unavailable', (page) =>
  openApp(page, { fault: 'no-formats' }, '/settings'),
);
