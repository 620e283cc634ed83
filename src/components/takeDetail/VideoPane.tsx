import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import { useAttachedPlayer } from '@/hooks/usePlayback';
import type { PlaybackStore } from '@/stores/playbackStore';

import { FileMessage } from './FileMessage';

export function VideoPane({ playbackStore, uri }: { playbackStore: PlaybackStore; uri: string }) {
  const { player, hasFailed } = useAttachedPlayer(playbackStore, uri);
  if (hasFailed) return <FileMessage reason="unreadable" isCompact />;
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // An imported video can have any aspect ratio.
      contentFit="contain"
      // Android does not clip its default SurfaceView to the pane's rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
