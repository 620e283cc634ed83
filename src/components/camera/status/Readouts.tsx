import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useCaptureSetup } from '@/hooks/useCameraState';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import { CODEC_LABELS, STABILIZATION_LABELS } from '@/text/labels';
import { colors, radii, spacing } from '@/theme';

import { MicrophoneReadout } from './MicrophoneReadout';
import { Readout, ReadoutValue, type ReadoutVariantProps } from './Readout';
import { TimeLeftReadout } from './TimeLeftReadout';

const SHORT_STABILIZATION_LABELS = { ...STABILIZATION_LABELS, cinematicExtended: 'Extended' };
const MAX_FOUR_READOUT_FONT_SCALE = 1.15;

interface ReadoutsProps extends ReadoutVariantProps {
  style?: StyleProp<ViewStyle>;
}

/** Fits four readouts, or three with large text. The codec is the first to be omitted. */
export function Readouts({ variant, style }: ReadoutsProps) {
  const { conditionStore, settingsStore } = useStores();
  const savedSettings = useStore(settingsStore);
  const { codec, stabilization } = useCaptureSetup()?.settings ?? savedSettings;
  const thermalState = useStore(conditionStore, (state) => state.thermalState);
  const hasThermalWarning = thermalState !== 'nominal';
  const isTextLarge = useFontScale() > MAX_FOUR_READOUT_FONT_SCALE;
  const thermalText = thermalState === 'critical' ? 'Too hot' : 'Hot';

  return (
    <View style={[variant !== 'strip' && styles.card, styles[variant], style]}>
      <TimeLeftReadout variant={variant} />
      {!(hasThermalWarning && isTextLarge) && (
        <Readout
          variant={variant}
          label="Stabilize"
          description={`Stabilization: ${STABILIZATION_LABELS[stabilization]}`}
        >
          <ReadoutValue>{SHORT_STABILIZATION_LABELS[stabilization]}</ReadoutValue>
        </Readout>
      )}
      {!hasThermalWarning && !isTextLarge && (
        <Readout variant={variant} label="Codec" description={`Codec: ${CODEC_LABELS[codec]}`}>
          <ReadoutValue>{CODEC_LABELS[codec]}</ReadoutValue>
        </Readout>
      )}
      {hasThermalWarning && (
        <Readout variant={variant} label="Phone" description={`Phone: ${thermalText}`}>
          <ReadoutValue color={thermalState === 'critical' ? 'danger' : 'accent'}>
            {thermalText}
          </ReadoutValue>
        </Readout>
      )}
      <MicrophoneReadout variant={variant} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  column: { flex: 1, padding: spacing.md },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});
