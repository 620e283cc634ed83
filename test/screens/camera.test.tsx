import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { getButton, getHeading, pressControl } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressAndroidBack, setAppState } from '../support/systemEvents';

async function renderRecording(options = {}) {
  const app = await renderApp(options);
  await pressControl(app.user, 'button', 'Start recording');
  return app;
}

describe('the previews', () => {
  it('are labelled with the size of each file', async () => {
    await renderApp();

    expect(screen.getByText('2268×4032')).toBeOnTheScreen();
    expect(screen.getByText('3024×1700')).toBeOnTheScreen();
  });

  it('stop when Camera loses focus', async () => {
    const { services, user } = await renderApp();

    await pressControl(user, 'button', 'Open settings');

    expect(services.captureEngine.session).toBeNull();
  });

  it('run again when Camera regains focus', async () => {
    const { services, user } = await renderApp();
    await pressControl(user, 'button', 'Open settings');

    await pressControl(user, 'button', 'Back');

    expect(services.captureEngine.session.state).toBe('running');
  });

  it('return after Try again', async () => {
    const { services, user } = await renderApp({ fault: 'camera-unavailable' });
    services.setFault(null);

    await pressControl(user, 'button', 'Try again');

    expect(screen.getByLabelText('Vertical preview')).toBeOnTheScreen();
  });

  it('are replaced by an explanation during an interruption', async () => {
    await renderApp({ fault: 'preview-interrupted' });

    await advanceTime(1000);

    expect(getHeading('Camera interrupted')).toBeOnTheScreen();
    expect(getButton('Start recording')).toBeDisabled();
  });

  it('stay while the camera resumes after the app was in the background', async () => {
    const { services } = await renderApp();
    await act(() => services.captureEngine.simulatePreviewState('interrupted'));
    await setAppState('background');
    await advanceTime(5000);

    await setAppState('active');

    expect(screen.getByLabelText('Vertical preview')).toBeOnTheScreen();
  });
});

describe('the display', () => {
  it('locks to the orientation of gravity', async () => {
    const { services } = await renderApp();

    await act(async () => services.motionSensor.setOrientation('landscapeRight'));

    expect(services.display.lockedOrientation).toBe('landscapeRight');
  });

  it('repeats a lock that was ignored during the screen transition', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.display, 'lockOrientation').mockResolvedValueOnce();
    await act(async () => services.motionSensor.setOrientation('landscapeRight'));

    fireEvent(screen.getByLabelText('Vertical preview'), 'appear');
    await advanceTime(100);

    expect(services.display.lockedOrientation).toBe('landscapeRight');
  });

  it('keeps its orientation during a take', async () => {
    const { services } = await renderRecording();

    await act(async () => services.motionSensor.setOrientation('landscapeRight'));

    expect(services.display.lockedOrientation).toBe('portrait');
  });

  it('stays awake on Camera', async () => {
    const { services } = await renderApp();

    expect([...services.display.keepAwakeTags]).toEqual(['camera']);
  });

  it('is released when Camera loses focus', async () => {
    const { services, user } = await renderApp();

    await pressControl(user, 'button', 'Open settings');

    expect(services.display).toMatchObject({ lockedOrientation: null, keepAwakeTags: new Set() });
  });
});

describe('during a take', () => {
  it('the timer shows the media time', async () => {
    await renderRecording();

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent(/00:02/);
  });

  it.each([
    ['button', 'Open gallery'],
    ['button', 'Open settings'],
    ['button', 'Choose format'],
    ['button', 'Switch camera'],
    ['radio', 'Dual lens'],
  ])('the %s "%s" is disabled', async (role, name) => {
    await renderRecording();

    expect(screen.getByRole(role, { name })).toBeDisabled();
  });

  it('the shutter counts two presses within a second as one photo', async () => {
    const { user } = await renderRecording();

    await pressControl(user, 'button', 'Take photo');
    await pressControl(user, 'button', 'Take photo');

    expect(getButton('Take photo')).toHaveTextContent('1');
  });
});

it.each([
  ['a haptic between takes', renderApp, true],
  ['no haptic during a take', renderRecording, false],
])('a tool plays %s', async (_behavior, renderCamera, expected) => {
  const { services, user } = await renderCamera();

  await pressControl(user, 'switch', 'Torch');

  expect(services.haptics.playedKinds.includes('selection')).toBe(expected);
});

if (Platform.OS === 'android') {
  it.each([
    ['leaves the app between takes', renderApp, 1],
    ['does nothing during a take', renderRecording, 0],
  ])('Android’s Back %s', async (_behavior, renderCamera, expectedExitCount) => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReset();
    await renderCamera();

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(expectedExitCount);
  });
}

it('disables the shutter between takes', async () => {
  await renderApp();

  expect(getButton('Take photo')).toBeDisabled();
});

it('opens the last take from its thumbnail', async () => {
  const { user } = await renderRecording();
  await pressControl(user, 'button', 'Stop recording');

  await pressControl(user, 'button', 'Open last take');

  expect(screen).toHaveSegments(['takes', '[takeId]']);
});

it('refuses a take below 500 MB and says why', async () => {
  await renderRecording({ freeBytes: 499_000_000 });

  expect(screen.getByText(/Recording needs 500 MB free/)).toBeOnTheScreen();
  expect(getButton('Start recording')).toBeEnabled();
});

it.each([
  [{ freeBytes: 600_000_000 }, 'Time left: 1 min'],
  [{ freeBytes: 499_000_000 }, 'Time left: None'],
  [{ fault: 'hot-phone' }, 'Phone: Hot'],
])('with %j reads out "%s" before a take', async (options, expectedLabel) => {
  await renderApp(options);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
