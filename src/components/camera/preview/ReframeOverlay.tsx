import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getReframeRange, type ReframeRange } from '@/capture/reframeRange';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { createSliderProps } from '@/components/ui/sliderAccessibility';
import type { ViewSize } from '@/components/ui/ViewSize';
import { useReframedOutput } from '@/hooks/useCameraState';
import { useStores } from '@/hooks/useStores';
import { formatPercent } from '@/text/formatters';
import { OUTPUT_KIND_LABELS } from '@/text/labels';
import { colors, radii, spacing } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { overlayStyles } from './overlayStyles';
import { ResetButton } from './ResetButton';
import { isCompactPreview } from '../layout/cameraLayout';

const STEP_FRACTION = 0.125;

const AXES = {
  x: { flexDirection: 'row', startIcon: ChevronLeft, endIcon: ChevronRight, origin: 'left' },
  y: { flexDirection: 'column', startIcon: ChevronUp, endIcon: ChevronDown, origin: 'top' },
} as const;

interface ReframeOverlayProps {
  outputKind: OutputKind;
  size: ViewSize;
}

export function ReframeOverlay({ outputKind, size }: ReframeOverlayProps) {
  const { controlStore } = useStores();
  const output = useReframedOutput(outputKind);
  const isCentered = useStore(controlStore, ({ cropRects }) => cropRects[outputKind] === undefined);
  const range = output && getReframeRange(output);

  return (
    <>
      {range && <ReframeArrows outputKind={outputKind} size={size} range={range} />}
      {isCentered ? (
        <Badge
          label={range ? 'Drag' : 'Full view'}
          variant={range ? 'overlayAccent' : 'overlay'}
          style={overlayStyles.topLeft}
        />
      ) : (
        <ResetButton
          text="Reset"
          label={`Reset ${outputKind} frame`}
          onPress={() => controlStore.resetCrop(outputKind)}
        />
      )}
    </>
  );
}

/** Shows an arrow for each direction in which the crop can move. */
function ReframeArrows({ outputKind, size, range }: ReframeOverlayProps & { range: ReframeRange }) {
  const { controlStore } = useStores();
  const { axis, fraction, length } = range;
  const { flexDirection, startIcon, endIcon, origin } = AXES[axis];
  // In the center of a compact preview, the lower arrow would cover the size label.
  const alignItems = axis === 'y' && isCompactPreview(size) ? 'flex-end' : 'center';

  function moveCrop(direction: number) {
    // The crop moves against the direction of a drag.
    const translation = { x: 0, y: 0, [axis]: -direction * STEP_FRACTION * length };
    controlStore.beginCropDrag(outputKind);
    void controlStore.dragCrop(outputKind, translation);
  }

  const sliderProps = createSliderProps({
    label: `${OUTPUT_KIND_LABELS[outputKind]} frame position`,
    fraction,
    valueText: `${formatPercent(fraction)} from the ${origin}`,
    onStep: moveCrop,
  });
  return (
    <View
      {...sliderProps}
      style={[overlayStyles.centered, styles.arrows, { flexDirection, alignItems }]}
    >
      <Arrow icon={startIcon} isVisible={fraction > 0} />
      <Arrow icon={endIcon} isVisible={fraction < 1} />
    </View>
  );
}

function Arrow({ icon, isVisible }: { icon: LucideIcon; isVisible: boolean }) {
  return (
    <View style={[styles.arrow, !isVisible && styles.hidden]}>
      <Icon icon={icon} color="accent" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: { justifyContent: 'space-between', padding: spacing.sm, pointerEvents: 'none' },
  arrow: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.overlay },
  hidden: { opacity: 0 },
});
