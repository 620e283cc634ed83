import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_HEIGHT = 480;

/** True for a phone in landscape, and false for a tablet in either orientation. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < REGULAR_MIN_HEIGHT;
}
