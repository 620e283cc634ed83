import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Puts the label before the value instead of above it. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LabelledValue({ label, value, valueColor, isInline, style }: LabelledValueProps) {
  return (
    <View accessible style={[isInline ? styles.inline : styles.stacked, style]}>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Text font="medium" color={valueColor}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
