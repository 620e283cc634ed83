import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { hasReadAccess } from '../Permissions';
import type { PhotoLibrary } from '../PhotoLibrary';
import { getLibraryPermissionStatus } from './libraryPermission';

const MISSING_ASSET_CODE =
  Platform.OS === 'android' ? 'ERR_ASSET_PROPERTY_NOT_FOUND' : 'ERR_ASSET_NOT_FOUND';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function isDeclinedDeletion(error: unknown): boolean {
  if (Platform.OS === 'android') return hasErrorCode(error, 'ERR_PERMISSIONS');
  // `PHPhotosError.userCancelled` (3072) arrives only as a localized message.
  const message = String(error);
  return message.includes('PHPhotosErrorDomain') && /\b3\D?072\b/.test(message);
}

/** Without read access, the library reports every asset as missing. */
async function assertReadAccess(): Promise<void> {
  const status = await getLibraryPermissionStatus();
  if (!hasReadAccess(status)) {
    throw new Error(`Library permission state "${status.state}" does not permit reading`);
  }
}

async function hasAsset(assetId: string): Promise<boolean> {
  try {
    await new Asset(assetId).getFilename();
    return true;
  } catch (error) {
    if (hasErrorCode(error, MISSING_ASSET_CODE)) return false;
    throw error;
  }
}

async function filterExistingIds(assetIds: string[]): Promise<string[]> {
  const existenceFlags = await Promise.all(assetIds.map(hasAsset));
  return assetIds.filter((_, index) => existenceFlags[index]);
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    createAsset: async (uri) => (await Asset.create(uri)).id,

    async locateAsset(assetId) {
      await assertReadAccess();
      if (!(await hasAsset(assetId))) return { state: 'missing' };

      const asset = new Asset(assetId);
      // The id is a `content://` URI, which expo-sharing refuses.
      if (Platform.OS === 'android') return { state: 'available', uri: await asset.getUri() };
      // The id is a `ph://` URI. `getUri` may download, and from iOS 18 its result is unreadable.
      return (await asset.getIsInCloud())
        ? { state: 'inCloud' }
        : { state: 'available', uri: assetId };
    },

    async deleteAssets(assetIds) {
      await assertReadAccess();
      const existingIds = await filterExistingIds(assetIds);
      if (existingIds.length === 0) return 'deleted';

      try {
        await Asset.delete(existingIds.map((assetId) => new Asset(assetId)));
      } catch (error) {
        if (isDeclinedDeletion(error)) return 'declined';
        throw error;
      }

      // On Android 10, `Asset.delete` also resolves when a deletion fails.
      const remainingIds = await filterExistingIds(existingIds);
      if (remainingIds.length > 0) {
        throw new Error(`assetIds ${remainingIds.join(', ')} still exist after deletion`);
      }
      return 'deleted';
    },
  };
}
