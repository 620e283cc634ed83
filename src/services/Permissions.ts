export const PERMISSION_KINDS = ['camera', 'microphone', 'library'] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export interface PermissionStatus {
  /**
   * `limited` and `addOnly` apply to the library alone. Both permit saving; with `addOnly` the app
   * can neither read nor delete what it saved.
   */
  state: 'undetermined' | 'granted' | 'limited' | 'addOnly' | 'denied';
  canAskAgain: boolean;
}

export interface Permissions {
  getPermissionStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export function hasAccess({ state }: PermissionStatus): boolean {
  return state !== 'undetermined' && state !== 'denied';
}

export function hasReadAccess({ state }: PermissionStatus): boolean {
  return state === 'granted' || state === 'limited';
}
