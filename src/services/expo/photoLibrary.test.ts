import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { getLibraryPermissionStatus } from './libraryPermission';
import { createPhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({ Asset: jest.fn() }));
jest.mock('./libraryPermission');

const createNativeError = (code, message = code) => Object.assign(new Error(message), { code });

// The ids and errors follow the native source of expo-media-library 57.
const { assetId, missingAssetError, declinedError } = Platform.select({
  ios: {
    assetId: 'ph://4F1A/L0/001',
    missingAssetError: createNativeError('ERR_ASSET_NOT_FOUND'),
    declinedError: createNativeError('ERR_UNEXPECTED', '(PHPhotosErrorDomain error 3072.)'),
  },
  android: {
    assetId: 'content://media/external/video/media/7',
    missingAssetError: createNativeError('ERR_ASSET_PROPERTY_NOT_FOUND'),
    declinedError: createNativeError('ERR_PERMISSIONS'),
  },
});

function buildLibrary({ permissionState = 'granted', assetMethods = {} } = {}) {
  const storedIds = new Set([assetId]);
  getLibraryPermissionStatus.mockResolvedValue({ state: permissionState });
  Asset.mockImplementation((id) => ({
    id,
    getFilename: async () => (storedIds.has(id) ? 'take.mp4' : Promise.reject(missingAssetError)),
    ...assetMethods,
  }));
  Asset.create = async () => ({ id: assetId });
  Asset.delete = jest.fn(async (assets) => assets.forEach(({ id }) => storedIds.delete(id)));
  return createPhotoLibrary();
}

it('resolves with the id of a created asset', async () => {
  expect(await buildLibrary().createAsset('file:///take.mp4')).toBe(assetId);
});

describe('locateAsset', () => {
  it('reports a deleted asset as missing', async () => {
    expect(await buildLibrary().locateAsset('deleted')).toEqual({ state: 'missing' });
  });

  it('rejects on any other error', async () => {
    const getFilename = () => Promise.reject(createNativeError('ERR_PERMISSION'));
    const library = buildLibrary({ assetMethods: { getFilename } });

    await expect(library.locateAsset(assetId)).rejects.toThrow('ERR_PERMISSION');
  });

  it('rejects with add-only access', async () => {
    const library = buildLibrary({ permissionState: 'addOnly' });

    await expect(library.locateAsset(assetId)).rejects.toThrow('does not permit reading');
  });

  if (Platform.OS === 'ios') {
    it('returns the ph:// URI of an asset on the device', async () => {
      const library = buildLibrary({ assetMethods: { getIsInCloud: async () => false } });

      expect(await library.locateAsset(assetId)).toEqual({ state: 'available', uri: assetId });
    });

    it('reports an asset that is only in iCloud', async () => {
      const library = buildLibrary({ assetMethods: { getIsInCloud: async () => true } });

      expect(await library.locateAsset(assetId)).toEqual({ state: 'inCloud' });
    });
  } else {
    it('returns the file URI of an asset', async () => {
      const uri = 'file:///storage/emulated/0/DCIM/take.mp4';
      const library = buildLibrary({ assetMethods: { getUri: async () => uri } });

      expect(await library.locateAsset(assetId)).toEqual({ state: 'available', uri });
    });
  }
});

describe('deleteAssets', () => {
  it('resolves with deleted once the asset is gone', async () => {
    expect(await buildLibrary().deleteAssets([assetId])).toBe('deleted');
  });

  it('omits missing assets from the system prompt', async () => {
    await buildLibrary().deleteAssets(['deleted', assetId]);

    expect(Asset.delete).toHaveBeenCalledWith([expect.objectContaining({ id: assetId })]);
  });

  it('shows no prompt when every asset is missing', async () => {
    await buildLibrary().deleteAssets(['deleted']);

    expect(Asset.delete).not.toHaveBeenCalled();
  });

  it('resolves with declined when the user declines', async () => {
    const library = buildLibrary();
    Asset.delete.mockRejectedValue(declinedError);

    expect(await library.deleteAssets([assetId])).toBe('declined');
  });

  it('rejects on any other error', async () => {
    const library = buildLibrary();
    Asset.delete.mockRejectedValue(
      createNativeError('ERR_UNEXPECTED', '(PHPhotosErrorDomain error 3301.)'),
    );

    await expect(library.deleteAssets([assetId])).rejects.toThrow('3301');
  });

  it('rejects when the library silently keeps an asset', async () => {
    const library = buildLibrary();
    Asset.delete.mockResolvedValue(undefined);

    await expect(library.deleteAssets([assetId])).rejects.toThrow('still exist');
  });

  it('rejects without read access', async () => {
    const library = buildLibrary({ permissionState: 'denied' });

    await expect(library.deleteAssets([assetId])).rejects.toThrow('does not permit reading');
  });
});
