export interface Haptics {
  playFeedback(kind: 'impact' | 'selection'): void;
}
