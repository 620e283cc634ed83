import { act, screen } from 'expo-router/testing-library';

import { getButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';
import { rejectNextCall } from '../support/serviceCalls';
import { setAppState } from '../support/systemEvents';

const INFO_TITLE = 'Settings adjusted';
const ERROR_TITLE = 'Couldn’t save your settings';

const openSettings = () => renderApp({ path: '/settings' });

async function triggerInfoNotice({ user }) {
  await user.press(screen.getByRole('radio', { name: 'H.264' }));
  await user.press(screen.getByRole('switch', { name: 'Record in log' }));
}

async function triggerErrorNotice({ services, user }) {
  rejectNextCall(services.keyValueStore, 'setItem');
  await user.press(screen.getByRole('radio', { name: 'MP4' }));
}

it('announces a banner to a screen reader once', async () => {
  const app = await openSettings();

  await triggerInfoNotice(app);

  expect(app.services.accessibility.announcements).toEqual([
    'Settings adjusted. Codec is now HEVC.',
  ]);
});

it.each([
  [INFO_TITLE, 4000, triggerInfoNotice],
  [ERROR_TITLE, 8000, triggerErrorNotice],
])('shows "%s" for %d ms', async (title, timeoutMs, triggerNotice) => {
  await triggerNotice(await openSettings());

  await advanceTime(timeoutMs - 500);
  expect(screen.getByText(title)).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.queryByText(title)).toBeNull();
});

it('extends the timeout to the system’s accessibility setting', async () => {
  const app = await openSettings();
  app.services.accessibility.minTimeoutMs = 30_000;
  await triggerInfoNotice(app);

  await advanceTime(29_000);

  expect(screen.getByText(INFO_TITLE)).toBeOnTheScreen();
});

it('shows one banner at a time', async () => {
  const app = await openSettings();
  await triggerErrorNotice(app);

  await triggerInfoNotice(app);

  expect(screen.queryByText(INFO_TITLE)).toBeNull();
});

it('shows the next banner on Dismiss', async () => {
  const app = await openSettings();
  await triggerErrorNotice(app);
  await triggerInfoNotice(app);

  await app.user.press(getButton('Dismiss'));

  expect(screen.getByText(INFO_TITLE)).toBeOnTheScreen();
});

it('keeps a banner that appeared in the background until the user returns', async () => {
  const { services, user } = await renderApp();
  await user.press(getButton('Start recording'));
  await advanceTime(500);
  await setAppState('background');
  await act(() => services.captureEngine.simulateStop('background'));
  await advanceTime(10_000);

  await setAppState('active');

  expect(screen.getByText(/Tallwide left the screen/)).toBeOnTheScreen();
});

it('opens the system settings from a banner about missing access', async () => {
  const { services, user } = await renderApp();
  jest
    .spyOn(services.captureEngine, 'startRecording')
    .mockRejectedValue({ code: 'ERR_MICROPHONE_PERMISSION' });
  await user.press(getButton('Start recording'));

  await user.press(getButton('Settings'));

  expect(services.permissions.openSettingsCount).toBe(1);
});

describe('the banner about a take that did not reach Photos', () => {
  async function recordWithLibraryState(state) {
    const app = await renderApp();
    app.services.permissions.setStatus('library', state);
    await setAppState('active');
    for (const name of ['Start recording', 'Stop recording']) {
      await app.user.press(getButton(name));
      await advanceTime(500);
    }
    return app;
  }

  it('requests access that was never requested', async () => {
    const { services, user } = await recordWithLibraryState('undetermined');

    await user.press(getButton('Allow'));

    expect(services.permissions.getStatus('library').state).toBe('granted');
  });

  it('opens the system settings after a denial', async () => {
    const { services, user } = await recordWithLibraryState('denied');

    await user.press(getButton('Settings'));

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('closes once its action is taken', async () => {
    const { user } = await recordWithLibraryState('undetermined');

    await user.press(getButton('Allow'));

    expect(screen.queryByText('Photos access is off.')).toBeNull();
  });
});
