import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { colors, radii, sizes, spacing } from '@/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several. The parent view has `role="radiogroup"` and a name. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const haptics = useHaptics();

  function selectChip() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={selectChip} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="control" color={isSelected ? 'textInverse' : 'textPrimary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radii.pill },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
});
