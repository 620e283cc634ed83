import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { PlaybackStore } from '@/stores/playbackStore';
import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';
import { getFileTitle } from '@/text/mediaDescriptions';
import { colors, radii } from '@/theme';

import { FileMessage } from './FileMessage';
import { computePaneLayout, getPaneSize, PANE_GAP } from './paneLayout';
import { VideoPane } from './VideoPane';

interface VideoStageProps {
  videos: MediaFile[];
  copiesByFileId: CopiesByFileId;
  playbackStore: PlaybackStore;
  isFullScreen: boolean;
  onPressVideo: () => void;
}

/** Fills its parent with one or two videos, each as large as fits. */
export function VideoStage({
  videos,
  copiesByFileId,
  playbackStore,
  isFullScreen,
  onPressVideo,
}: VideoStageProps) {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const outputKinds = videos.map((video) => video.outputKind);
  const { direction, scale } = computePaneLayout(bounds, outputKinds);

  function renderPane(video: MediaFile) {
    const location = copiesByFileId[video.id]?.location;
    const size = getPaneSize(video.outputKind, scale);
    if (location && location.state !== 'available') {
      if (videos.length === 1) return <FileMessage key={video.id} reason={location.state} />;
      return (
        <View key={video.id} style={size}>
          <FileMessage reason={location.state} isCompact />
        </View>
      );
    }
    return (
      <Pressable
        key={video.id}
        role="button"
        aria-label={getFileTitle(video)}
        accessibilityHint={isFullScreen ? 'Shows or hides the controls' : 'Plays or pauses'}
        onPress={onPressVideo}
        style={[size, !isFullScreen && styles.roundedPane]}
      >
        {location && (
          <VideoPane key={location.uri} playbackStore={playbackStore} uri={location.uri} />
        )}
      </Pressable>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.stage, { flexDirection: direction }]}
    >
      {videos.length > 0 ? videos.map(renderPane) : <FileMessage reason="noVideo" />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', gap: PANE_GAP },
  roundedPane: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surface },
});
