import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ColorName, spacing } from '@/theme';

export interface ReadoutVariantProps {
  /** A wide card, a tall card, or one line of text without a card. */
  variant: 'row' | 'column' | 'strip';
}

interface ReadoutProps extends PropsWithChildren<ReadoutVariantProps> {
  label: string;
  labelColor?: ColorName;
  /** The label and the value in full, for a screen reader. */
  description: string;
  style?: StyleProp<ViewStyle>;
}

export function Readout({
  variant,
  label,
  labelColor = 'textSecondary',
  description,
  style,
  children,
}: ReadoutProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      style={[variant === 'strip' ? styles.inline : styles.stacked, style]}
    >
      <Text variant="label" color={labelColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function ReadoutValue({ color, children }: PropsWithChildren<{ color?: ColorName }>) {
  return (
    <Text font="medium" color={color} numberOfLines={1} style={styles.value}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 0 },
  value: { flexShrink: 1 },
});
