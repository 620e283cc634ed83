import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PlaybackStore } from '@/stores/playbackStore';
import { formatDuration } from '@/text/formatters';
import { spacing } from '@/theme';

import { Scrubber } from './Scrubber';

interface PlaybackControlsProps {
  playbackStore: PlaybackStore;
  durationMs: number;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
  style: StyleProp<ViewStyle>;
}

export function PlaybackControls({
  playbackStore,
  durationMs,
  isFullScreen,
  onToggleFullScreen,
  style,
}: PlaybackControlsProps) {
  const isPlaying = useStore(playbackStore, (state) => state.isPlaying);
  const durationText = formatDuration(durationMs);
  const positionText = useStore(playbackStore, ({ positionMs }) =>
    formatDuration(Math.min(positionMs, durationMs)),
  );

  return (
    <View style={[styles.controls, style]}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="plain"
        onPress={playbackStore.togglePlayback}
      />
      <Text aria-hidden variant="mono">
        {/* A constant width keeps the scrubber still when the minutes gain a digit. */}
        {positionText.padStart(durationText.length)}
      </Text>
      <Scrubber playbackStore={playbackStore} durationMs={durationMs} />
      <Text aria-hidden variant="mono" color={isFullScreen ? 'textPrimary' : 'textSecondary'}>
        {durationText}
      </Text>
      <IconButton
        icon={isFullScreen ? Minimize : Maximize}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        variant="plain"
        onPress={onToggleFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
