import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { mapZoomToFraction } from '@/capture/zoomScale';
import { createSliderProps } from '@/components/ui/sliderAccessibility';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { formatZoom } from '@/text/cameraTexts';
import { colors, radii, sizes, timings } from '@/theme';

/** On an 8× track, a screen reader doubles the zoom in three steps. */
const STEP_FRACTION = 1 / 9;

interface ZoomThumbProps {
  maxZoom: number;
  trackLength: number;
  /** The finger's position, or null between drags. */
  dragFraction: SharedValue<number | null>;
  onChange: (fraction: number) => void;
}

export function ZoomThumb({ maxZoom, trackLength, dragFraction, onChange }: ZoomThumbProps) {
  const zoomFactor = useStore(useStores().controlStore, (state) => state.zoomFactor);
  const fraction = mapZoomToFraction(zoomFactor, maxZoom);
  const positionStyle = useAnimatedStyle(() => {
    const fingerFraction = dragFraction.get();
    const offset = (1 - (fingerFraction ?? fraction)) * trackLength;
    return {
      transform: [
        { translateY: fingerFraction === null ? withTiming(offset, timings.fast) : offset },
      ],
    };
  });
  const sliderProps = createSliderProps({
    label: 'Vertical zoom',
    fraction,
    valueText: formatZoom(zoomFactor),
    onStep: (direction) => onChange(fraction + direction * STEP_FRACTION),
  });

  return (
    <Animated.View {...sliderProps} style={[styles.thumb, positionStyle]}>
      <Text variant="footnote" font="semibold" color="textInverse" maxFontScale={1.15}>
        {formatZoom(zoomFactor)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    margin: (sizes.touchTarget - sizes.control) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
