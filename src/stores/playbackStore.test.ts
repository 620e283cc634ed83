import { createPlaybackStore } from './playbackStore';
import { MockVideoPlayer } from '../../test/support/MockVideoPlayer';

beforeEach(() => jest.useFakeTimers());

/** Both videos are 60 s long. */
function createPausedPair() {
  const store = createPlaybackStore();
  const primary = new MockVideoPlayer();
  const secondary = new MockVideoPlayer();
  const detachPrimary = store.attachPlayer(primary);
  const detachSecondary = store.attachPlayer(secondary);
  return { store, primary, secondary, detachPrimary, detachSecondary };
}

function createPlayingPair() {
  const pair = createPausedPair();
  pair.store.togglePlayback();
  return pair;
}

describe('two players', () => {
  it('start together, with the audio of the first', () => {
    const { primary, secondary } = createPlayingPair();
    expect([primary, secondary]).toMatchObject([
      { playing: true, muted: false },
      { playing: true, muted: true },
    ]);
  });

  it('seek together', () => {
    const { store, primary, secondary } = createPausedPair();
    store.seekTo(12_500);
    expect([primary.currentTime, secondary.currentTime]).toEqual([12.5, 12.5]);
  });

  it('pause at the same time', () => {
    const { store, primary, secondary } = createPlayingPair();
    primary.currentTime = 5.125;
    secondary.currentTime = 5;
    store.togglePlayback();
    expect(secondary.currentTime).toBe(5.125);
  });

  it('pass the audio on when the first is detached', () => {
    const { secondary, detachPrimary } = createPlayingPair();
    detachPrimary();
    expect(secondary.muted).toBe(false);
  });

  it.each([
    [9.9, 1.125],
    [9.99, 1],
    [10.1, 0.875],
  ])('correct a secondary at %f s against 10 s with the rate %f', (currentTime, expectedRate) => {
    const { primary, secondary } = createPlayingPair();
    secondary.currentTime = currentTime;
    primary.emitTimeUpdate(10);
    expect(secondary.playbackRate).toBe(expectedRate);
  });

  it('correct a large drift with a seek', () => {
    const { primary, secondary } = createPlayingPair();
    secondary.currentTime = 9;
    primary.emitTimeUpdate(10);
    expect(secondary.currentTime).toBe(10);
  });
});

describe('the position', () => {
  it('follows the first player only', () => {
    const { store, primary, secondary } = createPlayingPair();
    primary.emitTimeUpdate(10);
    secondary.emitTimeUpdate(10.25);
    expect(store.getState().positionMs).toBe(10_000);
  });

  it('is exact after a pause between two time updates', () => {
    const { store, primary } = createPlayingPair();
    primary.emitTimeUpdate(5);
    primary.currentTime = 5.125;
    store.pausePlayback();
    expect(store.getState().positionMs).toBe(5125);
  });

  it('carries over to a player that replaces the others', () => {
    const { store, primary, detachPrimary, detachSecondary } = createPlayingPair();
    primary.emitTimeUpdate(31);
    detachPrimary();
    detachSecondary();
    const nextPlayer = new MockVideoPlayer();
    store.attachPlayer(nextPlayer);
    expect(nextPlayer).toMatchObject({ currentTime: 31, playing: true });
  });
});

describe('the end of a video', () => {
  it('pauses at the full duration', () => {
    const { store, primary } = createPlayingPair();
    primary.emit('playToEnd');
    expect(store.getState()).toMatchObject({ isPlaying: false, positionMs: 60_000 });
  });

  it('makes the next play start from the beginning', () => {
    const { store, primary } = createPlayingPair();
    primary.emitTimeUpdate(60);
    primary.emit('playToEnd');
    store.togglePlayback();
    expect(primary).toMatchObject({ currentTime: 0, playing: true });
  });
});

describe('scrubbing', () => {
  it('suspends playback', () => {
    const { store, primary } = createPlayingPair();
    store.setScrubbing(true);
    expect(primary.playing).toBe(false);
  });

  it('resumes playback when it ends', () => {
    const { store, primary } = createPlayingPair();
    store.setScrubbing(true);
    jest.runAllTimers();
    store.setScrubbing(false);
    expect(primary.playing).toBe(true);
  });
});

describe('a change by the system', () => {
  it('pauses both players when a call pauses one', () => {
    const { primary, secondary } = createPlayingPair();
    primary.pause();
    jest.runAllTimers();
    expect(secondary.playing).toBe(false);
  });

  it('starts both players when a headset starts one', () => {
    const { primary, secondary } = createPausedPair();
    secondary.play();
    jest.runAllTimers();
    expect(primary.playing).toBe(true);
  });

  it('keeps playing while a player is loading', () => {
    const { store, primary } = createPlayingPair();
    primary.status = 'loading';
    primary.setPlaying(false);
    jest.runAllTimers();
    expect(store.getState().isPlaying).toBe(true);
  });

  it('is ignored once its player is detached', () => {
    const { store, primary, detachPrimary } = createPlayingPair();
    primary.pause();
    detachPrimary();
    jest.runAllTimers();
    expect(store.getState().isPlaying).toBe(true);
  });
});
