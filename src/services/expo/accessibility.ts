import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '../Accessibility';

export function createAccessibility(): Accessibility {
  return {
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    getRecommendedTimeoutMs: (timeoutMs) =>
      AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
  };
}
