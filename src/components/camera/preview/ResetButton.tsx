import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/theme';

interface ResetButtonProps {
  text: string;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Appears in a preview's corner while a manual setting applies to it. */
export function ResetButton({ text, label, onPress }: ResetButtonProps) {
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon icon={RotateCcw} color="textInverse" size={12} />
        <Text variant="caption" font="semibold" color="textInverse">
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, padding: spacing.sm, borderRadius: radii.card },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
