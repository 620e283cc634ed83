import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { getButton, performAccessibilityAction } from '../support/controls';
import { MockVideoPlayer } from '../support/MockVideoPlayer';
import { advanceTime } from '../support/renderApp';
import { renderSamples, renderSampleTake } from '../support/renderSamples';
import { pressAndroidBack, setAppState } from '../support/systemEvents';

function listPlayers() {
  return screen
    .queryAllByTestId('video-view', { includeHiddenElements: true })
    .map(({ props }) => props.getPlayer());
}

describe('playback', () => {
  it('continues in the other frame from the same position', async () => {
    const { chooseOption, pressButton } = await renderSampleTake('withPhotos');
    await pressButton('Play');
    act(() => listPlayers()[0].emitTimeUpdate(31));
    await chooseOption('Horizontal');

    expect(listPlayers()).toMatchObject([
      { source: expect.stringMatching(/horizontal\.mov$/), currentTime: 31, playing: true },
    ]);
  });

  it('keeps its player in full screen', async () => {
    const { pressButton } = await renderSampleTake('withPhotos');
    const [player] = listPlayers();
    await pressButton('Full screen');

    expect(listPlayers()[0]).toBe(player);
  });

  it('seeks by a twentieth for a screen reader', async () => {
    await renderSampleTake('withPhotos');
    await performAccessibilityAction('Playback position', 'increment');

    expect(listPlayers()).toMatchObject([{ currentTime: 4.2 }]);
  });

  it('plays the asset of a file that is only in Photos', async () => {
    await renderSampleTake('onlyInLibrary');

    expect(listPlayers()).toMatchObject([{ source: expect.stringMatching(/^ph:/) }]);
  });

  it('opens a partial take on the video that it has', async () => {
    await renderSampleTake('partial');

    expect(screen.getByRole('radio', { name: 'Horizontal' })).toBeChecked();
  });
});

describe('a video that cannot play', () => {
  it('is reported when its file is missing', async () => {
    await renderSampleTake('verticalMissing');

    expect(screen.getByText('File missing')).toBeOnTheScreen();
  });

  it('is reported when its player fails', async () => {
    await renderSampleTake('withPhotos');
    act(() => listPlayers()[0].emit('statusChange', { status: 'error' }));

    expect(screen.getByText('Can’t open this file')).toBeOnTheScreen();
  });

  it('is announced when its player fails', async () => {
    const { services } = await renderSampleTake('withPhotos');
    act(() => listPlayers()[0].emit('statusChange', { status: 'error' }));

    expect(services.accessibility.announcements).toEqual(['Can’t open this video']);
  });

  it('gets no player, which would download it, when it is only in iCloud', async () => {
    await renderSampleTake('onlyInLibrary', {
      prepareServices: ({ storage }) => storage.assets.forEach((asset) => (asset.isInCloud = true)),
    });
    expect(screen.getByText('Stored in iCloud')).toBeOnTheScreen();
    expect(listPlayers()).toEqual([]);
  });

  it('is reported on return from an app that deleted it', async () => {
    const { services } = await renderSampleTake('withPhotos');
    services.storage.deletePath('');
    await setAppState('active');

    expect(screen.getByText('File missing')).toBeOnTheScreen();
  });
});

describe('the load timeout', () => {
  async function renderUntilTimeout(status) {
    const initialStatus = jest.replaceProperty(MockVideoPlayer, 'initialStatus', status);
    await renderSampleTake('onlyInLibrary');
    initialStatus.restore();
    await advanceTime(5000);
  }

  it('reports a video that is still loading', async () => {
    await renderUntilTimeout('loading');

    expect(screen.getByText('Can’t open this file')).toBeOnTheScreen();
  });

  it('does not report a video that has loaded', async () => {
    await renderUntilTimeout('readyToPlay');

    expect(screen.queryByText('Can’t open this file')).toBeNull();
  });

  it('removes its message when the video loads late', async () => {
    await renderUntilTimeout('loading');
    act(() => listPlayers()[0].emit('statusChange', { status: 'readyToPlay' }));

    expect(screen.queryByText('Can’t open this file')).toBeNull();
  });
});

describe('the details', () => {
  it.each([
    ['withPhotos', 'In sync · No dropped frames'],
    ['partial', 'This take has no vertical video.'],
    ['failed', 'Stopped early. Your phone couldn’t keep writing the files.'],
  ] as const)('of the sample %s say: %s', async (sample, finding) => {
    await renderSampleTake(sample);

    expect(screen.getByText(finding)).toBeOnTheScreen();
  });

  it.each([
    ['dual', 'App folder'],
    ['alsoInLibrary', 'App folder and Photos'],
    ['onlyInLibrary', 'Only in Photos'],
  ] as const)('locate both videos of the sample %s: %s', async (sample, location) => {
    await renderSampleTake(sample);

    expect(screen.getAllByText(location)).toHaveLength(2);
  });
});

it('leads from an unknown take to Gallery', async () => {
  const { pressButton } = await renderSamples('/takes/unknown', 1);
  await pressButton('Open Gallery');

  expect(screen).toHavePathname('/gallery');
});

if (Platform.OS === 'android') {
  it.each(['Full screen', 'Vertical photo 1'])(
    'returns from %s to the take on Back',
    async (name) => {
      const { pressButton } = await renderSampleTake('withPhotos');
      await pressButton(name);
      await pressAndroidBack();

      expect(getButton(name)).toBeOnTheScreen();
    },
  );
}
