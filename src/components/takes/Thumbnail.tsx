import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useServices';
import type { MediaFile } from '@/takes/schema';
import { isStill } from '@/takes/takeRecord';
import { colors } from '@/theme';

interface ThumbnailProps {
  /** Undefined for a take without files. */
  file: MediaFile | undefined;
  iconSize?: number;
}

function getFallbackIcon(file: MediaFile | undefined) {
  if (!file) return VideoOff;
  return isStill(file) ? ImageIcon : Film;
}

/** Fills its parent with a file's thumbnail, or with an icon when that is missing. Decorative. */
export function Thumbnail({ file, iconSize = 24 }: ThumbnailProps) {
  const { fileStore } = useServices();
  const [failedFile, setFailedFile] = useState<MediaFile>();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      {file?.thumbnailPath && file !== failedFile ? (
        <Image
          source={fileStore.getUri(file.thumbnailPath)}
          recyclingKey={file.id}
          // A disk cache would keep thumbnails of deleted takes.
          cachePolicy="memory"
          onError={() => setFailedFile(file)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={getFallbackIcon(file)} color="textDisabled" size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
