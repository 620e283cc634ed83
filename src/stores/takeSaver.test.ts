import {
  getRecord,
  launchStores,
  listNotices,
  recordTake,
  relaunchStores,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { logCalls, rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';
import {
  listLocalNames,
  listStoredRecords,
  ORIGINAL_VIDEO_NAMES,
} from '../../test/support/storedData';

const countAssets = (app) => app.services.storage.assets.size;
const launchWithTarget = (saveTarget, options) =>
  launchStores({ settings: { saveTarget }, ...options });

describe.each([
  { saveTarget: 'app', localNames: ORIGINAL_VIDEO_NAMES, assetCount: 0 },
  { saveTarget: 'both', localNames: ORIGINAL_VIDEO_NAMES, assetCount: 2 },
  { saveTarget: 'photos', localNames: [], assetCount: 2 },
])('target $saveTarget', ({ saveTarget, ...expected }) => {
  it('stores the videos in the selected locations', async () => {
    const app = await launchWithTarget(saveTarget);

    await recordTake(app);

    expect({ localNames: listLocalNames(app), assetCount: countAssets(app) }).toEqual(expected);
  });

  it('shows no banner', async () => {
    const app = await launchWithTarget(saveTarget);

    await recordTake(app);

    expect(listNotices(app)).toEqual([]);
  });
});

it('runs thumbnail, conversion, library copy and local deletion in that order', async () => {
  const settings = { saveTarget: 'photos', logEnabled: true, autoConvertRec709: true };
  const app = await launchStores({ settings, fault: 'one-file-invalid' });
  const calledNames = logCalls(app.services, {
    fileStore: ['deleteFile'],
    mediaProcessor: ['createThumbnail', 'convertToRec709'],
    photoLibrary: ['createAsset', 'locateAsset'],
  });

  await recordTake(app);

  expect(calledNames).toEqual([
    'createThumbnail',
    ...['convertToRec709', 'deleteFile', 'createThumbnail'],
    ...['createAsset', 'createAsset'],
    ...['locateAsset', 'deleteFile', 'locateAsset', 'deleteFile'],
  ]);
});

it('converts nothing unless automatic conversion is on', async () => {
  const app = await launchStores({ settings: { logEnabled: true } });

  await recordTake(app);

  expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
});

it('lets the next take start while a library copy runs', async () => {
  const app = await launchWithTarget('both');
  suspendCalls(app.services.photoLibrary, 'createAsset');
  await recordTake(app);

  expect((await recordTake(app)).take.status).toBe('complete');
});

it('leaves 200 MB free when two takes are saved at once', async () => {
  const app = await launchWithTarget('both');
  const releaseSaves = suspendCalls(app.services.mediaProcessor, 'createThumbnail');
  await recordTake(app);
  const [{ sizeBytes }] = (await recordTake(app)).files;
  app.services.storage.setFreeBytes(201_000_000 + sizeBytes);

  const releaseCopies = suspendCalls(app.services.photoLibrary, 'createAsset');
  await releaseSaves();
  await releaseCopies();

  expect(app.services.storage.getFreeBytes()).toBeGreaterThanOrEqual(200_000_000);
});

describe('target photos', () => {
  it('has stored both asset ids before it deletes a local file', async () => {
    const app = await launchWithTarget('photos');
    suspendCalls(app.services.fileStore, 'deleteFile');

    await recordTake(app);

    const storedIds = listStoredRecords(app)[0].files.map((file) => file.photoLibraryId);
    expect(storedIds).toEqual([expect.any(String), expect.any(String)]);
  });

  it('leaves no empty directory', async () => {
    const app = await launchWithTarget('photos');

    await recordTake(app);

    expect(await app.services.fileStore.listDirectory('Takes')).toEqual(['.thumbnails']);
  });

  it.each([
    ['limited', []],
    ['addOnly', ORIGINAL_VIDEO_NAMES],
    ['denied', ORIGINAL_VIDEO_NAMES],
  ])('with %s access keeps %j', async (state, expectedNames) => {
    const app = await launchWithTarget('photos');
    app.services.permissions.setStatus('library', state);

    await recordTake(app);

    expect(listLocalNames(app)).toEqual(expectedNames);
  });

  it.each(['missing', 'inCloud'])('keeps a video whose asset reads back as %s', async (state) => {
    const app = await launchWithTarget('photos');
    jest.spyOn(app.services.photoLibrary, 'locateAsset').mockResolvedValue({ state });

    await recordTake(app);

    expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
  });

  it('keeps a video that has grown since its library copy was made', async () => {
    const app = await launchWithTarget('photos');
    const { photoLibrary, storage } = app.services;
    const releaseReadBack = suspendCalls(photoLibrary, 'locateAsset');
    const [{ localPath, sizeBytes }] = (await recordTake(app)).files;
    storage.writeFile(localPath, { ...storage.files.get(localPath), sizeBytes: sizeBytes + 1 });

    await releaseReadBack();

    expect(listLocalNames(app)).toEqual(['vertical.mov']);
  });

  it('remains the saved target while library access is denied', async () => {
    const app = await launchWithTarget('photos', { permissions: 'library-denied' });

    await recordTake(app);

    expect(app.settingsStore.getState().saveTarget).toBe('photos');
  });
});

describe('the banner', () => {
  it.each([
    [
      { permissions: 'library-denied' },
      { message: 'Photos access is off.', action: 'requestLibraryAccess' },
    ],
    [
      { fault: 'library-save-error' },
      { message: 'Photos didn’t accept 2 files. Try Save to Photos again.' },
    ],
  ])('explains %j', async (options, expected) => {
    const app = await launchWithTarget('both', options);

    await recordTake(app);

    expect(listNotices(app)).toEqual([
      { kind: 'savedLocally', title: 'Saved in Tallwide', ...expected },
    ]);
  });

  it('explains a copy that was skipped because it would leave less than 200 MB', async () => {
    const app = await launchWithTarget('both');
    await startTake(app);
    app.services.storage.setFreeBytes(201_000_000);

    await stopTake(app);

    expect(listNotices(app)).toMatchObject([{ message: 'There isn’t room for a copy in Photos.' }]);
  });

  it('says that the take is safe when a local deletion fails', async () => {
    const app = await launchWithTarget('photos');
    rejectNextCall(app.services.fileStore, 'deleteFile');

    await recordTake(app);

    expect(listNotices(app)).toMatchObject([{ title: 'Saving didn’t finish' }]);
  });
});

describe('a save that the app did not finish', () => {
  async function launchWithUnfinishedSave() {
    const app = await launchWithTarget('both');
    suspendCalls(app.services.photoLibrary, 'createAsset');
    await recordTake(app);
    return app;
  }

  it('is finished by the next launch', async () => {
    const app = await relaunchStores(await launchWithUnfinishedSave());

    expect(countAssets(app)).toBe(2);
  });

  it('is retried by one launch only', async () => {
    const secondLaunch = await relaunchStores(await launchWithUnfinishedSave(), {
      wrapServices(services) {
        suspendCalls(services.photoLibrary, 'createAsset');
        return services;
      },
    });

    const app = await relaunchStores(secondLaunch);

    expect(getRecord(app).files).toMatchObject([
      { photoLibraryId: null },
      { photoLibraryId: null },
    ]);
  });
});
