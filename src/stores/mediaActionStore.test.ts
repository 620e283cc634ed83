import { flushWork } from '../../test/support/fakeClock';
import {
  getRecord,
  launchStores,
  listNotices,
  listRecords,
  recordTake,
} from '../../test/support/launchStores';
import { logCalls, rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';
import {
  listLocalNames,
  listStoredRecords,
  ORIGINAL_VIDEO_NAMES,
} from '../../test/support/storedData';

async function launchWithTake(saveTarget, settings) {
  const app = await launchStores({ settings: { saveTarget, ...settings } });
  const { take, files } = await recordTake(app);
  return { app, ...app.services, take, takeId: take.id, vertical: files[0], horizontal: files[1] };
}

function deleteFile(app, { takeId, id }, libraryCopies = 'keep') {
  return app.mediaActionStore.deleteMedia([{ takeId, fileIds: [id] }], libraryCopies);
}

describe('deleting a take', () => {
  it('removes library copies, then local files, then the record', async () => {
    const { app, takeId } = await launchWithTake('both');
    const calledNames = logCalls(app.services, {
      fileStore: ['deleteFile'],
      keyValueStore: ['removeItems'],
      photoLibrary: ['deleteAssets'],
    });

    await app.mediaActionStore.deleteMedia([{ takeId }], 'delete');

    expect(calledNames).toEqual(['deleteAssets', 'deleteFile', 'deleteFile', 'removeItems']);
  });

  it('leaves no directory of the take or its thumbnails', async () => {
    const { app, storage, takeId } = await launchWithTake('app');

    await app.mediaActionStore.deleteMedia([{ takeId }], 'keep');

    expect([...storage.directories.keys()]).toEqual(['', 'Takes', 'Takes/.thumbnails']);
  });

  it.each([
    ['keep', 2],
    ['delete', 0],
  ])('with the choice %s leaves %i library copies', async (libraryCopies, expectedCount) => {
    const { app, storage, takeId } = await launchWithTake('both');

    await app.mediaActionStore.deleteMedia([{ takeId }], libraryCopies);

    expect(storage.assets.size).toBe(expectedCount);
  });

  it('shows one system prompt for several takes', async () => {
    const { app, photoLibrary, takeId } = await launchWithTake('both');
    const { take } = await recordTake(app);
    const deleteAssets = jest.spyOn(photoLibrary, 'deleteAssets');

    await app.mediaActionStore.deleteMedia([{ takeId }, { takeId: take.id }], 'delete');

    expect(deleteAssets).toHaveBeenCalledTimes(1);
  });

  it('keeps the local files when the user declines the system prompt', async () => {
    const { app, photoLibrary, takeId } = await launchWithTake('both');
    photoLibrary.isDeletionDeclined = true;

    await app.mediaActionStore.deleteMedia([{ takeId }], 'delete');

    expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
  });

  it('asks for full access when library copies cannot be deleted', async () => {
    const { app, permissions, takeId } = await launchWithTake('both');
    permissions.setStatus('library', 'addOnly');

    await app.mediaActionStore.deleteMedia([{ takeId }], 'delete');

    expect(listNotices(app)).toMatchObject([
      { title: 'Couldn’t delete', action: 'openSystemSettings' },
    ]);
  });

  it('includes the library copies of a save that is still running', async () => {
    const app = await launchStores();
    const releaseSave = suspendCalls(app.services.photoLibrary, 'createAsset');
    const { take } = await recordTake(app);

    void app.mediaActionStore.deleteMedia([{ takeId: take.id }], 'delete');
    await flushWork();
    await releaseSave();

    expect(app.services.storage.assets.size).toBe(0);
  });

  it('succeeds when its files and library copies are already gone', async () => {
    const { app, storage, take, takeId, vertical } = await launchWithTake('both');
    storage.deletePath(take.directoryPath);
    storage.deleteAsset(vertical.photoLibraryId);

    await app.mediaActionStore.deleteMedia([{ takeId }], 'delete');

    expect(listStoredRecords(app)).toEqual([]);
  });

  it('keeps the take listed when a file cannot be deleted', async () => {
    const { app, fileStore, takeId } = await launchWithTake('app');
    rejectNextCall(fileStore, 'deleteFile');

    await app.mediaActionStore.deleteMedia([{ takeId }], 'keep');

    expect(listRecords(app)).toHaveLength(1);
  });

  it('keeps a file that the user has put in its directory', async () => {
    const { app, storage, take, takeId, vertical } = await launchWithTake('app');
    storage.writeFile(`${take.directoryPath}/Edit.mov`, storage.files.get(vertical.localPath));

    await app.mediaActionStore.deleteMedia([{ takeId }], 'keep');

    expect(listLocalNames(app)).toEqual(['Edit.mov']);
  });

  it('keeps valid videos that the take never showed', async () => {
    const app = await launchStores();
    rejectNextCall(app.services.mediaProcessor, 'probeVideo');
    const { take } = await recordTake(app);

    await app.mediaActionStore.deleteMedia([{ takeId: take.id }], 'keep');

    expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
  });
});

describe('deleting one file', () => {
  it('keeps the other video', async () => {
    const { app, horizontal } = await launchWithTake('app');

    await deleteFile(app, horizontal);

    expect(listLocalNames(app)).toEqual(['vertical.mov']);
  });

  it('keeps the library copy of the other video', async () => {
    const { app, storage, horizontal, vertical } = await launchWithTake('both');

    await deleteFile(app, horizontal, 'delete');

    expect([...storage.assets.keys()]).toEqual([vertical.photoLibraryId]);
  });

  it('keeps the file that was converted from it', async () => {
    const { app, vertical } = await launchWithTake('app', {
      logEnabled: true,
      autoConvertRec709: true,
    });

    await deleteFile(app, vertical);

    expect(getRecord(app).files.map(({ kind }) => kind)).toEqual([
      'horizontal',
      'converted',
      'converted',
    ]);
  });

  it('deletes the take with its last file', async () => {
    const { app, horizontal, vertical } = await launchWithTake('app');
    await deleteFile(app, vertical);

    await deleteFile(app, horizontal);

    expect(listStoredRecords(app)).toEqual([]);
  });
});

it('deletes a take whose files are selected one by one', async () => {
  const { app, horizontal, takeId, vertical } = await launchWithTake('app');
  const selections = [vertical, horizontal].map(({ id }) => ({ takeId, fileIds: [id] }));

  await app.mediaActionStore.deleteMedia(selections, 'keep');

  expect(listStoredRecords(app)).toEqual([]);
});

describe('exporting', () => {
  it('counts the files that it has saved', async () => {
    const { app, takeId } = await launchWithTake('app');

    await app.mediaActionStore.exportToLibrary([{ takeId }]);

    expect(listNotices(app)).toMatchObject([{ message: '2 files added to your library.' }]);
  });

  it('makes no second copy', async () => {
    const { app, storage, takeId } = await launchWithTake('both');

    await app.mediaActionStore.exportToLibrary([{ takeId }]);

    expect(storage.assets.size).toBe(2);
  });

  it('replaces a copy that the user has deleted in Photos', async () => {
    const { app, storage, takeId, vertical } = await launchWithTake('both');
    storage.deleteAsset(vertical.photoLibraryId);

    await app.mediaActionStore.exportToLibrary([{ takeId }]);

    expect(listNotices(app)).toMatchObject([{ message: '1 file added to your library.' }]);
  });

  it('requests library access that was never requested', async () => {
    const { app, permissions, storage, takeId } = await launchWithTake('app');
    permissions.setStatus('library', 'undetermined');
    await app.permissionStore.refreshPermissions();

    await app.mediaActionStore.exportToLibrary([{ takeId }]);

    expect(storage.assets.size).toBe(2);
  });

  it('saves the valid videos of a failed take', async () => {
    const app = await launchStores({ settings: { saveTarget: 'app' }, fault: 'writer-error' });
    const { take } = await recordTake(app);

    await app.mediaActionStore.exportToLibrary([{ takeId: take.id }]);

    expect(app.services.storage.assets.size).toBe(2);
  });
});

describe('sharing', () => {
  it.each([
    ['both', /^file:/],
    ['photos', /^ph:/],
  ])('a take saved with target %s uses the URI %s', async (saveTarget, uriPattern) => {
    const { app, shareSheet, vertical } = await launchWithTake(saveTarget);

    await app.mediaActionStore.shareFile(vertical);

    expect(shareSheet.sharedUris).toEqual([expect.stringMatching(uriPattern)]);
  });

  it('explains a file that is only in iCloud', async () => {
    const { app, storage, vertical } = await launchWithTake('photos');
    storage.assets.get(vertical.photoLibraryId).isInCloud = true;

    await app.mediaActionStore.shareFile(vertical);

    expect(listNotices(app)).toMatchObject([
      { message: 'The file is only in iCloud. Download it in Photos first.' },
    ]);
  });
});
