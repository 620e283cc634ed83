import type { Display, InterfaceOrientation, KeepAwakeTag } from '@/services/Display';

export class FakeDisplay implements Display {
  lockedOrientation: InterfaceOrientation | null = null;
  readonly keepAwakeTags = new Set<KeepAwakeTag>();

  async lockOrientation(orientation: InterfaceOrientation) {
    this.lockedOrientation = orientation;
  }

  async unlockOrientation() {
    this.lockedOrientation = null;
  }

  async activateKeepAwake(tag: KeepAwakeTag) {
    this.keepAwakeTags.add(tag);
  }

  async deactivateKeepAwake(tag: KeepAwakeTag) {
    this.keepAwakeTags.delete(tag);
  }
}
