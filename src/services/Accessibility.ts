import type { HostInstance } from 'react-native';

export interface Accessibility {
  /** Has the screen reader speak `text` once its current speech ends. */
  announceText(text: string): void;
  /** Moves the screen reader's focus to `view`. */
  focusView(view: HostInstance): void;
  /** Extends `timeoutMs` to Android's "Time to take action" setting. */
  getRecommendedTimeoutMs(timeoutMs: number): Promise<number>;
}
