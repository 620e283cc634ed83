import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { getButton, getHeading } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

describe('the launch', () => {
  function launchWithPermissionDelay(delayMs) {
    SplashScreen.hide.mockClear();
    return renderApp({
      prepareServices({ permissions }) {
        permissions.getPermissionStatus = (kind) =>
          new Promise((resolve) => setTimeout(resolve, delayMs, permissions.getStatus(kind)));
      },
    });
  }

  it('shows only the splash screen until the permissions are known', async () => {
    await launchWithPermissionDelay(1000);

    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('replaces the splash screen with Camera', async () => {
    await launchWithPermissionDelay(1000);

    await advanceTime(1000);

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(getButton('Start recording')).toBeOnTheScreen();
  });

  it('reaches Camera when the settings cannot be read', async () => {
    await renderApp({
      prepareServices: ({ keyValueStore }) =>
        jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('Database is locked')),
    });

    expect(getButton('Start recording')).toBeEnabled();
  });
});

describe('a new Android activity', () => {
  it('starts the camera again', async () => {
    const { remountApp } = await renderApp();

    await remountApp();

    expect(getButton('Start recording')).toBeEnabled();
  });

  it('finds the access that was granted since the previous one', async () => {
    const { remountApp, services } = await renderApp({ permissions: 'camera-denied' });
    services.permissions.setStatus('camera', 'granted');

    await remountApp();

    expect(getButton('Start recording')).toBeEnabled();
  });
});

describe('the error boundary', () => {
  async function launchWithFailingEffect() {
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp({
      prepareServices: ({ motionSensor }) =>
        jest.spyOn(motionSensor, 'addGravityListener').mockImplementationOnce(() => {
          throw new Error('Simulated failure in an effect');
        }),
    });
    logError.mockRestore();
    return app;
  }

  it('replaces a screen that throws', async () => {
    await launchWithFailingEffect();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('restores Camera on Try again', async () => {
    const { user } = await launchWithFailingEffect();

    await user.press(getButton('Try again'));

    expect(getButton('Start recording')).toBeEnabled();
  });
});

describe('an unknown route', () => {
  it('leads back to Camera', async () => {
    const { user } = await renderApp({ path: '/unknown' });

    await user.press(getButton('Open Camera'));

    expect(screen).toHavePathname('/');
  });
});
