import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { type CameraStatus, useCameraStatus } from '@/hooks/useCameraStatus';
import { useStores } from '@/hooks/useStores';
import { formatTimer } from '@/text/formatters';
import { type ColorName, colors, radii, spacing } from '@/theme';

const STATUS_STYLES: Record<CameraStatus, { label: string; color: ColorName }> = {
  starting: { label: 'Starting', color: 'textSecondary' },
  ready: { label: 'Ready', color: 'success' },
  countdown: { label: 'Counting down', color: 'accent' },
  recording: { label: 'Recording both', color: 'danger' },
  paused: { label: 'Paused', color: 'accent' },
  finalizing: { label: 'Saving', color: 'textSecondary' },
  storageLow: { label: 'Storage is low', color: 'accent' },
  storageFull: { label: 'Free up storage to record', color: 'danger' },
  thermalSerious: { label: 'Phone is hot', color: 'accent' },
  thermalCritical: { label: 'Too hot to record', color: 'danger' },
  interrupted: { label: 'Waiting', color: 'accent' },
  unavailable: { label: 'Not ready', color: 'textSecondary' },
};

function useTimerText(): string {
  return useStore(useStores().recordingStore, ({ durationMs }) => formatTimer(durationMs));
}

export function LargeTimer() {
  const timerText = useTimerText();
  const status = useCameraStatus();
  const { label, color } = STATUS_STYLES[status];
  return (
    <View accessible role="timer" style={styles.large}>
      <Text variant="timer" style={styles.largeText}>
        {timerText}
      </Text>
      <View style={styles.row}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <Text variant="label" color={status === 'ready' ? 'textSecondary' : color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CompactTimer() {
  const timerText = useTimerText();
  const status = useCameraStatus();
  const { label, color } = STATUS_STYLES[status];
  return (
    <View accessible role="timer" style={styles.row}>
      <View style={[styles.dot, styles.compactDot, { backgroundColor: colors[color] }]} />
      <Text variant="title" font="mono">
        {timerText}
      </Text>
      {(status === 'paused' || status === 'finalizing') && (
        <Text variant="label" color={color}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  large: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  largeText: { letterSpacing: -1.5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  compactDot: { width: 9, height: 9 },
});
