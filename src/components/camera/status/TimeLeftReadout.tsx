import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { selectIsStorageFull, selectIsStorageLow } from '@/stores/conditionStore';
import { selectIsCapturing } from '@/stores/recordingStore';
import { formatTimeLeft } from '@/text/cameraTexts';
import type { ColorName } from '@/theme';

import { Readout, ReadoutValue, type ReadoutVariantProps } from './Readout';

interface TimeLeft {
  amount: string;
  unit?: string;
  color: ColorName;
}

function useTimeLeft(): TimeLeft {
  const { conditionStore, recordingStore } = useStores();
  const isCapturing = useStore(recordingStore, selectIsCapturing);
  return useStore(
    conditionStore,
    useShallow((state): TimeLeft => {
      // A running take continues below the start threshold, but a new one would be refused.
      if (selectIsStorageFull(state) && !isCapturing) return { amount: 'None', color: 'danger' };
      if (state.secondsLeft === null) return { amount: '–', color: 'textSecondary' };
      const color = selectIsStorageLow(state) ? 'accent' : 'textPrimary';
      return { ...formatTimeLeft(state.secondsLeft), color };
    }),
  );
}

export function TimeLeftReadout({ variant }: ReadoutVariantProps) {
  const { amount, unit, color } = useTimeLeft();
  const text = unit ? `${amount} ${unit}` : amount;
  return (
    <Readout variant={variant} label="Time left" description={`Time left: ${text}`}>
      {variant === 'column' ? (
        <View style={styles.largeValue}>
          <Text
            variant="display"
            font="medium"
            color={color}
            maxFontScale={1}
            style={styles.amount}
          >
            {amount}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {unit}
          </Text>
        </View>
      ) : (
        <ReadoutValue color={color}>{text}</ReadoutValue>
      )}
    </Readout>
  );
}

const styles = StyleSheet.create({
  largeValue: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  amount: { fontSize: 28 },
});
