import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';

import { getButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';
import { listStoredRecords } from '../support/storedData';
import { setAppState } from '../support/systemEvents';

const getOption = (name) => screen.getByRole(/radio|switch/, { name });

function openSettings({ settings = {}, formatId = undefined, ...options } = {}) {
  return renderApp({
    ...options,
    path: '/settings',
    settings: { ...settings, lastFormatIds: { wide: formatId } },
  });
}

function listOptions(groupName) {
  return within(screen.getByLabelText(groupName))
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel);
}

/** Returns to Camera, records a take with one photo and resolves with its stored record. */
async function recordTake({ services, user }) {
  for (const name of ['Back', 'Start recording', 'Take photo', 'Stop recording']) {
    await user.press(getButton(name));
    await advanceTime(500);
  }
  await advanceTime(5000);
  return listStoredRecords({ services })[0];
}

describe('a changed setting', () => {
  it.each([
    'H.264',
    'MP4',
    '24',
    /^Standard/,
    'Record in log',
    'Convert log to Rec.709 on save',
    'App folder',
    'HEIF',
  ])('survives a relaunch: %s', async (name) => {
    const { services, user } = await openSettings();
    await user.press(screen.getByRole(/radio|switch/, { name, checked: false }));
    screen.unmount();

    await renderApp({ path: '/settings', services: services.relaunchApp() });

    expect(getOption(name)).toBeChecked();
  });

  it.each([
    ['H.264', { codec: 'h264' }],
    ['MP4', { container: 'mp4' }],
    ['24', { fps: 24 }],
    [/^Standard/, { stabilization: 'standard' }],
    ['Record in log', { isLog: true }],
  ])('applies to the next take: %s', async (name, expectedTake) => {
    const app = await openSettings();

    await app.user.press(getOption(name));

    expect((await recordTake(app)).take).toMatchObject(expectedTake);
  });

  it.each([
    ['Convert log to Rec.709 on save', { kind: 'converted' }],
    ['App folder', { kind: 'vertical', photoLibraryId: null }],
    ['Photos', { kind: 'vertical', localPath: null }],
    ['HEIF', { kind: 'photo', localPath: expect.stringMatching(/\.heic$/) }],
  ])('applies to the files of the next take: %s', async (name, expectedFile) => {
    const app = await openSettings({ settings: { logEnabled: true } });

    await app.user.press(getOption(name));

    expect((await recordTake(app)).files).toContainEqual(expect.objectContaining(expectedFile));
  });
});

describe('the options', () => {
  it.each([
    ['wide-4032x3024', ['24', '25', '30']],
    ['wide-1920x1080', ['24', '25', '30', '50', '60']],
  ])('list the frame rates of %s', async (formatId, expected) => {
    await openSettings({ formatId });

    expect(listOptions('Frame rate')).toEqual(expected);
  });

  it.each([
    ['Off', 'No crop', '2268×4032 · 3024×1700'],
    ['Standard', '≈10% crop', '2040×3628 · 2722×1530'],
    ['Cinematic', '≈15% crop', '1928×3426 · 2570×1444'],
    ['Cinematic Extended', '≈20% crop', '1814×3226 · 2418×1360'],
  ])('show the crop and file sizes of stabilization mode %s', async (name, crop, sizes) => {
    await openSettings();

    expect(getOption(name)).toHaveTextContent(`${name}${sizes}${crop}`);
  });

  it.each([
    ['MOV', { device: 'galaxy-a51' }],
    ['HEIF', { device: 'galaxy-a51' }],
    ['H.264', { settings: { logEnabled: true } }],
    ['Standard', { formatId: 'wide-3264x2448' }],
    ['Convert log to Rec.709 on save', { device: 'single-lens' }],
  ])('omit %s with %j', async (label, options) => {
    await openSettings(options);

    expect(screen.getByText('Codec')).toBeOnTheScreen();
    expect(screen.queryByText(label)).toBeNull();
  });

  it.each([
    [{ device: 'galaxy-a51' }, 'The only one this phone writes'],
    [{ settings: { logEnabled: true } }, 'The only one that records log'],
    [
      { formatId: 'wide-3264x2448' },
      'This format has no stabilization. For that, choose 4032×3024.',
    ],
    [{ formatId: 'wide-3264x2448' }, 'This format has no log. For that, choose 4032×3024.'],
    [
      { settings: { cameraFacing: 'front' } },
      'This format has no log. For that, choose 4032×3024 with the main camera in Single lens.',
    ],
    [{ device: 'single-lens' }, 'This camera doesn’t offer log.'],
  ])('explain a limit of %j: %s', async (options, expectedText) => {
    await openSettings(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('show the file sizes of the current orientation', async () => {
    const { services } = await openSettings();

    act(() => services.motionSensor.setOrientation('landscapeLeft'));

    expect(getOption('Standard')).toHaveTextContent(/1530×2722 · 3628×2040/);
  });

  it('disable log on a format without it', async () => {
    await openSettings({ formatId: 'wide-3264x2448' });

    expect(getOption('Record in log')).toBeDisabled();
  });

  it('appear after Try again once the camera lists a format', async () => {
    const { services, user } = await openSettings({ fault: 'no-formats' });
    services.setFault(null);

    await user.press(getButton('Try again'));

    expect(listOptions('Codec')).toEqual(['HEVC', 'H.264']);
  });
});

describe('without library access', () => {
  const permissions = 'library-denied';

  it.each(['Photos', 'Both'])('the %s target is disabled', async (name) => {
    await openSettings({ permissions });

    expect(getOption(name)).toBeDisabled();
  });

  it('App folder is selected', async () => {
    await openSettings({ permissions });

    expect(getOption('App folder')).toBeChecked();
  });

  it('a press on App folder stores it', async () => {
    const { services, user } = await openSettings({ permissions });

    await user.press(getOption('App folder'));

    expect(JSON.parse(services.storage.entries.get('settings')).saveTarget).toBe('app');
  });

  it('the stored target returns with the access', async () => {
    const { services } = await openSettings({ permissions, settings: { saveTarget: 'photos' } });
    services.permissions.setStatus('library', 'granted');

    await setAppState('active');

    expect(getOption('Photos')).toBeChecked();
  });

  it('Turn on opens the system settings', async () => {
    const { services, user } = await openSettings({ permissions });

    await user.press(getButton('Turn on Photos access'));

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('Allow requests access that was skipped at first launch', async () => {
    const { user } = await openSettings({
      prepareServices: (services) => services.permissions.setStatus('library', 'undetermined'),
    });

    await user.press(getButton('Allow Photos access'));

    expect(getOption('Both')).toBeChecked();
  });
});

describe('during a take', () => {
  async function openSettingsDuringTake() {
    const app = await renderApp();
    await app.user.press(getButton('Start recording'));
    await advanceTime(500);
    // Leaving Camera would end the take.
    jest.spyOn(app.services.captureEngine, 'stopPreview').mockResolvedValue();
    await act(async () => router.navigate('/settings'));
    return app;
  }

  it('every option is disabled', async () => {
    await openSettingsDuringTake();

    for (const option of screen.getAllByRole(/radio|switch/)) expect(option).toBeDisabled();
  });

  it('Test this phone is disabled', async () => {
    await openSettingsDuringTake();

    expect(getButton('Test this phone')).toBeDisabled();
  });

  it('the screen explains the lock', async () => {
    await openSettingsDuringTake();

    expect(screen.getByText('Locked while recording')).toBeOnTheScreen();
  });

  it('the options unlock when the take ends', async () => {
    const { services } = await openSettingsDuringTake();

    await act(() => services.captureEngine.simulateStop('user'));

    expect(getOption('H.264')).toBeEnabled();
  });
});

it.each([
  'Tallwide never goes online',
  /Removing the app removes its recordings/,
  /^Tallwide \d+\.\d+\.\d+$/,
])('the footer states %s', async (text) => {
  await openSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});
