import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttachedPlayer } from '@/hooks/usePlayback';
import type { PlaybackStore } from '@/stores/playbackStore';

import { FileMessage } from './FileMessage';

export function VideoPane({ playbackStore, uri }: { playbackStore: PlaybackStore; uri: string }) {
  const { player, hasFailed } = useAttachedPlayer(playbackStore, uri);
  // The pane is one button to a screen reader, whose label replaces the message inside it.
  useAnnouncement(hasFailed ? 'Can’t open this video' : undefined);
  return (
    <>
      <View aria-hidden style={styles.pane}>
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
      </View>
      {/* The video view stays mounted beneath the message, because a slow load can still succeed. */}
      {hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <FileMessage reason="unreadable" isCompact />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, a touched VideoView dispatches each touch again with wrong coordinates.
  pane: { flex: 1, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  failure: { alignItems: 'center', justifyContent: 'center' },
});
