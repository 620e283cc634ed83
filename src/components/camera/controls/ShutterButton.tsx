import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { selectIsCapturing } from '@/stores/recordingStore';
import { formatCount } from '@/text/formatters';
import { colors, radii, sizes } from '@/theme';

export function ShutterButton() {
  const { recorder, recordingStore } = useStores();
  const isCapturing = useStore(recordingStore, selectIsCapturing);
  const photoCount = useStore(recordingStore, (state) => state.photoCount);
  return (
    <Pressable
      aria-label="Take photo"
      accessibilityHint={
        isCapturing ? `${formatCount(photoCount, 'photo')} so far` : 'Available while recording'
      }
      disabled={!isCapturing}
      onPress={recorder.takePhoto}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {photoCount > 0 && (
          <Text variant="mono" color="textInverse">
            {photoCount}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.textPrimary,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
