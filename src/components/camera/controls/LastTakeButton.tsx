import { Image } from 'expo-image';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ConversionBadge } from '@/components/takes/ConversionBadge';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTakeLock } from '@/hooks/useTakeLock';
import { colors, radii } from '@/theme';

export function LastTakeButton() {
  const { takeListStore, mediaActionStore } = useStores();
  const takeLock = useTakeLock();
  const isDeleting = useStore(mediaActionStore, (state) => state.runningAction === 'delete');
  // A deletion removes takes in steps, and each step would load another thumbnail.
  const record = useStore(takeListStore, ({ records }) => (isDeleting ? undefined : records[0]));
  if (!record) return <View style={styles.tile} />;

  const thumbnailPath = record.files.find((file) => file.thumbnailPath)?.thumbnailPath;
  return (
    <Pressable
      aria-label="Open last take"
      onPress={() => router.navigate(`/takes/${record.take.id}`)}
      style={styles.tile}
      {...takeLock}
    >
      <Icon icon={Film} color="textSecondary" />
      {thumbnailPath ? <AnimatedThumbnail key={record.take.id} path={thumbnailPath} /> : null}
      <View style={styles.progress}>
        <ConversionBadge takeId={record.take.id} />
      </View>
    </Pressable>
  );
}

function AnimatedThumbnail({ path }: { path: string }) {
  const { fileStore } = useServices();
  const entranceStyle = useEntranceStyle(0.4);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
      <Image
        accessibilityLabel=""
        source={{ uri: fileStore.getUri(path) }}
        cachePolicy="memory"
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  progress: { position: 'absolute' },
  image: { flex: 1, borderRadius: radii.tile },
});
