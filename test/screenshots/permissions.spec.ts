import { captureState } from './support/captureState';
import { getButton, openApp, requestAccess, returnToForeground } from '../browser/support';

captureState('permissions-not-asked', (page) => openApp(page, { permissions: undefined }));

captureState('permissions-partly-granted', async (page) => {
  await openApp(page, { permissions: undefined });
  await requestAccess(page, ['Camera']);
});

captureState('permissions-camera-denied', (page) =>
  openApp(page, { permissions: 'camera-denied' }),
);

captureState('permissions-microphone-denied', (page) =>
  openApp(page, { permissions: 'microphone-denied' }),
);

captureState('permissions-library-denied', async (page) => {
  await openApp(page, { permissions: undefined, deniedRequest: 'library' });
  await requestAccess(page, ['Camera', 'Microphone', 'Photos']);
});

captureState('permissions-revoked', async (page) => {
  await openApp(page, {}, '/settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.evaluate(() => {
    fakeServices.permissions.setStatus('camera', 'denied');
    fakeServices.permissions.setStatus('microphone', 'denied');
  });
  await returnToForeground(page);
  await getButton(page, 'Open Settings').waitFor();
});
