import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  colors,
  fontFamilies,
  type FontName,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '@/theme';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font. Use this instead of `fontWeight`. */
  font?: FontName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: fontFamilies[font] },
        style,
      ]}
      {...props}
    />
  );
}
