import type { Page } from '@playwright/test';

import { captureState } from './support/captureState';
import {
  chooseOption,
  expect,
  openApp,
  pressButton,
  pressSheetButton,
  returnToForeground,
} from '../browser/support';
import { openSampleTake, tapScrubber } from '../browser/support/gallery';
import type { SampleName } from '../support/sampleTakes';

function waitForVideoFrames(page: Page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every((video) => video.readyState >= 2),
  );
}

function captureTake(
  name: string,
  sample: SampleName,
  arrangeState?: (page: Page) => Promise<unknown>,
) {
  captureState(`take-${name}`, async (page) => {
    await openSampleTake(page, sample);
    await arrangeState?.(page);
    await waitForVideoFrames(page);
  });
}

for (const frame of ['Vertical', 'Horizontal', 'Both']) {
  captureTake(frame.toLowerCase(), 'withPhotos', async (page) => {
    await chooseOption(page, frame);
    await tapScrubber(page, 0.38);
  });
}

captureTake('files', 'withPhotos', (page) => page.getByText('2 photos').scrollIntoViewIfNeeded());
captureTake('full-screen', 'withPhotos', (page) => pressButton(page, 'Full screen'));
captureTake('still-viewer', 'withPhotos', (page) => pressButton(page, 'Vertical photo 2'));
captureTake('saved-to-photos', 'withPhotos', (page) => pressButton(page, 'Save to Photos'));
captureTake('partial', 'partial');
captureTake('failed', 'failed');
captureTake('file-missing', 'verticalMissing');
captureTake('file-missing-both', 'verticalMissing', (page) => chooseOption(page, 'Both'));
captureTake('only-in-photos', 'onlyInLibrary');
captureTake('deletion-prompt', 'withPhotos', (page) => pressButton(page, 'Delete'));

captureTake('full-screen-both', 'dual', async (page) => {
  await chooseOption(page, 'Both');
  await pressButton(page, 'Full screen');
});

captureTake('still-zoomed', 'withPhotos', async (page) => {
  await pressButton(page, 'Horizontal photo 1');
  await page.getByRole('img', { name: 'Horizontal photo 1' }).dblclick();
});

captureTake('share-prompt', 'dual', async (page) => {
  await chooseOption(page, 'Both');
  await pressButton(page, 'Share');
});

captureTake('converting', 'log', async (page) => {
  await page.evaluate(() => fakeServices.mediaProcessor.suspendConversion());
  await chooseOption(page, 'Both');
  await pressButton(page, 'Convert to Rec.709');
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
});

captureTake('rec709', 'log', async (page) => {
  await pressButton(page, 'Convert to Rec.709');
  await expect(page.getByRole('radio', { name: 'Rec.709' })).toBeChecked();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

captureTake('only-in-icloud', 'onlyInLibrary', async (page) => {
  await page.evaluate(() => {
    for (const asset of fakeServices.storage.assets.values()) asset.isInCloud = true;
  });
  await returnToForeground(page);
});

captureTake('no-photos-access', 'onlyInLibrary', async (page) => {
  await page.evaluate(() => fakeServices.permissions.setStatus('library', 'denied'));
  await returnToForeground(page);
});

captureTake('library-deletion-prompt', 'alsoInLibrary', async (page) => {
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete whole take');
});

captureState('take-not-found', (page) => openApp(page, { takeCount: 0 }, '/takes/unknown'));
