import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, startRecording, stopRecording, waitForMediaTime } from './app';
import type { Scenario } from '../../../dev/browser/scenario';
import { SAMPLES } from '../../../dev/samples/samples';
import { getSamplePath, SAMPLE_INDICES, type SampleName } from '../../support/sampleTakes';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Waits for the sheet to slide in, because a click would scroll it there instead. */
export async function pressSheetButton(page: Page, name: string) {
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Cancel' })).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openGallery(page: Page, takeCount = SAMPLES.length) {
  return openApp(page, { takeCount }, '/gallery');
}

export async function openSampleTake(page: Page, name: SampleName, scenario: Scenario = {}) {
  await openApp(page, { takeCount: SAMPLE_INDICES[name] + 1, ...scenario }, getSamplePath(name));
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
}

/** Starts on Camera. */
export async function enableLog(page: Page) {
  await pressButton(page, 'Open settings');
  await page.getByRole('switch', { name: 'Record in log' }).click();
  await pressButton(page, 'Back');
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

export async function selectCells(page: Page, cellIndices: number[]) {
  await pressButton(page, 'Select');
  for (const index of cellIndices) await page.getByRole('checkbox').nth(index).click();
}

/** `title` is the file's title on Take Detail, such as "Vertical video". */
export function getVideo(page: Page, title: string) {
  return page.getByRole('button', { name: title, exact: true }).locator('video');
}

export function getPositionSeconds(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

export async function tapScrubber(page: Page, fraction: number) {
  const scrubber = page.getByRole('slider', { name: 'Playback position' });
  const { width, height } = await scrubber.evaluate((element) => element.getBoundingClientRect());
  await scrubber.click({ position: { x: width * fraction, y: height / 2 } });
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
