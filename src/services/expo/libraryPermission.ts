import {
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../Permissions';

/** From Android 11, expo-media-library uses MediaStore, where an app's own files need no permission. */
const FIRST_MEDIA_STORE_API_LEVEL = 30;

async function resolveStatus(
  getReadWriteResponse: () => Promise<PermissionResponse>,
): Promise<PermissionStatus> {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_MEDIA_STORE_API_LEVEL) {
    return { state: 'granted', canAskAgain: true };
  }

  const { status, granted, accessPrivileges, canAskAgain } = await getReadWriteResponse();
  if (accessPrivileges === 'limited') return { state: 'limited', canAskAgain };
  if (!granted && (await hasAddOnlyAccess())) return { state: 'addOnly', canAskAgain };
  return { state: status, canAskAgain };
}

async function hasAddOnlyAccess(): Promise<boolean> {
  const isWriteOnly = true;
  return (await getPermissionsAsync(isWriteOnly)).granted;
}

export function getLibraryPermissionStatus(): Promise<PermissionStatus> {
  return resolveStatus(getPermissionsAsync);
}

export function requestLibraryPermission(): Promise<PermissionStatus> {
  return resolveStatus(requestPermissionsAsync);
}
