import { Linking } from 'react-native';

import { nativeCaptureEngine } from '@modules/capture-engine';

import type { Permissions } from '../Permissions';
import { getLibraryPermissionStatus, requestLibraryPermission } from './libraryPermission';

export function createPermissions(): Permissions {
  return {
    async getPermissionStatus(kind) {
      if (kind === 'library') return getLibraryPermissionStatus();
      const { status, canAskAgain } = await nativeCaptureEngine.getPermissionStatus(kind);
      return { state: status, canAskAgain };
    },
    async requestPermission(kind) {
      if (kind === 'library') return requestLibraryPermission();
      const { status, canAskAgain } = await nativeCaptureEngine.requestPermission(kind);
      return { state: status, canAskAgain };
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
