import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import {
  type ColorName,
  colors,
  fontFamilies,
  type FontName,
  type TextVariant,
  textVariants,
} from '@/theme';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font. Use this instead of `fontWeight`. */
  font?: FontName;
  align?: 'center';
  /** Lowers the limit of the text scale, for text in a box of a fixed size. */
  maxFontScale?: number;
}

/** Applies the text scale itself, because Android's `maxFontSizeMultiplier` ignores line heights. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  maxFontScale = Infinity,
  style,
  ...props
}: TextProps) {
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const { fontSize, lineHeight } = { ...textVariants[variant], ...StyleSheet.flatten(style) };
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: fontFamilies[font] },
        style,
        { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale },
      ]}
      {...props}
    />
  );
}
