import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createHaptics } from './haptics';

jest.mock('expo-haptics');

// On Android, the iOS functions would reject: the manifest has no VIBRATE permission.
it.each(
  Platform.select({
    ios: [
      ['impact', impactAsync, ['light']],
      ['selection', selectionAsync, []],
    ],
    android: [
      ['impact', performAndroidHapticsAsync, ['virtual-key']],
      ['selection', performAndroidHapticsAsync, ['clock-tick']],
    ],
  }),
)('plays %s as system feedback', (kind, expectedFunction, expectedArguments) => {
  createHaptics().playFeedback(kind);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
