import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { setAppState } from '../support/systemEvents';

/** One path for each route file, so that a new route fails these tests until it is guarded. */
const GUARDED_PATHS = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx') && !/^(_layout|permissions)\./.test(fileName))
  .map((fileName) => `/${fileName.replace(/(index)?\.tsx$|[[\]+]/g, '')}`);

async function requestAccess(names, options = {}) {
  const app = await renderApp({ permissions: undefined, ...options });
  for (const name of names) await app.user.press(getButton(`Allow ${name}`));
  return app;
}

describe('the guard', () => {
  it.each(GUARDED_PATHS)('redirects a link to %s', async (path) => {
    await renderApp({ path, permissions: 'camera-denied' });

    expect(screen).toHavePathname('/permissions');
  });

  it.each(GUARDED_PATHS)('blocks navigation to %s', async (path) => {
    await renderApp({ permissions: 'microphone-denied' });

    await act(async () => router.navigate(path));

    expect(screen).toHavePathname('/permissions');
  });

  it('does not require the photo library', async () => {
    await renderApp({ permissions: 'library-denied' });

    expect(screen).toHavePathname('/');
  });

  it.each(['camera', 'microphone'])('detects on foreground that %s was revoked', async (kind) => {
    const { services } = await renderApp({ path: '/settings' });
    services.permissions.setStatus(kind, 'denied');

    await setAppState('active');

    expect(screen).toHavePathname('/permissions');
  });

  it('releases the camera when access is revoked', async () => {
    const { services } = await renderApp();
    services.permissions.setStatus('microphone', 'denied');

    await setAppState('active');

    expect(services.captureEngine.session).toBeNull();
  });

  it('detects on foreground that access was granted in the system settings', async () => {
    const { services } = await renderApp({ permissions: 'camera-denied' });
    services.permissions.setStatus('camera', 'granted');

    await setAppState('active');

    expect(getButton('Continue')).toBeEnabled();
  });
});

describe('the first launch', () => {
  it('offers one button for each permission', async () => {
    await requestAccess([]);

    expect(
      screen.getAllByRole('button', { name: /^Allow (Camera|Microphone|Photos)$/ }),
    ).toHaveLength(3);
  });

  it('marks a granted permission', async () => {
    await requestAccess(['Camera']);

    expect(screen.getByLabelText('Camera allowed')).toBeOnTheScreen();
  });

  it.each(['Camera', 'Microphone'])('disables Continue with only %s and Photos', async (name) => {
    await requestAccess([name, 'Photos']);

    expect(getButton('Continue')).toBeDisabled();
  });

  it('still offers Photos once the required access is granted', async () => {
    await requestAccess(['Camera', 'Microphone']);

    expect(getButton('Allow Photos')).toBeEnabled();
  });

  it('continues to Camera without Photos', async () => {
    const { user } = await requestAccess(['Camera', 'Microphone']);

    await user.press(getButton('Continue'));

    expect(getButton('Start recording')).toBeEnabled();
  });

  it('removes the gate from the history', async () => {
    const { user } = await requestAccess(['Camera', 'Microphone']);

    await user.press(getButton('Continue'));

    expect(router.canGoBack()).toBe(false);
  });
});

describe('a denied permission', () => {
  it.each([
    ['Camera', 'camera', 'Camera access is off'],
    ['Microphone', 'microphone', 'Microphone access is off'],
    ['Photos', 'library', 'Takes stay in the app folder'],
  ])('is explained for %s', async (name, deniedRequest, expectedText) => {
    await requestAccess([name], { deniedRequest });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    const { services } = await requestAccess(['Camera'], { deniedRequest: 'camera' });

    expect(services.accessibility.announcements).toEqual([
      'Camera access is\u00A0off. Tallwide can’t record without it. Turn it on in Settings, then come back.',
    ]);
  });

  it('leads to the system settings', async () => {
    const { services, user } = await renderApp({ permissions: 'camera-denied' });

    await user.press(getButton('Open Settings'));

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('can be requested again while the system still prompts', async () => {
    const { user } = await renderApp({
      prepareServices: ({ permissions }) => permissions.setStatus('camera', 'denied', true),
    });

    await user.press(getButton('Allow Camera'));

    expect(getButton('Continue')).toBeEnabled();
  });
});
