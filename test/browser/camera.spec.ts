import {
  expect,
  openApp,
  pressButton,
  readTakeRecords,
  recordTake,
  startRecording,
  stopRecording,
  test,
} from './support';
import {
  dragElement,
  getPreview,
  openCamera,
  openFormatPicker,
  selectDualLens,
} from './support/camera';
import { computePixelDifference, readPreviewPixels } from './support/pixels';

test('acceptance 2: dual lens is disabled with a note on a device without it', async ({ page }) => {
  await openCamera(page, { device: 'single-lens' });

  const dualLens = page.getByRole('radio', { name: 'Dual lens' });
  await expect(dualLens).toBeDisabled();
  await expect(dualLens).toContainText('Not supported on this device');
  await expect(page.getByRole('radio', { name: 'Single lens' })).toBeChecked();
});

test('acceptance 3: the 4032×3024 format lists 1700×3024 and 4032×2268', async ({ page }) => {
  await openCamera(page);

  await openFormatPicker(page);

  const row = page.getByRole('radio', { name: /^4032×3024/ });
  await expect(row).toHaveAccessibleName(/vertical 1700×3024, horizontal 4032×2268/);
  await expect(row).toContainText(/1700×3024.*4032×2268/);
});

test('acceptance 5: 4× during a take zooms the vertical frame alone', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openCamera(page);
  await selectDualLens(page);
  await startRecording(page);
  const before = await readPreviewPixels(page);

  await pressButton(page, 'Zoom 4×');

  const after = await readPreviewPixels(page);
  await stopRecording(page);
  expect(computePixelDifference(before.vertical, after.vertical)).toBeGreaterThan(10);
  expect(computePixelDifference(before.horizontal, after.horizontal)).toBeLessThan(1);
  expect(await readTakeRecords(page)).toMatchObject([{ take: { verticalZoom: 4 } }]);
});

for (const [device, container, vertical, horizontal] of [
  ['iphone-13-mini', 'mov', { width: 2268, height: 4032 }, { width: 3024, height: 1700 }],
  // Together these have the pixels of one 3840×2160 frame, which is the encoder's limit.
  ['galaxy-a51', 'mp4', { width: 1728, height: 3072 }, { width: 2304, height: 1296 }],
] as const) {
  test(`records both files on ${device}`, async ({ page }) => {
    await openCamera(page, { device });

    await recordTake(page);

    expect(await readTakeRecords(page)).toMatchObject([
      { take: { status: 'complete', container }, files: [vertical, horizontal] },
    ]);
  });
}

test('an empty format list shows that the camera is unavailable', async ({ page }) => {
  await openApp(page, { fault: 'no-formats' });

  await expect(page.getByRole('heading', { name: 'Camera unavailable' })).toBeVisible();
});

test('a drag up after a tap raises the exposure to at most +2 EV', async ({ page }) => {
  await openCamera(page);
  await getPreview(page, 'Vertical').click();

  await dragElement(getPreview(page, 'Vertical'), 0, -250);

  await expect(page.getByText('+2.0 EV')).toBeVisible();
});

test('a drag on the zoom column zooms between two steps', async ({ page }) => {
  await openCamera(page);
  await selectDualLens(page);
  const thumb = page.getByRole('slider', { name: 'Vertical zoom' });

  await dragElement(thumb, 0, -70);

  await expect(thumb).toHaveText(/^2\.\d×$/);
});
