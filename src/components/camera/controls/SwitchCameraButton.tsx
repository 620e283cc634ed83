import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useCaptureSetup } from '@/hooks/useCameraState';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { useTakeLock } from '@/hooks/useTakeLock';

export function SwitchCameraButton() {
  const { setupStore } = useStores();
  const haptics = useHaptics();
  const takeLock = useTakeLock();
  const isFront = useCaptureSetup()?.settings.cameraFacing === 'front';
  const catalog = useStore(setupStore, ({ device }) => device?.catalog);
  if (!catalog?.front.length || !catalog.wide.length) return null;

  function switchCamera() {
    haptics.playFeedback('selection');
    setupStore.switchCamera();
  }

  return (
    <IconButton
      icon={SwitchCamera}
      label="Switch camera"
      accessibilityValue={{ text: isFront ? 'Front' : 'Rear' }}
      onPress={switchCamera}
      {...takeLock}
    />
  );
}
