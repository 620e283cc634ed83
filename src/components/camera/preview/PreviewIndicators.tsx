import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { OutputGlyph } from '@/components/ui/OutputGlyph';
import { useIsPreviewRunning } from '@/hooks/useCameraState';
import { useStores } from '@/hooks/useStores';
import { formatSize } from '@/text/formatters';
import { colors, radii, timings } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { overlayStyles } from './overlayStyles';

/** The size of the file. It takes the accent color while the crop is off center. */
export function SizeLabel({ outputKind }: { outputKind: OutputKind }) {
  const { controlStore, setupStore } = useStores();
  const outputSize = useStore(setupStore, ({ plan }) => plan?.[outputKind].outputSize);
  const isReframed = useStore(controlStore, ({ cropRects }) => cropRects[outputKind] !== undefined);
  if (!outputSize) return null;
  return (
    <Badge
      label={formatSize(outputSize)}
      outputKind={outputKind}
      variant={isReframed ? 'overlayAccent' : 'overlay'}
      style={overlayStyles.bottomLeft}
    />
  );
}

export function PreviewBorder() {
  const phase = useStore(useStores().recordingStore, (state) => state.phase);
  if (phase !== 'recording' && phase !== 'paused') return null;
  const borderColor = phase === 'paused' ? colors.accent : colors.danger;
  return <View style={[StyleSheet.absoluteFill, styles.border, { borderColor }]} />;
}

/** Hides the stale or empty frames of a camera that is starting. */
export function StartingCover({ outputKind }: { outputKind: OutputKind }) {
  const isPreviewRunning = useIsPreviewRunning();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPreviewRunning ? 0 : 1, timings.fast),
  }));
  return (
    <Animated.View style={[overlayStyles.centered, styles.cover, fadeStyle]}>
      <OutputGlyph outputKind={outputKind} color="textDisabled" size={28} />
    </Animated.View>
  );
}

export function ShutterBlink() {
  const { recordingStore } = useStores();
  const opacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () =>
      recordingStore.subscribe(({ photoCount }, previous) => {
        if (photoCount <= previous.photoCount) return;
        opacity.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, timings.standard)));
      }),
    [opacity, recordingStore],
  );
  return <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]} />;
}

const styles = StyleSheet.create({
  border: { borderWidth: 2, borderRadius: radii.card },
  cover: { backgroundColor: colors.surface },
  blink: { backgroundColor: colors.background },
});
