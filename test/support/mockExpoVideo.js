const { createElement, useMemo, useState } = require('react');
const { View } = require('react-native');

/** Keeps playback state and emits its changes. It decodes nothing, so time advances only by seeks. */
class MockVideoPlayer {
  currentTime = 0;
  duration = 0;
  loop = false;
  muted = false;
  playing = false;
  status = 'readyToPlay';
  subscriptions = new Set();

  constructor(source) {
    this.source = source;
  }

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName, payload) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.emit('statusChange', { status: this.status });
  }

  setPlaying(isPlaying) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

function useVideoPlayer(source, setup) {
  const [initialSetup] = useState(() => setup);
  const sourceJson = JSON.stringify(source);
  return useMemo(() => {
    const player = new MockVideoPlayer(JSON.parse(sourceJson));
    initialSetup?.(player);
    return player;
  }, [sourceJson, initialSetup]);
}

/** A test reads the player from `screen.getAllByTestId('video-view')[index].props.player`. */
function VideoView(props) {
  return createElement(View, { testID: 'video-view', ...props });
}

module.exports = { useVideoPlayer, VideoView };
