import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { ViewSize } from '@/components/ui/ViewSize';
import { useReframedOutput } from '@/hooks/useCameraState';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { useStores } from '@/hooks/useStores';
import { selectFocusTarget } from '@/stores/controlStore';
import { formatExposureBias } from '@/text/cameraTexts';
import { colors, radii, spacing } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { ExposureSlider } from './ExposureSlider';
import { computeFocusLayout } from './focusLayout';
import { overlayStyles } from './overlayStyles';
import { ResetButton } from './ResetButton';
import { isCompactPreview } from '../layout/cameraLayout';

export function FocusOverlay({ outputKind, size }: { outputKind: OutputKind; size: ViewSize }) {
  const { controlStore } = useStores();
  const target = useStore(controlStore, (state) => selectFocusTarget(state, outputKind));
  const output = useReframedOutput(outputKind);
  if (!target || !output) return null;

  const { sensorPoint, biasEv, isLocked } = target;
  const { square, slider, label } = computeFocusLayout(sensorPoint, output, size);
  const isCompact = isCompactPreview(size);
  return (
    <>
      <View style={[styles.part, square]}>
        <FocusSquare key={`${sensorPoint.x},${sensorPoint.y},${isLocked}`} isLocked={isLocked} />
      </View>
      <View style={[styles.part, slider]}>
        <ExposureSlider outputKind={outputKind} biasEv={biasEv} height={slider.height} />
      </View>
      {(biasEv !== 0 || (isLocked && !isCompact)) && (
        <View style={[styles.part, styles.label, isCompact ? styles.corner : label]}>
          <Badge
            variant="overlayAccent"
            label={biasEv === 0 ? 'Locked' : formatExposureBias(biasEv)}
          />
        </View>
      )}
      <ResetButton text="Auto" label="Auto focus and exposure" onPress={controlStore.resetFocus} />
    </>
  );
}

function FocusSquare({ isLocked }: { isLocked: boolean }) {
  const entranceStyle = useEntranceStyle(1.5);
  return (
    <Animated.View style={[styles.square, overlayStyles.shadow, entranceStyle]}>
      {isLocked && (
        <View style={styles.lock}>
          <Icon icon={Lock} color="textInverse" size={12} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute', pointerEvents: 'none' },
  label: { alignItems: 'center', justifyContent: 'center' },
  corner: { top: spacing.sm, right: spacing.sm, height: 24 },
  square: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: radii.badge,
    borderColor: colors.accent,
  },
  lock: {
    alignSelf: 'flex-start',
    padding: spacing.xs - 1,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.accent,
  },
});
