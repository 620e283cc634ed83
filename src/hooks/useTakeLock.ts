import { useIsTakeActive } from './useCameraState';

/** Returns the props of a control that is locked while a take is active. */
export function useTakeLock() {
  const disabled = useIsTakeActive();
  return { disabled, accessibilityHint: disabled ? 'Not available while recording' : undefined };
}
