import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

describe('the launch', () => {
  function launchWithPermissionDelay(delayMs) {
    SplashScreen.hide.mockClear();
    const services = createFakeServices({ permissions: 'granted' });
    services.permissions.getPermissionStatus = (kind) =>
      new Promise((resolve) => setTimeout(resolve, delayMs, services.permissions.getStatus(kind)));
    return renderApp({ services });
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
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  it('reaches Camera when the settings cannot be read', async () => {
    const services = createFakeServices({ permissions: 'granted' });
    jest
      .spyOn(services.keyValueStore, 'getItem')
      .mockRejectedValue(new Error('Database is locked'));

    await renderApp({ services });

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('a new Android activity', () => {
  it('starts the camera again', async () => {
    const { remountApp } = await renderApp();

    await remountApp();

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it('finds the access that was granted since the previous one', async () => {
    const { remountApp, services } = await renderApp({ permissions: 'camera-denied' });
    services.permissions.setStatus('camera', 'granted');

    await remountApp();

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('the error boundary', () => {
  async function launchWithFailingEffect() {
    const services = createFakeServices({ permissions: 'granted' });
    jest.spyOn(services.motionSensor, 'addGravityListener').mockImplementationOnce(() => {
      throw new Error('Simulated failure in an effect');
    });
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp({ services });
    logError.mockRestore();
    return app;
  }

  it('replaces a screen that throws', async () => {
    await launchWithFailingEffect();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('restores Camera on Try again', async () => {
    const { user } = await launchWithFailingEffect();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('an unknown route', () => {
  it('leads back to Camera', async () => {
    const { user } = await renderApp({ path: '/unknown' });

    await user.press(screen.getByRole('button', { name: 'Open Camera' }));

    expect(screen).toHavePathname('/');
  });
});
