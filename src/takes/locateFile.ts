import { hasReadAccess } from '@/services/Permissions';
import type { AssetLocation } from '@/services/PhotoLibrary';
import type { Services } from '@/services/Services';

import type { MediaFile } from './schema';
import { TakeError } from './TakeError';

/** `noAccess`: the file was saved to the library, which the app may not read. */
export type FileLocation = AssetLocation | { state: 'noAccess' };

/** Resolves with null when the file has no local copy, or the user has removed it in Files. */
export async function findLocalUri(
  { fileStore }: Services,
  { localPath }: MediaFile,
): Promise<string | null> {
  if (localPath === null || !(await fileStore.getFileInfo(localPath))) return null;
  return fileStore.getUri(localPath);
}

export async function locateLibraryCopy(
  { permissions, photoLibrary }: Services,
  { photoLibraryId }: MediaFile,
): Promise<FileLocation> {
  if (photoLibraryId === null) return { state: 'missing' };
  if (!hasReadAccess(await permissions.getPermissionStatus('library'))) {
    return { state: 'noAccess' };
  }
  return photoLibrary.locateAsset(photoLibraryId);
}

/** Prefers the local file to the library copy. */
export async function locateFile(services: Services, file: MediaFile): Promise<FileLocation> {
  const uri = await findLocalUri(services, file);
  return uri === null ? locateLibraryCopy(services, file) : { state: 'available', uri };
}

export async function requireFileUri(services: Services, file: MediaFile): Promise<string> {
  const location = await locateFile(services, file);
  if (location.state === 'available') return location.uri;
  throw new TakeError(location.state, `Location of file ${file.id} is ${location.state}`);
}
