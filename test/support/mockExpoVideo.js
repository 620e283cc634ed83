const { createElement, useEffect, useMemo, useState } = require('react');
const { View } = require('react-native');

const { MockVideoPlayer } = require('./MockVideoPlayer');

/** As on a phone, the hook releases its player on unmount, and any later use of it throws. */
function useVideoPlayer(source, setup) {
  const [initialSetup] = useState(() => setup);
  const { proxy, revoke } = useMemo(() => {
    const player = new MockVideoPlayer(source);
    initialSetup?.(player);
    return Proxy.revocable(player, {});
  }, [source, initialSetup]);
  useEffect(() => revoke, [revoke]);
  return proxy;
}

/** A test reads the player from `screen.getAllByTestId('video-view')[index].props.getPlayer()`. */
function VideoView({ player, ...props }) {
  return createElement(View, { testID: 'video-view', getPlayer: () => player, ...props });
}

module.exports = { useVideoPlayer, VideoView };
