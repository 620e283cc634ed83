import {
  PERMISSION_KINDS,
  type PermissionKind,
  type Permissions,
  type PermissionStatus,
} from '@/services/Permissions';

export const PERMISSION_SCENARIOS = [
  'granted',
  'camera-denied',
  'microphone-denied',
  'library-denied',
] as const;
export type PermissionScenario = (typeof PERMISSION_SCENARIOS)[number];

export class FakePermissions implements Permissions {
  openSettingsCount = 0;

  /** The user denies a request for `deniedRequest` and grants any other. */
  constructor(
    private readonly statuses: Map<PermissionKind, PermissionStatus>,
    public deniedRequest?: PermissionKind,
  ) {}

  async getPermissionStatus(kind: PermissionKind) {
    return this.getStatus(kind);
  }

  async requestPermission(kind: PermissionKind) {
    if (this.getStatus(kind).canAskAgain) {
      this.setStatus(kind, kind === this.deniedRequest ? 'denied' : 'granted');
    }
    return this.getStatus(kind);
  }

  async openSystemSettings() {
    this.openSettingsCount += 1;
  }

  getStatus(kind: PermissionKind): PermissionStatus {
    return this.statuses.get(kind) ?? { state: 'undetermined', canAskAgain: true };
  }

  setStatus(kind: PermissionKind, state: PermissionStatus['state'], canAskAgain = false): void {
    this.statuses.set(kind, { state, canAskAgain: canAskAgain || state === 'undetermined' });
  }

  /** Grants every permission that `scenario` does not deny. */
  applyScenario(scenario: PermissionScenario): void {
    for (const kind of PERMISSION_KINDS) {
      this.setStatus(kind, scenario === `${kind}-denied` ? 'denied' : 'granted');
    }
  }
}
