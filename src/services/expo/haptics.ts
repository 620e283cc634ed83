import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../Haptics';

const IOS_FEEDBACK = {
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
};

// Unlike the calls above, these follow the touch feedback setting and need no VIBRATE permission.
const ANDROID_FEEDBACK = {
  impact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
};

export function createHaptics(): Haptics {
  const feedback = Platform.OS === 'android' ? ANDROID_FEEDBACK : IOS_FEEDBACK;
  return { playFeedback: (kind) => void feedback[kind]() };
}
