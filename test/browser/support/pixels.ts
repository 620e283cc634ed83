import type { Locator, Page } from '@playwright/test';

import { readTakeRecords } from './app';

/** Loads one video of the newest take into an element of its own, outside the app. */
export async function loadRecordedVideo(page: Page, outputKind: 'vertical' | 'horizontal') {
  const [{ files }] = await readTakeRecords(page);
  const { id, localPath } = files.find(({ kind }) => kind === outputKind);
  await page.evaluate(
    async ([testId, path]) => {
      const video = document.body.appendChild(document.createElement('video'));
      video.dataset.testid = testId;
      video.src = fakeServices.fileStore.getUri(path);
      video.currentTime = 0.01;
      await new Promise((resolve) => video.addEventListener('seeked', resolve));
    },
    [id, localPath],
  );
  return page.getByTestId(id);
}

/** Returns the RGBA values that a `video` or `canvas` element shows, scaled to 48×48. */
function readPixels(source: Locator): Promise<number[]> {
  return source.evaluate((element: HTMLVideoElement | HTMLCanvasElement) => {
    const context = new OffscreenCanvas(48, 48).getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(element, 0, 0, 48, 48);
    return [...context.getImageData(0, 0, 48, 48).data];
  });
}

/** Reads the first frame of both videos of the newest take. */
export async function readRecordedPixels(page: Page) {
  return {
    vertical: await readPixels(await loadRecordedVideo(page, 'vertical')),
    horizontal: await readPixels(await loadRecordedVideo(page, 'horizontal')),
  };
}

/** Reads the next frame of both previews. */
export async function readPreviewPixels(page: Page) {
  // Timers fire in order, so the previews' 50 ms interval has run by then, however slow the page is.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)));
  return {
    vertical: await readPixels(page.getByTestId('vertical-preview-canvas')),
    horizontal: await readPixels(page.getByTestId('horizontal-preview-canvas')),
  };
}

/** Returns the mean absolute difference of two images, from 0 to 255. */
export function computePixelDifference(first: number[], second: number[]): number {
  const sum = first.reduce((total, value, index) => total + Math.abs(value - second[index]), 0);
  return sum / first.length;
}
