// One import per weight: a package's index would bundle all of its font files.
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';

/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
} as const;

export type FontName = keyof typeof fontFamilies;

export const fontSources = {
  [fontFamilies.regular]: Geist_400Regular,
  [fontFamilies.medium]: Geist_500Medium,
  [fontFamilies.semibold]: Geist_600SemiBold,
  [fontFamilies.mono]: GeistMono_500Medium,
};
