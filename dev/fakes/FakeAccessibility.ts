import type { Accessibility } from '@/services/Accessibility';

export class FakeAccessibility implements Accessibility {
  readonly announcements: string[] = [];
  focusedView: unknown = null;
  /** Stands for Android's "Time to take action" setting. */
  minTimeoutMs = 0;

  announceText(text: string) {
    this.announcements.push(text);
  }

  focusView(view: unknown) {
    this.focusedView = view;
  }

  async getRecommendedTimeoutMs(timeoutMs: number) {
    return Math.max(timeoutMs, this.minTimeoutMs);
  }
}
