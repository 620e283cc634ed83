import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaActionProgress } from '@/components/takes/MediaActionProgress';
import { Button } from '@/components/ui/Button';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, sizes, spacing } from '@/theme';

/** The window width, at the default text size, that the large buttons need for one line each. */
const LARGE_BUTTONS_MIN_WIDTH = 375;
const ICONS_MIN_WIDTH = 320;

interface SelectionBarProps {
  hasSelection: boolean;
  /** Replaces the buttons with the progress of the running action. */
  isBusy: boolean;
  onExport: () => void;
  onDelete: () => void;
}

export function SelectionBar({ hasSelection, isBusy, onExport, onDelete }: SelectionBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = width > height || width / fontScale < LARGE_BUTTONS_MIN_WIDTH;
  const showsIcons = width / fontScale >= ICONS_MIN_WIDTH;
  const buttonProps = {
    size: isCompact ? 'medium' : 'large',
    disabled: !hasSelection,
    accessibilityHint: hasSelection ? undefined : 'Select something first',
    style: styles.button,
  } as const;
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingBottom: Math.max(bottom, spacing.md),
  };

  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={styles.content}>
        {isBusy ? (
          <MediaActionProgress />
        ) : (
          <View style={styles.buttons}>
            <Button
              label="Export to Photos"
              icon={showsIcons ? Download : undefined}
              variant="light"
              onPress={onExport}
              {...buttonProps}
            />
            <Button
              label="Delete"
              icon={showsIcons ? Trash : undefined}
              variant="danger"
              onPress={onDelete}
              {...buttonProps}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', paddingTop: spacing.md, backgroundColor: colors.surface },
  content: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
