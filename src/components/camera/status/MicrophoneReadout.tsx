import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { AudioMeter } from './AudioMeter';
import { Readout, ReadoutValue, type ReadoutVariantProps } from './Readout';

const WARNINGS = {
  clipping: { text: 'Too loud', color: 'danger' },
  silence: { text: 'Silent', color: 'accent' },
} as const;

export function MicrophoneReadout({ variant }: ReadoutVariantProps) {
  const { audioStore } = useStores();
  const input = useStore(audioStore, (state) => state.input);
  const warning = useStore(audioStore, (state) => state.warning && WARNINGS[state.warning]);
  const inputName = input?.isBuiltIn ? 'Built-in' : (input?.name ?? '–');
  const description = `Microphone: ${inputName}${warning ? `, ${warning.text}` : ''}`;

  if (variant === 'row') {
    return (
      <Readout
        variant={variant}
        label={warning?.text ?? (input?.isBuiltIn === false ? inputName : 'Mic')}
        labelColor={warning?.color}
        description={description}
        style={styles.row}
      >
        <View>
          {/* A blank line keeps this readout as tall as its neighbors at any text size. */}
          <ReadoutValue>{'\u00A0'}</ReadoutValue>
          <AudioMeter segmentCount={11} style={StyleSheet.absoluteFill} />
        </View>
      </Readout>
    );
  }
  const isStrip = variant === 'strip';
  return (
    <Readout
      variant={variant}
      label="Mic"
      description={description}
      style={isStrip && styles.strip}
    >
      <ReadoutValue color={warning?.color}>{warning?.text ?? inputName}</ReadoutValue>
      <AudioMeter segmentCount={16} style={isStrip ? styles.stripMeter : styles.columnMeter} />
    </Readout>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, minWidth: 64, maxWidth: 112 },
  strip: { flexShrink: 1, flexBasis: 232 },
  stripMeter: { flexGrow: 1, flexBasis: 52 },
  columnMeter: { marginVertical: spacing.xs },
});
