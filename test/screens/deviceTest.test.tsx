import { screen } from 'expo-router/testing-library';

import { getButton, getHeading } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

/** The warm-up and the clip of one format. */
const FORMAT_DURATION_MS = 3750;

async function runTestFor(durationMs, { buttonName = 'Test this format', ...options } = {}) {
  const app = await renderApp({ path: '/device-test', ...options });
  await app.user.press(getButton(buttonName));
  await advanceTime(durationMs);
  return app;
}

it('opens from Settings', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await user.press(getButton('Test this phone'));

  expect(screen).toHavePathname('/device-test');
});

it('reports a camera that lists no format', async () => {
  await renderApp({ path: '/device-test', fault: 'no-formats' });

  expect(getHeading('Camera unavailable')).toBeOnTheScreen();
});

describe('a running test', () => {
  it('counts the formats', async () => {
    await runTestFor(FORMAT_DURATION_MS, {
      device: 'single-lens',
      buttonName: 'Test every format',
    });

    expect(screen.getByText('Testing 2 of 4')).toBeOnTheScreen();
  });

  it('keeps the display awake and its orientation locked', async () => {
    const { services } = await runTestFor(1000);

    expect(services.display).toEqual({
      keepAwakeTags: new Set(['deviceTest']),
      lockedOrientation: 'portrait',
    });
  });

  it.each(['Cancel', 'Back'])('stops recording and deletes its files on %s', async (name) => {
    const { services, user } = await runTestFor(3000);

    await user.press(getButton(name));

    expect(services.captureEngine.recorder).toBeNull();
    expect([...services.storage.files.keys()]).toEqual([]);
  });

  it('waits for a cancelled run to release the camera', async () => {
    const { services, user } = await runTestFor(1000);
    const { captureEngine } = services;
    jest.spyOn(captureEngine, 'stopPreview').mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await captureEngine.stopPreview();
    });
    await user.press(getButton('Cancel'));

    await user.press(getButton('Test this format'));
    await advanceTime(1000 + FORMAT_DURATION_MS);

    expect(getHeading('This phone keeps up')).toBeOnTheScreen();
  });
});

describe('a finished test', () => {
  it('announces its verdict', async () => {
    const { services } = await runTestFor(FORMAT_DURATION_MS);

    expect(services.accessibility.announcements).toEqual([
      'This phone keeps up. Both videos are the listed size, in sync, with no dropped frames.',
    ]);
  });

  it('releases the display', async () => {
    const { services } = await runTestFor(1000);

    await advanceTime(FORMAT_DURATION_MS);

    expect(services.display).toEqual({ keepAwakeTags: new Set(), lockedOrientation: null });
  });

  it('shares its report as text', async () => {
    const { services, user } = await runTestFor(FORMAT_DURATION_MS);

    await user.press(getButton('Share report'));

    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringMatching(/^Tallwide [\d.]+ on (iOS|Android).*\n\nThis phone keeps up\./),
    ]);
  });

  it('expands the measurements of another format', async () => {
    const { user } = await runTestFor(2 * FORMAT_DURATION_MS, { fault: 'dropped-frames' });

    await user.press(getButton('3840×2160 · Single lens'));

    expect(screen.getByText('2160×3840, as listed')).toBeOnTheScreen();
  });

  it('opens Camera in the suggested format', async () => {
    const { services, user } = await runTestFor(2 * FORMAT_DURATION_MS, {
      fault: 'dropped-frames',
    });

    await user.press(getButton('Use 3840×2160'));

    expect(services.captureEngine.session.plan.vertical.outputSize).toEqual({
      width: 2160,
      height: 3840,
    });
  });

  it('leaves dual lens for a suggested single-lens format', async () => {
    const { user } = await runTestFor(FORMAT_DURATION_MS, {
      settings: { lastMode: 'dual', lastFormatIds: { both: 'both-1920x1080' } },
      prepareServices: ({ captureEngine }) =>
        jest
          .spyOn(captureEngine, 'startPreview')
          .mockRejectedValueOnce({ code: 'ERR_UNSUPPORTED_PLAN' }),
    });

    await user.press(getButton('Use 4032×3024'));

    expect(screen.getByRole('radio', { name: 'Single lens' })).toBeChecked();
  });
});

describe('an interrupted test', () => {
  it('names the cause', async () => {
    await runTestFor(FORMAT_DURATION_MS, { fault: 'interruption' });

    expect(screen.getByText('A call interrupted the take.')).toBeOnTheScreen();
  });

  it('runs again on Try again', async () => {
    const { services, user } = await runTestFor(FORMAT_DURATION_MS, { fault: 'interruption' });
    services.setFault(null);

    await user.press(getButton('Try again'));
    await advanceTime(FORMAT_DURATION_MS);

    expect(getHeading('This phone keeps up')).toBeOnTheScreen();
  });

  it('leaves no file or Gallery entry after the process is killed', async () => {
    const { services } = await runTestFor(3000);
    const relaunchedServices = services.relaunchApp();
    // A killed process runs no cleanup.
    jest.spyOn(services.fileStore, 'deleteDirectory').mockResolvedValue();
    screen.unmount();

    await renderApp({ path: '/gallery', services: relaunchedServices });

    expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
    expect([...services.storage.files.keys()]).toEqual([]);
  });
});
