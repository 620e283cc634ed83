import { useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useStores } from '@/hooks/useStores';
import { selectMeterFraction } from '@/stores/audioStore';
import { colors } from '@/theme';

/** The segments above this fraction, the last 6 dB, warn that clipping is near. */
const HEADROOM_FRACTION = 0.9;

interface AudioMeterProps {
  segmentCount: number;
  style: StyleProp<ViewStyle>;
}

export function AudioMeter({ segmentCount, style }: AudioMeterProps) {
  const { audioStore } = useStores();
  const levelFraction = useSharedValue(0);
  useEffect(
    () => audioStore.subscribe((state) => levelFraction.set(selectMeterFraction(state))),
    [audioStore, levelFraction],
  );

  return (
    <View style={[styles.meter, style]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment key={index} threshold={index / segmentCount} levelFraction={levelFraction} />
      ))}
    </View>
  );
}

interface SegmentProps {
  threshold: number;
  levelFraction: SharedValue<number>;
}

function Segment({ threshold, levelFraction }: SegmentProps) {
  const activeColor = threshold >= HEADROOM_FRACTION ? colors.accent : colors.success;
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: levelFraction.get() > threshold ? activeColor : colors.border,
  }));
  return <Animated.View style={[styles.segment, fillStyle]} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  segment: { flex: 1, height: 6, borderRadius: 1 },
});
