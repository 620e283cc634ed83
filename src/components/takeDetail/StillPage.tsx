import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewSize } from '@/components/ui/ViewSize';
import type { FileCopies } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';
import { getFileTitle } from '@/text/mediaDescriptions';
import { spacing, timings } from '@/theme';

import { FileMessage } from './FileMessage';
import { ZoomView } from './ZoomView';

interface StillPageProps {
  still: MediaFile;
  location: FileCopies['location'] | undefined;
  pageSize: ViewSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function StillPage({ still, location, ...zoomProps }: StillPageProps) {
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
    <ZoomView stillSize={{ width: still.width, height: still.height }} {...zoomProps}>
      <Image
        accessible
        accessibilityLabel={getFileTitle(still)}
        source={location.uri}
        contentFit="contain"
        allowDownscaling={!zoomProps.isZoomed}
        cachePolicy="none"
        transition={timings.fast}
        onError={() => setFailedUri(location.uri)}
        style={styles.image}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
