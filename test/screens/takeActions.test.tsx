import { fireEvent, screen } from 'expo-router/testing-library';

import { getButton, getHeading } from '../support/controls';
import { advanceTime } from '../support/renderApp';
import { renderSamples, renderSampleTake } from '../support/renderSamples';
import { getSamplePath } from '../support/sampleTakes';
import { listStoredRecords } from '../support/storedData';

describe('Save to Photos', () => {
  it('copies both videos and all four stills', async () => {
    const { pressButton, services } = await renderSampleTake('withPhotos');
    await pressButton('Save to Photos');

    expect(services.storage.assets.size).toBe(6);
  });

  it('changes its label once every file is saved', async () => {
    const { pressButton } = await renderSampleTake('withPhotos');

    await pressButton('Save to Photos');

    expect(getButton('Saved to Photos')).toBeOnTheScreen();
  });

  it('shows a banner when access is denied', async () => {
    const { pressButton } = await renderSampleTake('withPhotos', { permissions: 'library-denied' });
    await pressButton('Save to Photos');

    expect(screen.getByText('Photos access is off.')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('shares the displayed video', async () => {
    const { chooseOption, pressButton, services } = await renderSampleTake('withPhotos');
    await chooseOption('Horizontal');
    await pressButton('Share');

    expect(services.shareSheet.sharedUris).toEqual([expect.stringMatching(/horizontal\.mov$/)]);
  });

  it('shares the chosen one of two displayed videos', async () => {
    const { chooseOption, pressButton, services } = await renderSampleTake('withPhotos');
    await chooseOption('Both');
    await pressButton('Share');
    await pressButton('Horizontal video');

    expect(services.shareSheet.sharedUris).toEqual([expect.stringMatching(/horizontal\.mov$/)]);
  });

  it('shares the still in the viewer', async () => {
    const { pressButton, services } = await renderSampleTake('withPhotos');
    await pressButton('Horizontal photo 2');
    await pressButton('Share photo');

    expect(services.shareSheet.sharedUris).toEqual([expect.stringMatching(/2-horizontal\.jpg$/)]);
  });
});

describe('Convert to Rec.709', () => {
  async function startSuspendedConversion() {
    const app = await renderSampleTake('log');
    app.services.mediaProcessor.suspendConversion();
    await app.pressButton('Convert to Rec.709');
    return app;
  }

  it('is not offered for a take without log', async () => {
    await renderSampleTake('withPhotos');

    expect(screen.queryByRole('button', { name: 'Convert to Rec.709' })).toBeNull();
  });

  it('shows 25% halfway through the first video', async () => {
    await startSuspendedConversion();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  async function startAutomaticConversion() {
    const app = await renderSamples('/', 0, {
      settings: { logEnabled: true, autoConvertRec709: true },
      prepareServices: ({ mediaProcessor }) => mediaProcessor.suspendConversion(),
    });
    await app.pressButton('Start recording');
    await advanceTime(2000);
    await app.pressButton('Stop recording');
    return app;
  }

  it('shows an automatic conversion on the thumbnail of Camera', async () => {
    await startAutomaticConversion();

    expect(getButton('Open last take')).toHaveTextContent('25%');
  });

  it('shows an automatic conversion in Gallery', async () => {
    const { pressButton } = await startAutomaticConversion();
    await pressButton('Open gallery');

    expect(screen.getByText('Converting 25%')).toBeOnTheScreen();
  });

  it('shows an automatic conversion in Take Detail', async () => {
    const { pressButton } = await startAutomaticConversion();
    await pressButton('Open last take');

    expect(screen.getByRole('progressbar', { name: 'Converting to Rec.709' })).toBeOnTheScreen();
  });

  it('continues in a new Android activity', async () => {
    const { remountApp } = await startSuspendedConversion();
    await remountApp();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('is offered again after Cancel', async () => {
    const { pressButton } = await startSuspendedConversion();
    await pressButton('Cancel');

    expect(getButton('Convert to Rec.709')).toBeEnabled();
  });

  it('displays the converted video when it ends', async () => {
    const { pressButton } = await renderSampleTake('log');
    await pressButton('Convert to Rec.709');

    expect(getButton('Vertical Rec.709 video')).toBeOnTheScreen();
  });

  it('shows a banner when it fails', async () => {
    const { pressButton } = await renderSampleTake('log', { fault: 'conversion-error' });
    await pressButton('Convert to Rec.709');

    expect(screen.getByText('Couldn’t convert to Rec.709')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  async function confirmDeletion(app) {
    await app.pressButton('Delete');
    await app.pressButton('Delete whole take');
    await advanceTime(400);
  }

  async function openLibraryPrompt() {
    const app = await renderSampleTake('alsoInLibrary');
    await confirmDeletion(app);
    return app;
  }

  it('displays the other video after deleting one', async () => {
    const { pressButton } = await renderSampleTake('withPhotos');
    await pressButton('Delete');
    await pressButton('Delete vertical video only');

    expect(getButton('Horizontal video')).toBeOnTheScreen();
  });

  it('displays the previous still after deleting the last', async () => {
    const { pressButton } = await renderSampleTake('withPhotos');
    await pressButton('Horizontal photo 2');
    await pressButton('Delete photo');
    await pressButton('Delete horizontal photo');

    expect(screen.getByText('Vertical · at 0:42')).toBeOnTheScreen();
  });

  it('leaves the screen after deleting the take', async () => {
    const { chooseOption, pressButton } = await renderSampleTake('withPhotos');
    await chooseOption('Both');
    await pressButton('Delete');
    await pressButton('Delete whole take');

    expect(screen).toHavePathname('/');
  });

  it.each([
    { answer: 'Delete from Photos too', takeCount: 2, assetCount: 0 },
    { answer: 'Keep in Photos', takeCount: 2, assetCount: 2 },
    { answer: 'Cancel', takeCount: 3, assetCount: 2 },
  ])(
    'leaves $takeCount of 3 takes and $assetCount of 2 assets after $answer',
    async ({ answer, ...expected }) => {
      const { pressButton, services } = await openLibraryPrompt();
      await pressButton(answer);

      expect({
        takeCount: listStoredRecords({ services }).length,
        assetCount: services.storage.assets.size,
      }).toEqual(expected);
    },
  );

  it('does not ask about Photos within the interval of a double tap', async () => {
    const { pressButton } = await renderSampleTake('alsoInLibrary');
    await pressButton('Delete');
    fireEvent.press(getButton('Delete whole take'));
    await advanceTime(200);

    expect(getButton('Checking Photos…')).toBeDisabled();
  });

  it('warns that no copy remains when the assets were deleted in Photos', async () => {
    const app = await renderSampleTake('alsoInLibrary');
    const { storage } = app.services;
    for (const assetId of [...storage.assets.keys()]) storage.deleteAsset(assetId);
    await confirmDeletion(app);

    expect(getHeading('No longer in Photos')).toBeOnTheScreen();
  });

  it('keeps the take when the system prompt is declined', async () => {
    const { pressButton, services } = await openLibraryPrompt();
    services.photoLibrary.isDeletionDeclined = true;
    await pressButton('Delete from Photos too');

    expect(screen).toHavePathname(getSamplePath('alsoInLibrary'));
  });
});
