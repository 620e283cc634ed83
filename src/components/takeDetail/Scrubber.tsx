import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { clampValue } from '@/capture/clamp';
import { createSliderProps } from '@/components/ui/sliderAccessibility';
import { type PlaybackStore, POSITION_INTERVAL_MS } from '@/stores/playbackStore';
import { formatDuration } from '@/text/formatters';
import { colors, radii, sizes, spacing, timings } from '@/theme';

const THUMB_SIZE = 14;
const DRAG_THRESHOLD = 4;
const ADJUSTMENT_STEP_COUNT = 20;
const MIN_ADJUSTMENT_MS = 1000;
/** Interpolates between two position updates. */
const PLAYBACK_TIMING = { duration: POSITION_INTERVAL_MS, easing: Easing.linear };

interface ScrubberProps {
  playbackStore: PlaybackStore;
  durationMs: number;
}

export function Scrubber({ playbackStore, durationMs }: ScrubberProps) {
  const { isPlaying, isScrubbing, positionMs } = useStore(playbackStore);
  const [trackWidth, setTrackWidth] = useState(0);
  const fraction = clampValue(positionMs / durationMs, 0, 1);
  const isAdvancing = isPlaying && !isScrubbing;

  const animatedFraction = useDerivedValue(() =>
    isAdvancing ? withTiming(fraction, PLAYBACK_TIMING) : fraction,
  );
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: animatedFraction.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: animatedFraction.get() * trackWidth },
      { scale: withTiming(isScrubbing ? 1.4 : 1, timings.fast) },
    ],
  }));

  function seekToPointer({ x }: { x: number }) {
    playbackStore.seekTo(clampValue((x - THUMB_SIZE / 2) / trackWidth, 0, 1) * durationMs);
  }

  function adjustPosition(direction: number) {
    const stepMs = Math.max(durationMs / ADJUSTMENT_STEP_COUNT, MIN_ADJUSTMENT_MS);
    playbackStore.seekTo(clampValue(positionMs + direction * stepMs, 0, durationMs));
  }

  const sliderProps = createSliderProps({
    label: 'Playback position',
    fraction,
    valueText: `${formatDuration(Math.min(positionMs, durationMs))} of ${formatDuration(durationMs)}`,
    onStep: adjustPosition,
  });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => playbackStore.setScrubbing(true))
    .onUpdate((event) => seekToPointer(event))
    .onEnd(() => playbackStore.setScrubbing(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => seekToPointer(event));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        {...sliderProps}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    justifyContent: 'center',
    height: sizes.touchTarget,
    marginHorizontal: spacing.xs,
  },
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.textPrimary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
