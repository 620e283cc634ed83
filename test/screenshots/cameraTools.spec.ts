import {
  chooseOption,
  expect,
  pressButton,
  startRecording,
  toggleSwitch,
  waitForMediaTime,
} from '../browser/support';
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
  await pressButton(page, 'Switch camera');
});

captureState('camera-reframe', async (page) => {
  await openCamera(page);
  await toggleSwitch(page, 'Reframe');
  await dragElement(getPreview(page, 'Vertical'), 40, 0);
});

captureState('camera-guides-sheet', async (page) => {
  await openCamera(page);
  await openGuides(page);
  await toggleSwitch(page, 'Thirds');
});

captureState('camera-thirds-and-level', async (page) => {
  await openCamera(page);
  await openGuides(page);
  await toggleSwitch(page, 'Thirds');
  await toggleSwitch(page, 'Level');
  await closeSheet(page);
});

captureState('camera-safe-zone', async (page) => {
  await openCamera(page, { scene: 'dusk' });
  await openGuides(page);
  await chooseOption(page, 'TikTok');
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
  await pressButton(page, 'Pause recording');
});

captureState('camera-lock-and-torch', async (page) => {
  await openCamera(page, { scene: 'dusk' });
  await toggleSwitch(page, 'Torch');
  await lockFocus(getPreview(page, 'Horizontal'));
});

captureState('camera-countdown', async (page) => {
  await openCamera(page);
  await pressButton(page, 'Countdown');
  await pressButton(page, 'Countdown');
  await startRecording(page);
});
