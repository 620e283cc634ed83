import type { Page } from '@playwright/test';

import { captureState } from './support/captureState';
import { chooseOption, expect, pressButton, pressSheetButton } from '../browser/support';
import { openGallery, selectCells } from '../browser/support/gallery';

/** Runs `prepareServices` in the page before the app first uses them. */
function prepareLaunch(page: Page, prepareServices: (services: typeof fakeServices) => void) {
  return page.addInitScript(
    `globalThis.onServicesCreated = () => (${prepareServices})(fakeServices);`,
  );
}

async function openFilter(page: Page, filter: string) {
  await openGallery(page);
  await chooseOption(page, filter);
  await expect(page.getByRole('link').first()).toBeVisible();
}

for (const filter of ['All', 'Vertical', 'Horizontal', 'Photos']) {
  captureState(`gallery-${filter.toLowerCase()}`, (page) => openFilter(page, filter));
}

captureState('gallery-loading', async (page) => {
  await prepareLaunch(page, ({ keyValueStore }) => {
    keyValueStore.getAllKeys = () => new Promise(() => {});
  });
  await openGallery(page, 0);
});

captureState('gallery-load-failed', async (page) => {
  await prepareLaunch(page, ({ keyValueStore }) => {
    keyValueStore.getAllKeys = () => Promise.reject(new Error('Simulated read failure'));
  });
  await openGallery(page, 0);
});

captureState('gallery-unreadable-take', async (page) => {
  await prepareLaunch(page, ({ storage }) => {
    storage.entries.set('take/2026-01-01T00:00:00.000Z/corrupt', '{');
  });
  await openGallery(page, 3);
  await expect(page.getByText('3 takes')).toBeVisible();
});

captureState('gallery-empty', (page) => openGallery(page, 0));

captureState('gallery-empty-filter', async (page) => {
  await openGallery(page, 1);
  await chooseOption(page, 'Photos');
  await selectCells(page, [0, 1, 2, 3]);
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 4 files');
  await expect(page.getByText('No photos yet')).toBeVisible();
});

captureState('gallery-failed-and-missing-thumbnail', async (page) => {
  await openFilter(page, 'All');
  await page.getByRole('link').first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Failed')).toBeInViewport();
});

captureState('gallery-multi-select', async (page) => {
  await openFilter(page, 'Vertical');
  await selectCells(page, [0, 2]);
});

captureState('gallery-export-progress', async (page) => {
  await openFilter(page, 'Vertical');
  await page.evaluate(() => {
    const results = [Promise.resolve('asset'), new Promise<string>(() => {})];
    fakeServices.photoLibrary.createAsset = () => results.shift()!;
  });
  await selectCells(page, [0, 1, 2]);
  await pressButton(page, 'Export to Photos');
});

captureState('gallery-deletion-prompt', async (page) => {
  await openFilter(page, 'All');
  await selectCells(page, [0, 1]);
  await pressButton(page, 'Delete');
});

captureState('gallery-deletion-progress', async (page) => {
  await openFilter(page, 'All');
  await page.evaluate(() => {
    const pendingResults = [new Promise<void>(() => {})];
    fakeServices.fileStore.deleteDirectory = async () => pendingResults.shift();
  });
  await selectCells(page, [0, 1]);
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 2 takes');
});
