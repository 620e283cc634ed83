import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useHaptics } from '@/hooks/useHaptics';
import { colors, radii, spacing } from '@/theme';

/** One row of tiles, two columns of tiles, or bare icons. */
export type ToolVariant = 'row' | 'grid' | 'bar';

interface ToolButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  variant: ToolVariant;
  icon: LucideIcon;
  caption?: string;
  isActive: boolean;
  onPress: () => void;
}

export function ToolButton({
  variant,
  icon,
  caption,
  isActive,
  onPress,
  ...props
}: ToolButtonProps) {
  const haptics = useHaptics();
  const color = isActive ? 'accent' : 'textPrimary';
  const isCaptionBelow = caption !== undefined && variant !== 'row';

  function selectTool() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Pressable
      onPress={selectTool}
      style={[styles.button, styles[variant], isActive && styles.active]}
      {...props}
    >
      <Icon icon={icon} color={color} size={isCaptionBelow ? 16 : undefined} />
      {caption !== undefined && (
        <Text variant={isCaptionBelow ? 'monoSmall' : 'mono'} color={color}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const tileStyle = { borderRadius: radii.tile, backgroundColor: colors.surface };

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  row: { ...tileStyle, flex: 1, flexDirection: 'row', gap: spacing.xs },
  // Any basis between a third and a half wraps after two tiles.
  grid: { ...tileStyle, flexGrow: 1, flexBasis: '40%' },
  bar: { borderRadius: radii.pill },
  active: { backgroundColor: colors.accentSubtle },
});
