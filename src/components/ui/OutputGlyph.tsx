import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

interface OutputGlyphProps {
  outputKind: OutputKind;
  color?: ColorName;
  /** The length of the long side. */
  size?: number;
}

/** The tall or wide outline that stands for an output. Decorative. */
export function OutputGlyph({ outputKind, color = 'textPrimary', size = 14 }: OutputGlyphProps) {
  const shortSide = Math.round(size * 0.62);
  const dimensions =
    outputKind === 'vertical'
      ? { width: shortSide, height: size }
      : { width: size, height: shortSide };
  return <View style={[styles.outline, dimensions, { borderColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1.25, borderRadius: 2.5 },
});
