import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  chooseOption,
  expect,
  getButton,
  openApp,
  pressButton,
  pressSheetButton,
  startRecording,
  test,
  toggleSwitch,
  waitForPrompt,
} from './support';
import {
  getPreview,
  openCamera,
  openFormatPicker,
  openGuides,
  selectDualLens,
} from './support/camera';
import { openErrorScreen } from './support/errorScreen';
import { openGallery, openSampleTake, selectCells } from './support/gallery';
import { openSettingsWithBanner } from './support/settings';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** `arrangeState` opens the app and resolves once the state is on screen. */
function auditState(name: string, arrangeState: (page: Page) => Promise<unknown>) {
  test(`${name} has no axe violations`, async ({ page }) => {
    await arrangeState(page);

    // It retries, because a fading element has low contrast.
    await expect.poll(() => listViolations(page)).toEqual([]);
  });
}

auditState('the first launch', async (page) => {
  await openApp(page, { permissions: undefined });
  await getButton(page, 'Allow Camera').waitFor();
});

auditState('denied camera access', async (page) => {
  await openApp(page, { permissions: 'camera-denied' });
  await getButton(page, 'Open Settings').waitFor();
});

auditState('Camera in portrait, reframing', async (page) => {
  await openCamera(page, { device: 'single-lens', takeCount: 1 });
  await toggleSwitch(page, 'Reframe');
});

auditState('Camera in landscape, in dual lens with a focus point', async (page) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await openCamera(page);
  await selectDualLens(page);
  await getPreview(page, 'Horizontal').click();
});

auditState('Camera with a paused take', async (page) => {
  await openCamera(page);
  await startRecording(page);
  await pressButton(page, 'Pause recording');
});

auditState('the Guides sheet', async (page) => {
  await openCamera(page);
  await openGuides(page);
});

auditState('the Format Picker', async (page) => {
  await openCamera(page);
  await openFormatPicker(page);
});

auditState('an empty Gallery', async (page) => {
  await openGallery(page, 0);
  await page.getByText('No recordings yet').waitFor();
});

auditState('Gallery', async (page) => {
  await openGallery(page, 2);
  await expect(page.getByRole('link')).toHaveCount(2);
});

auditState('multi-select', async (page) => {
  await openGallery(page, 2);
  await selectCells(page, [0]);
});

auditState('Take Detail', (page) => openSampleTake(page, 'withPhotos'));

auditState('full screen', async (page) => {
  await openSampleTake(page, 'withPhotos');
  await pressButton(page, 'Full screen');
});

auditState('the still viewer', async (page) => {
  await openSampleTake(page, 'withPhotos');
  await pressButton(page, 'Vertical photo 1');
});

auditState('a running conversion', async (page) => {
  await openSampleTake(page, 'log');
  await page.evaluate(() => fakeServices.mediaProcessor.suspendConversion());
  await chooseOption(page, 'Both');
  await pressButton(page, 'Convert to Rec.709');
});

auditState('the share prompt', async (page) => {
  await openSampleTake(page, 'withPhotos');
  await chooseOption(page, 'Both');
  await pressButton(page, 'Share');
  await waitForPrompt(page);
});

auditState('the deletion prompt', async (page) => {
  await openSampleTake(page, 'withPhotos');
  await pressButton(page, 'Delete');
  await waitForPrompt(page);
});

auditState('the prompt about library copies', async (page) => {
  await openSampleTake(page, 'alsoInLibrary');
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete whole take');
  await getButton(page, 'Keep in Photos').waitFor();
});

auditState('Settings with a banner', (page) =>
  openSettingsWithBanner(page, { permissions: 'library-denied' }),
);

auditState('an idle device test', async (page) => {
  await openApp(page, {}, '/device-test');
  await getButton(page, 'Test this format').waitFor();
});

auditState('a running device test', async (page) => {
  await openApp(page, {}, '/device-test');
  await pressButton(page, 'Test every format');
  await page.getByRole('progressbar').waitFor();
});

auditState('a failed device test', async (page) => {
  await openApp(page, { fault: 'dropped-frames' }, '/device-test');
  await pressButton(page, 'Test this format');
  await getButton(page, 'Use 3840×2160').waitFor();
});

auditState('an unknown route', async (page) => {
  await openApp(page, {}, '/unknown');
  await page.getByRole('heading', { name: 'Nothing here' }).waitFor();
});

auditState('the error screen', openErrorScreen);
