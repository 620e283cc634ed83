import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileCopies } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';
import { getFileTitle } from '@/text/mediaDescriptions';
import { spacing, timings } from '@/theme';

import { FileMessage } from './FileMessage';

interface StillPageProps {
  still: MediaFile;
  location: FileCopies['location'] | undefined;
}

export function StillPage({ still, location }: StillPageProps) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!location) return null;
  if (location.state !== 'available' || location.uri === failedUri) {
    return (
      <View style={styles.message}>
        <FileMessage reason={location.state === 'available' ? 'unreadable' : location.state} />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={getFileTitle(still)}
      source={location.uri}
      contentFit="contain"
      cachePolicy="none"
      transition={timings.fast}
      onError={() => setFailedUri(location.uri)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  message: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.lg },
});
