import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { OutputGlyph } from './OutputGlyph';
import { Text } from './Text';

const PALETTES = {
  accent: { fill: 'accent', content: 'textInverse' },
  accentSubtle: { fill: 'accentSubtle', content: 'accent' },
  overlay: { fill: 'overlay', content: 'textPrimary' },
  overlayAccent: { fill: 'overlay', content: 'accent' },
  // Red text needs an opaque fill to keep a contrast of 4.5 over a bright image.
  overlayDanger: { fill: 'background', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  /** The `overlay` variants are for use over an image. */
  variant?: keyof typeof PALETTES;
  /** Draws that output's glyph before the label. */
  outputKind?: OutputKind;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, variant = 'overlay', outputKind, style }: BadgeProps) {
  const { fill, content } = PALETTES[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {outputKind && <OutputGlyph outputKind={outputKind} color={content} size={13} />}
      <Text variant="monoSmall" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
