import { expect, type Page } from '@playwright/test';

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

export async function startRecording(page: Page) {
  await page.getByRole('button', { name: 'Start recording' }).click();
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
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
}

/** Records at least `durationMs` on Camera. */
export async function recordTake(page: Page, durationMs = 1000) {
  await startRecording(page);
  await waitForMediaTime(page, durationMs);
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
