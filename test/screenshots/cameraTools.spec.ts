import { expect, startRecording, waitForMediaTime } from '../browser/support';
import { captureState } from './support/captureState';
import {
  closeSheet,
  dragElement,
  getPreview,
  lockFocus,
  openCamera,
  openGuides,
  selectDualLens,
} from '../browser/support/camera';

captureState('camera-front', async (page) => {
  await openCamera(page);
  await selectDualLens(page);
  await page.getByRole('button', { name: 'Switch camera' }).click();
});

captureState('camera-reframe', async (page) => {
  await openCamera(page);
  await page.getByRole('switch', { name: 'Reframe' }).click();
  await dragElement(getPreview(page, 'Vertical'), 40, 0);
});

captureState('camera-guides-sheet', async (page) => {
  await openCamera(page);
  await openGuides(page);
  await page.getByRole('switch', { name: 'Thirds' }).click();
});

captureState('camera-thirds-and-level', async (page) => {
  await openCamera(page);
  await openGuides(page);
  await page.getByRole('switch', { name: 'Thirds' }).click();
  await page.getByRole('switch', { name: 'Level' }).click();
  await closeSheet(page);
});

captureState('camera-safe-zone', async (page) => {
  await openCamera(page, { scene: 'dusk' });
  await openGuides(page);
  await page.getByRole('radio', { name: 'TikTok' }).click();
  await closeSheet(page);
});

captureState('camera-audio-clipping', async (page) => {
  await openCamera(page, { fault: 'microphone-clipping' });
  await expect(page.getByText('Too loud')).toBeVisible();
});

captureState('camera-external-microphone', (page) =>
  openCamera(page, { fault: 'microphone-unplugged' }),
);

captureState('camera-paused', async (page) => {
  await openCamera(page);
  await startRecording(page);
  await waitForMediaTime(page, 1000);
  await page.getByRole('button', { name: 'Pause recording' }).click();
});

captureState('camera-lock-and-torch', async (page) => {
  await openCamera(page, { scene: 'dusk' });
  await page.getByRole('switch', { name: 'Torch' }).click();
  await lockFocus(getPreview(page, 'Horizontal'));
});

captureState('camera-countdown', async (page) => {
  await openCamera(page);
  await page.getByRole('button', { name: 'Countdown' }).click();
  await page.getByRole('button', { name: 'Countdown' }).click();
  await startRecording(page);
});
