import { useFocusEffect } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useCallback, useLayoutEffect, useState } from 'react';

import { createPlaybackStore, type PlaybackStore } from '@/stores/playbackStore';

const FORWARD_BUFFER_SECONDS = 3;
/** On iOS, a player whose Photos asset fails to load reports no error and stays `loading`. */
const LOAD_TIMEOUT_MS = 5000;

/** Creates the screen's timeline, which pauses when the screen loses focus. */
export function usePlaybackStore(): PlaybackStore {
  const [playbackStore] = useState(createPlaybackStore);
  useFocusEffect(useCallback(() => playbackStore.pausePlayback, [playbackStore]));
  return playbackStore;
}

function configurePlayer(player: VideoPlayer): void {
  // AirPlay would send the video over the network.
  player.allowsExternalPlayback = false;
  player.audioMixingMode = 'auto';
  // Android's default is 50 s or 144 MB of the Java heap, which two players would exhaust.
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS };
}

/**
 * Creates a player that follows `playbackStore`. The constructor loads asynchronously, which a
 * `ph://` URI requires.
 */
export function useAttachedPlayer(playbackStore: PlaybackStore, uri: string) {
  const player = useVideoPlayer(uri, configurePlayer);
  const [hasFailed, setHasFailed] = useState(false);

  // A layout effect is cleaned up before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => {
    let detachPlayer: (() => void) | undefined;
    const loadTimeout = setTimeout(() => setHasFailed(true), LOAD_TIMEOUT_MS);
    function applyStatus({ status }: { status: VideoPlayerStatus }) {
      // The status passes through `loading` at each seek, which must not detach the player.
      if (status === 'readyToPlay' && !detachPlayer) {
        clearTimeout(loadTimeout);
        setHasFailed(false);
        detachPlayer = playbackStore.attachPlayer(player);
      } else if (status === 'error') {
        setHasFailed(true);
        detachPlayer?.();
        detachPlayer = undefined;
      }
    }
    const subscription = player.addListener('statusChange', applyStatus);
    applyStatus(player);
    return () => {
      clearTimeout(loadTimeout);
      subscription.remove();
      detachPlayer?.();
    };
  }, [playbackStore, player]);

  return { player, hasFailed };
}
