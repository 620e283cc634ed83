import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function LabelledValue({ label, value, style }: LabelledValueProps) {
  return (
    <View accessible style={[styles.pair, style]}>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Text font="medium">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: 2 } });
