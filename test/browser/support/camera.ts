import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, waitForPreview } from './app';
import { getButton, pressButton } from './controls';
import type { Scenario } from '../../../dev/browser/scenario';
import type { Preferences } from '../../../src/capture/preferences';
import type { Settings } from '../../../src/capture/settings';

/** Launches the app and waits until the preview runs. */
export async function openCamera(page: Page, scenario: Scenario = {}) {
  await openApp(page, scenario);
  await waitForPreview(page);
}

/** Stores each entry of `storedState`, then launches again so that the app reads it. */
export async function openCameraWithState(
  page: Page,
  storedState: { settings?: Partial<Settings>; preferences?: Partial<Preferences> },
  scenario: Scenario = {},
) {
  await openApp(page, scenario);
  await page.evaluate((entries) => {
    for (const [key, value] of entries)
      fakeServices.storage.entries.set(key, JSON.stringify(value));
  }, Object.entries(storedState));
  await openCamera(page, scenario);
}

export function getPreview(page: Page, outputLabel: 'Vertical' | 'Horizontal') {
  return page.getByRole('img', { name: `${outputLabel} preview` });
}

export async function selectDualLens(page: Page) {
  await page.getByRole('radio', { name: 'Dual lens' }).click();
  await waitForPreview(page);
}

export async function openFormatPicker(page: Page) {
  await pressButton(page, 'Choose format');
  await expect(page.getByRole('radiogroup', { name: 'Formats' })).toBeInViewport();
}

export async function openGuides(page: Page) {
  await pressButton(page, 'Guides');
  await expect(page.getByRole('switch', { name: 'Thirds' })).toBeInViewport();
}

/** Taps the scrim in a corner that no sheet covers. */
export async function closeSheet(page: Page) {
  await page.mouse.click(4, 4);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Drags from the center of `target` by a distance in points. */
export async function dragElement(target: Locator, deltaX: number, deltaY: number) {
  await target.hover();
  const { mouse } = target.page();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
  await mouse.up();
}

/** Holds the center of `preview` until the focus target shows. */
export async function lockFocus(preview: Locator) {
  const page = preview.page();
  await preview.hover();
  await page.mouse.down();
  await expect(getButton(page, 'Auto focus and exposure')).toBeVisible();
  await page.mouse.up();
}
