import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/capture/clamp';
import { listZoomSteps, mapFractionToZoom, mapZoomToFraction } from '@/capture/zoomScale';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useCaptureSetup, useIsPreviewRunning } from '@/hooks/useCameraState';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { formatZoom } from '@/text/cameraTexts';
import { colors, radii, sizes } from '@/theme';

import { ZoomThumb } from './ZoomThumb';

const STEP_SIZE = sizes.touchTarget;
const TICK_SPACING = 8;
/** No tick is drawn this close to the center of a step's label. */
const LABEL_CLEARANCE = 20;

/** `stepOffsets` descends. The last interval runs to the top, where the maximum may not be a step. */
function listTickOffsets(stepOffsets: number[]): number[] {
  return stepOffsets.flatMap((lowerOffset, stepIndex) => {
    const upperOffset = stepOffsets[stepIndex + 1] ?? -LABEL_CLEARANCE;
    const freeLength = lowerOffset - upperOffset - 2 * LABEL_CLEARANCE;
    const tickCount = Math.max(0, Math.floor(freeLength / TICK_SPACING) + 1);
    const firstOffset = (upperOffset + lowerOffset - (tickCount - 1) * TICK_SPACING) / 2;
    return Array.from({ length: tickCount }, (_, index) => firstOffset + index * TICK_SPACING);
  });
}

/** Zooms the vertical output: a tap selects a step, and a drag anywhere on the column is continuous. */
export function ZoomColumn({ height }: { height: number }) {
  const { controlStore } = useStores();
  const haptics = useHaptics();
  const isPreviewRunning = useIsPreviewRunning();
  const maxZoom = useCaptureSetup()?.format.maxZoom ?? 1;
  const dragFraction = useSharedValue<number | null>(null);
  const steps = listZoomSteps(maxZoom);
  const trackLength = height - STEP_SIZE;
  const getOffset = (zoomFactor: number) =>
    (1 - mapZoomToFraction(zoomFactor, maxZoom)) * trackLength;

  function applyZoom(zoomFactor: number) {
    if (!isPreviewRunning || zoomFactor === controlStore.getState().zoomFactor) return;
    if (steps.includes(zoomFactor)) haptics.playFeedback('selection');
    void controlStore.setZoom(zoomFactor);
  }

  function applyFraction(fraction: number) {
    applyZoom(mapFractionToZoom(fraction, maxZoom));
  }

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .onUpdate(({ y }) => {
      'worklet';
      const fraction = 1 - (y - STEP_SIZE / 2) / trackLength;
      dragFraction.set(clampValue(fraction, 0, 1));
      scheduleOnRN(applyFraction, fraction);
    })
    .onFinalize(() => {
      'worklet';
      dragFraction.set(null);
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.column, { height }]}>
        {listTickOffsets(steps.map(getOffset)).map((offset) => (
          <View key={offset} style={[styles.tick, { top: offset + STEP_SIZE / 2 }]} />
        ))}
        {steps.map((step) => (
          <Pressable
            key={step}
            aria-label={`Zoom ${formatZoom(step)}`}
            onPress={() => applyZoom(step)}
            style={[styles.step, { top: getOffset(step) }]}
          >
            <Text variant="footnote" font="medium">
              {formatZoom(step)}
            </Text>
          </Pressable>
        ))}
        <ZoomThumb
          maxZoom={maxZoom}
          trackLength={trackLength}
          dragFraction={dragFraction}
          onChange={applyFraction}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: { width: STEP_SIZE, borderRadius: radii.pill, backgroundColor: colors.surface },
  tick: {
    position: 'absolute',
    alignSelf: 'center',
    width: 10,
    height: 1,
    backgroundColor: colors.borderStrong,
  },
  step: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
