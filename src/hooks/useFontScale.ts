import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const MAX_REGULAR_FONT_SCALE = 1.1;

/** The system's text scale, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when text needs more width than a dense row gives it on a small phone. */
export function useIsTextEnlarged(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
