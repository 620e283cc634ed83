import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type TextVariant } from '@/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface RowProps {
  title: ReactNode;
  /** On a disabled row, this says why. */
  description?: string;
  descriptionVariant?: TextVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** The value or control at the trailing edge. */
  children?: ReactNode;
}

function RowContent({
  title,
  description,
  descriptionVariant = 'footnote',
  icon,
  disabled,
  children,
}: RowProps) {
  const titleColor = disabled ? 'textSecondary' : 'textPrimary';
  return (
    <>
      {icon && <Icon icon={icon} color={titleColor} size={22} />}
      <View style={styles.text}>
        <Text color={titleColor} font={icon && 'medium'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant={descriptionVariant} color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

export function Row(props: RowProps) {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type PressableRowProps = RowProps & Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'>;

/** The whole row is one control, named by its text. */
export function PressableRow({
  role = 'button',
  'aria-checked': isChecked,
  onPress,
  ...props
}: PressableRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={props.disabled}
      dimsWhenDisabled={false}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 1, paddingVertical: spacing.md },
});
