import {
  expect,
  extendBannerTimeout,
  getButton,
  openApp,
  pressButton,
  startRecording,
  waitForMediaTime,
} from '../browser/support';
import { captureState } from './support/captureState';
import {
  dragElement,
  getPreview,
  openCamera,
  openCameraWithState,
  selectDualLens,
} from '../browser/support/camera';

captureState('camera-starting', async (page) => {
  await openCamera(page);
  await page.evaluate(() => {
    fakeServices.captureEngine.startPreview = () => new Promise(() => {});
  });
  await pressButton(page, 'Switch camera');
});

captureState('camera-ready', async (page) => {
  await openCamera(page, { takeCount: 1 });
  await expect(getButton(page, 'Open last take')).toBeVisible();
});

captureState('camera-recording', async (page) => {
  await openCamera(page, { takeCount: 1 });
  await startRecording(page);
  await pressButton(page, 'Take photo');
  await waitForMediaTime(page, 1000);
});

captureState('camera-saving', async (page) => {
  await openCamera(page);
  await startRecording(page);
  await waitForMediaTime(page, 1000);
  await page.evaluate(() => {
    fakeServices.captureEngine.stopRecording = () => fakeServices.captureEngine.pauseRecording();
  });
  await pressButton(page, 'Stop recording');
});

captureState('camera-dual-lens', async (page) => {
  await openCamera(page, { scene: 'noon', takeCount: 1 });
  await selectDualLens(page);
  await pressButton(page, 'Zoom 2×');
});

captureState('camera-stacked', (page) =>
  openCameraWithState(page, { preferences: { previewLayout: 'stacked' } }),
);

captureState('camera-stacked-dual-lens-recording', async (page) => {
  await openCameraWithState(
    page,
    {
      preferences: { previewLayout: 'stacked' },
      settings: { lastMode: 'dual', stabilization: 'standard' },
    },
    { scene: 'noon' },
  );
  await startRecording(page);
  await waitForMediaTime(page, 1000);
});

captureState('camera-dual-lens-unsupported', (page) =>
  openCamera(page, { device: 'single-lens', scene: 'dusk' }),
);

captureState('camera-focus-and-exposure', async (page) => {
  await openCamera(page, { scene: 'noon' });
  await getPreview(page, 'Vertical').click();
  await dragElement(getPreview(page, 'Vertical'), 0, -70);
});

captureState('camera-log', async (page) => {
  await openCameraWithState(
    page,
    { settings: { logEnabled: true, stabilization: 'cinematic' } },
    { scene: 'desert' },
  );
});

captureState('camera-storage-low', async (page) => {
  await openCamera(page, { freeMb: 900 });
  await extendBannerTimeout(page);
  await startRecording(page);
  await expect(page.getByRole('alert')).toContainText('Storage is running out');
});

captureState('camera-storage-refused', async (page) => {
  await openCamera(page, { freeMb: 400 });
  await extendBannerTimeout(page);
  await startRecording(page);
  await expect(page.getByRole('alert')).toContainText('500 MB');
});

captureState('camera-hot-phone', (page) => openCamera(page, { fault: 'hot-phone' }));

captureState('camera-dropped-frames', async (page) => {
  await openCamera(page, { fault: 'dropped-frames' });
  await extendBannerTimeout(page);
  await startRecording(page);
  await expect(page.getByRole('alert')).toContainText('Frames are being dropped');
});

captureState('camera-interrupted', async (page) => {
  await openApp(page, { fault: 'preview-interrupted' });
  await expect(page.getByRole('heading', { name: 'Camera interrupted' })).toBeVisible();
});

captureState('camera-unavailable', async (page) => {
  await openApp(page, { fault: 'camera-unavailable' });
  await expect(getButton(page, 'Try again')).toBeVisible();
});

captureState('camera-no-formats', async (page) => {
  await openApp(page, { fault: 'no-formats' });
  await expect(getButton(page, 'Try again')).toBeVisible();
});
