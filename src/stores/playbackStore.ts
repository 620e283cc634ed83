import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import { createStoreView } from './storeView';

export const POSITION_INTERVAL_MS = 200;

/** Less than one frame at 30 fps. */
const DRIFT_TOLERANCE_MS = 20;
/** A seek stalls playback, so a smaller drift is corrected by a change of rate. */
const DRIFT_SEEK_THRESHOLD_MS = 400;
/** Exact as a 32-bit float, which is how the native players report their rate. */
const RATE_CORRECTION = 0.125;
const END_TOLERANCE_MS = 100;
/** A player also stops briefly for each seek. */
const EXTERNAL_CHANGE_DELAY_MS = 300;

interface PlaybackState {
  isPlaying: boolean;
  isScrubbing: boolean;
  positionMs: number;
}

/**
 * One timeline for the displayed videos. It outlives their players, so switching videos keeps the
 * position. The first player is the primary: it supplies the clock and the only audio.
 */
export function createPlaybackStore() {
  const store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    isScrubbing: false,
    positionMs: 0,
  }));
  let players: VideoPlayer[] = [];

  function isAdvancing(): boolean {
    const { isPlaying, isScrubbing } = store.getState();
    return isPlaying && !isScrubbing;
  }

  function applyState(changes: Partial<PlaybackState> = {}): void {
    store.setState(changes);
    players.forEach((player, index) => {
      player.muted = index > 0;
      // Assigning a rate starts an iOS player, so it precedes `pause`.
      if (player.playbackRate !== 1) player.playbackRate = 1;
      if (isAdvancing()) player.play();
      else player.pause();
    });
  }

  function seekTo(positionMs: number): void {
    store.setState({ positionMs });
    for (const player of players) player.currentTime = positionMs / 1000;
  }

  function pausePlayback(): void {
    if (!store.getState().isPlaying) return;
    applyState({ isPlaying: false });
    // The last time update is several frames old, and each player stops on a frame of its own.
    const [primary, secondary] = players;
    if (!primary) return;
    const { currentTime } = primary;
    store.setState({ positionMs: currentTime * 1000 });
    if (secondary) secondary.currentTime = currentTime;
  }

  function togglePlayback(): void {
    const { isPlaying, positionMs } = store.getState();
    if (isPlaying) return pausePlayback();
    const isAtEnd = players.some(({ duration }) => positionMs > duration * 1000 - END_TOLERANCE_MS);
    if (isAtEnd) seekTo(0);
    applyState({ isPlaying: true });
  }

  /** Suspends playback, and tunes the players for frequent seeks. */
  function setScrubbing(isScrubbing: boolean): void {
    for (const player of players) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    }
    applyState({ isScrubbing });
  }

  function correctDrift(): void {
    const [primary, secondary] = players;
    if (!primary?.playing || !secondary?.playing) return;
    const driftMs = (secondary.currentTime - primary.currentTime) * 1000;
    // Both seek, because the primary would run ahead again during the secondary's seek.
    if (Math.abs(driftMs) > DRIFT_SEEK_THRESHOLD_MS) return seekTo(primary.currentTime * 1000);
    const isInSync = Math.abs(driftMs) <= DRIFT_TOLERANCE_MS;
    const rate = isInSync ? 1 : 1 - Math.sign(driftMs) * RATE_CORRECTION;
    if (secondary.playbackRate !== rate) secondary.playbackRate = rate;
  }

  /** The system pauses a player for a call or in the background, and a headset can start one. */
  function followExternalChange(player: VideoPlayer): void {
    const { isPlaying, isScrubbing } = store.getState();
    if (!isScrubbing && player.status !== 'loading' && player.playing !== isPlaying) {
      togglePlayback();
    }
  }

  /** `player` has loaded its video. Call the returned function before the player is released. */
  function attachPlayer(player: VideoPlayer): () => void {
    let changeTimeout: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (player !== players[0] || !isAdvancing() || !player.playing) return;
        store.setState({ positionMs: currentTime * 1000 });
        correctDrift();
      }),
      player.addListener('playToEnd', () => {
        if (isAdvancing()) applyState({ isPlaying: false, positionMs: player.duration * 1000 });
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        clearTimeout(changeTimeout);
        if (isPlaying === isAdvancing()) return;
        changeTimeout = setTimeout(() => followExternalChange(player), EXTERNAL_CHANGE_DELAY_MS);
      }),
    ];
    players = [...players, player];
    seekTo(store.getState().positionMs);
    player.timeUpdateEventInterval = POSITION_INTERVAL_MS / 1000;
    applyState();

    return () => {
      clearTimeout(changeTimeout);
      for (const subscription of subscriptions) subscription.remove();
      player.timeUpdateEventInterval = 0;
      players = players.filter((otherPlayer) => otherPlayer !== player);
      applyState();
    };
  }

  return {
    ...createStoreView(store),
    attachPlayer,
    pausePlayback,
    seekTo,
    setScrubbing,
    togglePlayback,
  };
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;
