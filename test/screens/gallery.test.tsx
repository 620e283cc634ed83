import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { getButton } from '../support/controls';
import { renderSamples } from '../support/renderSamples';
import { rejectNextCall } from '../support/serviceCalls';
import { pressAndroidBack } from '../support/systemEvents';

/** The first four samples last 1:24, 0:38 (log), 12:05 (also in Photos) and 0:16 (partial). */
const renderGallery = (takeCount: number, options = {}) =>
  renderSamples('/gallery', takeCount, options);

/** Omits the date, which depends on the clock. */
function listCellNames() {
  return screen.queryAllByRole('link').map(({ props }) => {
    const [subject, , , ...details] = props.accessibilityLabel.split(', ');
    return [subject, ...details].join(', ');
  });
}

describe('the grid', () => {
  it('lists the newest take first, with its length and tags', async () => {
    await renderGallery(4);

    expect(listCellNames()).toEqual([
      'Take, 1:24',
      'Take, 0:38, LOG',
      'Take, 12:05',
      'Take, 0:16, Partial',
    ]);
  });

  it.each([
    ['Vertical', ['Vertical video, 1:24']],
    ['Horizontal', ['Horizontal video, 1:24']],
    [
      'Photos',
      ['Vertical photo 1', 'Horizontal photo 1', 'Vertical photo 2', 'Horizontal photo 2'],
    ],
  ])('lists one cell per file under %s', async (filter, expectedNames) => {
    const { chooseOption } = await renderGallery(1);
    await chooseOption(filter);

    expect(listCellNames()).toEqual(expectedNames);
  });

  it('opens the video that a cell shows', async () => {
    const { chooseOption, pressLink } = await renderGallery(1);
    await chooseOption('Horizontal');
    await pressLink(/Horizontal video/);

    expect(getButton('Horizontal video')).toBeOnTheScreen();
  });

  it('is where Back leads from a photo that it opened', async () => {
    const { chooseOption, pressButton, pressLink } = await renderGallery(1);
    await chooseOption('Photos');
    await pressLink(/Vertical photo 2/);
    await pressButton('Back');

    expect(screen).toHavePathname('/gallery');
  });

  it('leads to Camera when it is empty', async () => {
    const { pressButton } = await renderGallery(0);
    await pressButton('Open Camera');

    expect(screen).toHavePathname('/');
  });

  it('loads on Try again after a failure', async () => {
    const { pressButton } = await renderGallery(1, {
      prepareServices: ({ keyValueStore }) => rejectNextCall(keyValueStore, 'getAllKeys'),
    });
    await pressButton('Try again');

    expect(listCellNames()).toEqual(['Take, 1:24']);
  });

  it('says that an unreadable take is not shown', async () => {
    await renderGallery(1, {
      prepareServices: ({ storage }) =>
        storage.entries.set('take/2026-01-01T00:00:00.000Z/corrupt', '{'),
    });
    expect(screen.getByText(/^1 take can’t be shown/)).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  async function renderSelection(filter: string, cellName: RegExp, options = {}) {
    const app = await renderGallery(2, options);
    await app.chooseOption(filter);
    await app.user.longPress(screen.getByRole('link', { name: cellName }));
    return app;
  }

  it('starts with a long press', async () => {
    await renderSelection('All', /LOG/);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/LOG/);
  });

  it('disables Delete until something is selected', async () => {
    const { pressButton } = await renderGallery(1);
    await pressButton('Select');

    expect(getButton('Delete')).toBeDisabled();
  });

  it('drops the selection when the filter changes', async () => {
    const { chooseOption } = await renderSelection('All', /LOG/);
    await chooseOption('Vertical');
    await chooseOption('All');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('exports only the selected file', async () => {
    const { pressButton, services } = await renderSelection('Vertical', /LOG/);
    await pressButton('Export to Photos');

    expect([...services.storage.assets.values()]).toMatchObject([
      { media: { width: 2268, height: 4032, durationMs: 38_000 } },
    ]);
  });

  it('shows the progress of an export', async () => {
    const { pressButton, services } = await renderSelection('Vertical', /LOG/);
    jest
      .spyOn(services.photoLibrary, 'createAsset')
      .mockResolvedValueOnce('asset')
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Select all');
    await pressButton('Export to Photos');

    expect(screen.getByRole('progressbar', { name: 'Saving to Photos' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('deletes only the selected take', async () => {
    const { pressButton } = await renderSelection('All', /LOG/);
    await pressButton('Delete');
    await pressButton('Delete 1 take');

    expect(listCellNames()).toEqual(['Take, 1:24']);
  });

  it.each([
    ['Horizontal', ['Horizontal video, 1:24']],
    ['Vertical', ['Vertical video, 1:24', 'Vertical video, 0:38, LOG']],
  ])('deletes only the selected horizontal file, as %s shows', async (filter, expectedNames) => {
    const { chooseOption, pressButton } = await renderSelection('Horizontal', /LOG/);

    await pressButton('Delete');
    await pressButton('Delete horizontal video');
    await chooseOption(filter);

    expect(listCellNames()).toEqual(expectedNames);
  });

  if (Platform.OS === 'android') {
    it('ends on Back', async () => {
      await renderSelection('All', /LOG/);
      await pressAndroidBack();

      expect(getButton('Select')).toBeOnTheScreen();
    });
  }
});
