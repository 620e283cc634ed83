import { createFakeServices } from './createFakeServices';

const PHOTO_PATH = 'Takes/day #1/100% café.jpg';

function createServicesWithPhoto(options) {
  const services = createFakeServices({ permissions: 'granted', freeBytes: 1000, ...options });
  const media = { type: 'image', width: 9, height: 16 };
  services.storage.writeFile(PHOTO_PATH, { sizeBytes: 300, modifiedAtMs: 0, media });
  return { ...services, photoUri: services.fileStore.getUri(PHOTO_PATH) };
}

describe('fileStore', () => {
  it('lists only the direct children of a directory', async () => {
    const { fileStore } = createServicesWithPhoto();
    expect(await fileStore.listDirectory('Takes')).toEqual(['day #1']);
  });

  it('frees the space of a deleted directory', async () => {
    const { captureEngine, fileStore } = createServicesWithPhoto();
    await fileStore.deleteDirectory('Takes');
    expect(await captureEngine.getFreeBytes()).toBe(1000);
  });

  it.each([
    [PHOTO_PATH, 'already exists'],
    ['absent/photo.jpg', 'does not exist'],
  ])('refuses to move a file to %s', async (destinationPath, message) => {
    const { fileStore } = createServicesWithPhoto();
    await expect(fileStore.moveFile(PHOTO_PATH, destinationPath)).rejects.toThrow(message);
  });
});

describe('photoLibrary', () => {
  it('counts an asset against free space', async () => {
    const { captureEngine, photoLibrary, photoUri } = createServicesWithPhoto();
    await photoLibrary.createAsset(photoUri);
    expect(await captureEngine.getFreeBytes()).toBe(400);
  });

  it('keeps an asset readable after its source is deleted', async () => {
    const { fileStore, mediaProcessor, photoLibrary, photoUri } = createServicesWithPhoto();
    const { uri } = await photoLibrary.locateAsset(await photoLibrary.createAsset(photoUri));
    await fileStore.deleteFile(PHOTO_PATH);
    expect(await mediaProcessor.probeImage(uri)).toEqual({ width: 9, height: 16 });
  });

  it.each([
    [{ permissions: 'library-denied' }, 'access is missing'],
    [{ freeBytes: 599 }, 'exceeds freeBytes'],
    [{ fault: 'library-save-error' }, 'Simulated fault'],
  ])('rejects a save under %j', async (options, message) => {
    const { photoLibrary, photoUri } = createServicesWithPhoto(options);
    await expect(photoLibrary.createAsset(photoUri)).rejects.toThrow(message);
  });

  it('cannot locate an asset with add-only access', async () => {
    const { permissions, photoLibrary, photoUri } = createServicesWithPhoto();
    permissions.setStatus('library', 'addOnly');
    const assetId = await photoLibrary.createAsset(photoUri);
    await expect(photoLibrary.locateAsset(assetId)).rejects.toThrow('forbids reading');
  });
});

describe('permissions', () => {
  it.each([
    [{}, 'granted'],
    [{ deniedRequest: 'camera' }, 'denied'],
    [{ permissions: 'camera-denied' }, 'denied'],
  ])('answers a camera request under %j with %s', async (options, state) => {
    const { permissions } = createFakeServices(options);
    expect(await permissions.requestPermission('camera')).toEqual({ state, canAskAgain: false });
  });
});

describe('relaunchApp', () => {
  it('keeps the files', async () => {
    const { fileStore } = createServicesWithPhoto().relaunchApp();
    expect(await fileStore.getFileInfo(PHOTO_PATH)).toMatchObject({ sizeBytes: 300 });
  });

  it('invalidates earlier URIs when the document directory changes', async () => {
    const { photoUri, relaunchApp } = createServicesWithPhoto();
    const { mediaProcessor } = relaunchApp({ documentDirectory: 'file:///moved/' });
    expect(await mediaProcessor.probeImage(photoUri)).toBeNull();
  });
});
