import { expect, extendBannerTimeout, pressButton } from '../browser/support';
import { captureState } from './support/captureState';
import {
  openCamera,
  openCameraWithState,
  openFormatPicker,
  selectDualLens,
} from '../browser/support/camera';

captureState('format-picker-single-lens', async (page) => {
  await openCamera(page);
  await openFormatPicker(page);
});

captureState('format-picker-dual-lens', async (page) => {
  await openCamera(page);
  await selectDualLens(page);
  await openFormatPicker(page);
});

captureState('format-picker-front-camera', async (page) => {
  await openCamera(page);
  await pressButton(page, 'Switch camera');
  await openFormatPicker(page);
});

captureState('format-picker-stabilized', async (page) => {
  await openCameraWithState(page, { settings: { stabilization: 'standard', logEnabled: true } });
  await openFormatPicker(page);
});

captureState('format-picker-log-off', async (page) => {
  await openCameraWithState(page, { settings: { logEnabled: true } });
  await openFormatPicker(page);
  await extendBannerTimeout(page);
  await page.getByRole('radio', { name: /^3264×2448/ }).click();
  await expect(page.getByRole('alert')).toContainText('Log is off');
});
