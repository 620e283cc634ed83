import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/hooks/useStores';
import { selectIsCapturing } from '@/stores/recordingStore';

export function PauseButton() {
  const { recorder, recordingStore } = useStores();
  const isPaused = useStore(recordingStore, ({ phase }) => phase === 'paused');
  const isCapturing = useStore(recordingStore, selectIsCapturing);
  return (
    <IconButton
      icon={isPaused ? Play : Pause}
      label={isPaused ? 'Resume recording' : 'Pause recording'}
      isActive={isPaused}
      disabled={!isCapturing}
      onPress={recorder.togglePause}
    />
  );
}
