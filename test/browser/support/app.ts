import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from './controls';
import type { Scenario } from '../../../dev/browser/scenario';
import type { TakeRecord } from '../../../src/takes/schema';
import { isTakeKey } from '../../../src/takes/takeKey';

/**
 * Launches the app at `path`, with every permission granted unless `scenario.permissions` is
 * present. A second call on the same page relaunches on the same storage.
 */
export async function openApp(page: Page, scenario: Scenario = {}, path = '/') {
  const parameters = Object.entries({ permissions: 'granted', ...scenario })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  await page.goto(`${path}?${new URLSearchParams(parameters)}`);
  await page.waitForFunction(() => 'fakeServices' in globalThis);
}

/** Emits the app state changes of leaving for another app and coming back. */
export function returnToForeground(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Starts on the permissions screen. Each name is a label there, such as "Camera". */
export async function requestAccess(page: Page, names: string[]) {
  for (const name of names) await pressButton(page, `Allow ${name}`);
}

/** Keeps each later banner until the test times out, so that a slow machine cannot miss it. */
export function extendBannerTimeout(page: Page) {
  return page.evaluate(() => (fakeServices.accessibility.minTimeoutMs = 120_000));
}

export async function waitForPreview(page: Page) {
  await expect(getButton(page, 'Start recording')).toBeEnabled();
}

export async function startRecording(page: Page) {
  await pressButton(page, 'Start recording');
}

/** Waits until the active take holds at least `durationMs` of media. */
export async function waitForMediaTime(page: Page, durationMs: number) {
  await page.waitForFunction(
    (minMs) => (fakeServices.captureEngine.recorder?.getProgress().durationMs ?? -1) >= minMs,
    durationMs,
  );
}

/** Resolves once the take is finalized. Its thumbnails and library copies may still follow. */
export async function stopRecording(page: Page) {
  await pressButton(page, 'Stop recording');
  await waitForPreview(page);
}

/** Records at least `durationMs` on Camera. */
export async function recordTake(page: Page, durationMs = 1000) {
  await startRecording(page);
  await waitForMediaTime(page, durationMs);
  await stopRecording(page);
}

/** Records about 2 s, with a shutter press in the middle. */
export async function recordTakeWithPhoto(page: Page) {
  await startRecording(page);
  await waitForMediaTime(page, 1000);
  await pressButton(page, 'Take photo');
  const { durationMs } = await page.evaluate(() =>
    fakeServices.captureEngine.recorder.getProgress(),
  );
  await waitForMediaTime(page, durationMs + 1000);
  await stopRecording(page);
}

/** Reads the key-value store. The newest take comes first. */
export async function readTakeRecords(page: Page): Promise<TakeRecord[]> {
  const entries = await page.evaluate(() => [...fakeServices.storage.entries]);
  return entries
    .filter(([key]) => isTakeKey(key))
    .sort()
    .reverse()
    .map(([, json]) => JSON.parse(json));
}

/** Lists every file under the document directory, thumbnails included. */
export function listFilePaths(page: Page) {
  return page.evaluate(() => [...fakeServices.storage.files.keys()]);
}
