import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewSize } from '@/components/ui/ViewSize';
import { timings } from '@/theme';
import type { PixelSize } from '@modules/capture-engine/contract';

import { clampZoom, NO_ZOOM, scaleZoom } from './stillZoom';

const DOUBLE_TAP_SCALE = 3;

interface ZoomViewProps extends PropsWithChildren {
  stillSize: PixelSize;
  pageSize: ViewSize;
  /** While false, a drag is left to the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms a page's still on a pinch or a double tap. */
export function ZoomView({ stillSize, pageSize, isZoomed, onZoomChange, children }: ZoomViewProps) {
  const zoom = useSharedValue(NO_ZOOM);
  const isAnimated = useSharedValue(false);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    const animateValue = (value: number) =>
      isAnimated.get() ? withTiming(value, timings.standard) : value;
    return {
      transform: [
        { translateX: animateValue(x) },
        { translateY: animateValue(y) },
        { scale: animateValue(scale) },
      ],
    };
  });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, pageSize);
      isAnimated.set(false);
      zoom.set(clampZoom(nextZoom, stillSize, pageSize));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      isAnimated.set(false);
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, stillSize, pageSize));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      const nextZoom = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, point, pageSize);
      isAnimated.set(true);
      zoom.set(clampZoom(nextZoom, stillSize, pageSize));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={styles.page}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
