import { createStore } from 'zustand/vanilla';

import {
  hasAccess,
  PERMISSION_KINDS,
  type PermissionKind,
  type Permissions,
  type PermissionStatus,
} from '@/services/Permissions';

import type { NoticeStore } from './noticeStore';
import { createStoreView } from './storeView';

type PermissionState = Record<PermissionKind, PermissionStatus>;

const UNDETERMINED: PermissionStatus = { state: 'undetermined', canAskAgain: true };

export function selectHasCaptureAccess({ camera, microphone }: PermissionState): boolean {
  return hasAccess(camera) && hasAccess(microphone);
}

export function createPermissionStore(permissions: Permissions, noticeStore: NoticeStore) {
  const store = createStore<PermissionState>(() => ({
    camera: UNDETERMINED,
    microphone: UNDETERMINED,
    library: UNDETERMINED,
  }));

  async function storeStatus(
    kind: PermissionKind,
    status: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      store.setState({ [kind]: await status });
    } catch (error) {
      noticeStore.showError('Couldn’t check access', error);
    }
  }

  async function refreshPermissions(): Promise<void> {
    await Promise.all(
      PERMISSION_KINDS.map((kind) => storeStatus(kind, permissions.getPermissionStatus(kind))),
    );
  }

  function requestPermission(kind: PermissionKind): Promise<void> {
    return storeStatus(kind, permissions.requestPermission(kind));
  }

  function openSystemSettings(): Promise<void> {
    return permissions
      .openSystemSettings()
      .catch((error) => noticeStore.showError('Couldn’t open Settings', error));
  }

  return { ...createStoreView(store), refreshPermissions, requestPermission, openSystemSettings };
}

export type PermissionStore = ReturnType<typeof createPermissionStore>;
