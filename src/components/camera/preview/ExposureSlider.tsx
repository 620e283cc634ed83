import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createSliderProps } from '@/components/ui/sliderAccessibility';
import { useStores } from '@/hooks/useStores';
import { MAX_EXPOSURE_BIAS_EV } from '@/stores/controlStore';
import { formatExposureBias } from '@/text/cameraTexts';
import { colors, radii } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { EXPOSURE_THUMB_SIZE } from './focusLayout';
import { overlayStyles } from './overlayStyles';

const STEP_EV = 0.5;

interface ExposureSliderProps {
  outputKind: OutputKind;
  biasEv: number;
  height: number;
}

/** Shows the bias. The drag that changes it belongs to the whole preview. */
export function ExposureSlider({ outputKind, biasEv, height }: ExposureSliderProps) {
  const { controlStore } = useStores();
  const fraction = (biasEv / MAX_EXPOSURE_BIAS_EV + 1) / 2;
  const translateY = (1 - fraction) * (height - EXPOSURE_THUMB_SIZE);
  const sliderProps = createSliderProps({
    label: 'Exposure',
    fraction,
    valueText: formatExposureBias(biasEv),
    onStep: (direction) => void controlStore.adjustExposureBias(outputKind, direction * STEP_EV),
  });

  return (
    <View {...sliderProps} style={styles.slider}>
      <View style={[styles.track, overlayStyles.shadow]} />
      <View style={[styles.thumb, { transform: [{ translateY }] }]}>
        <Icon icon={Sun} color="accent" size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, alignItems: 'center' },
  track: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: EXPOSURE_THUMB_SIZE,
    height: EXPOSURE_THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
