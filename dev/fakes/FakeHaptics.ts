import type { Haptics } from '@/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedKinds: string[] = [];

  playFeedback(kind: string) {
    this.playedKinds.push(kind);
  }
}
