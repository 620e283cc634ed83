import { expect, type Locator, type Page } from '@playwright/test';

import { openApp } from './app';
import { getButton, pressButton } from './controls';
import type { Scenario } from '../../../dev/browser/scenario';
import { SAMPLES } from '../../../dev/samples/samples';
import { getSamplePath, SAMPLE_INDICES, type SampleName } from '../../support/sampleTakes';

export function openGallery(page: Page, takeCount = SAMPLES.length) {
  return openApp(page, { takeCount }, '/gallery');
}

export async function openSampleTake(page: Page, name: SampleName, scenario: Scenario = {}) {
  await openApp(page, { takeCount: SAMPLE_INDICES[name] + 1, ...scenario }, getSamplePath(name));
  await expect(getButton(page, 'Delete')).toBeVisible();
}

export async function selectCells(page: Page, cellIndices: number[]) {
  await pressButton(page, 'Select');
  for (const index of cellIndices) await page.getByRole('checkbox').nth(index).click();
}

/** `title` is the file's title on Take Detail, such as "Vertical video". */
export function getVideo(page: Page, title: string) {
  return getButton(page, title).locator('video');
}

export function getPositionSeconds(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

export async function tapScrubber(page: Page, fraction: number) {
  const scrubber = page.getByRole('slider', { name: 'Playback position' });
  const { width, height } = await scrubber.evaluate((element) => element.getBoundingClientRect());
  await scrubber.click({ position: { x: width * fraction, y: height / 2 } });
}
