import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

/** Camera never scrolls, so every layout is designed for text up to this scale. */
export const MAX_FONT_SCALE = 1.3;

const { regular, medium, semibold, mono } = fontFamilies;

export const textVariants = {
  timer: { fontFamily: regular, fontSize: 52, lineHeight: 60, fontVariant: ['tabular-nums'] },
  display: { fontFamily: semibold, fontSize: 30, lineHeight: 34, letterSpacing: -0.75 },
  title: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: medium, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
  monoSmall: { fontFamily: mono, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
