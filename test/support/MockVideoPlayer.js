/** Keeps playback state and emits its changes. It decodes nothing, so a test advances its time. */
class MockVideoPlayer {
  static initialStatus = 'readyToPlay';

  currentTime = 0;
  duration = 60;
  muted = false;
  playbackRate = 1;
  playing = false;
  status = MockVideoPlayer.initialStatus;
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

  setPlaying(isPlaying) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  emitTimeUpdate(currentTime) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}

module.exports = { MockVideoPlayer };
