import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/text/formatters';
import { spacing } from '@/theme';

/** Renders nothing unless the grid omits a stored take. */
export function OmittedTakesNote({ isPartlyLoaded }: { isPartlyLoaded: boolean }) {
  const { takeListStore } = useStores();
  const unreadableCount = useStore(takeListStore, (state) => state.unreadableCount);
  if (!isPartlyLoaded && unreadableCount === 0) return null;

  return (
    <View style={styles.note}>
      <Icon icon={Info} color="textSecondary" size={16} />
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {isPartlyLoaded
          ? 'Some takes couldn’t be loaded.'
          : `${formatCount(unreadableCount, 'take')} can’t be shown. The files are untouched.`}
      </Text>
      {isPartlyLoaded && (
        <Button label="Try again" size="small" onPress={() => takeListStore.loadTakes()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
});
