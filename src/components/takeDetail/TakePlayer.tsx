import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaybackStore } from '@/stores/playbackStore';
import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';
import { getLongestDurationMs } from '@/takes/takeRecord';
import { colors, contentColumnStyle, radii, spacing } from '@/theme';

import { PlaybackControls } from './PlaybackControls';
import { VideoStage } from './VideoStage';

interface TakePlayerProps {
  videos: MediaFile[];
  /** Those of `videos` that are not known to be unavailable. */
  playableVideos: MediaFile[];
  copiesByFileId: CopiesByFileId;
  playbackStore: PlaybackStore;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

/** Fills its parent. In full screen the controls float over the video, and a tap hides them. */
export function TakePlayer({ playableVideos, onToggleFullScreen, ...stageProps }: TakePlayerProps) {
  const { playbackStore, isFullScreen } = stageProps;
  const { bottom } = useSafeAreaInsets();
  const isPlayable = playableVideos.length > 0;
  const [hidesFloatingControls, setHidesFloatingControls] = useState(false);
  if (hidesFloatingControls && !isFullScreen) setHidesFloatingControls(false);

  function handleVideoPress() {
    if (isFullScreen) setHidesFloatingControls(!hidesFloatingControls);
    else playbackStore.togglePlayback();
  }

  return (
    <>
      <View
        style={[
          styles.stage,
          !isFullScreen && styles.stageMargin,
          !isPlayable && styles.messageMargin,
        ]}
      >
        <VideoStage {...stageProps} onPressVideo={handleVideoPress} />
      </View>
      {isPlayable && !hidesFloatingControls && (
        <View
          style={[
            styles.bar,
            isFullScreen && [styles.floatingBar, { bottom: bottom + spacing.sm }],
          ]}
        >
          <PlaybackControls
            playbackStore={playbackStore}
            durationMs={getLongestDurationMs(playableVideos)}
            isFullScreen={isFullScreen}
            onToggleFullScreen={onToggleFullScreen}
            style={isFullScreen && styles.floatingControls}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  stageMargin: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  messageMargin: { marginBottom: spacing.md },
  bar: {
    ...contentColumnStyle,
    paddingHorizontal: spacing.sm,
  },
  floatingBar: { position: 'absolute', paddingHorizontal: spacing.md },
  floatingControls: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
