import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled`, Android's Back calls `onBack` instead of navigating. Of several handlers, the
 * one that was enabled last is called.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void) {
  // Subscribing again for a new `onBack` would move this handler ahead of the later ones.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
