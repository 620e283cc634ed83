import VideoOff from 'lucide-react-native/icons/video-off';

import { DeviceTest } from '@/components/deviceTest/DeviceTest';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeviceCaps } from '@/hooks/useDeviceCaps';

export default function DeviceTestScreen() {
  const { captureDevice, isLoading, retryLoading } = useDeviceCaps();

  return (
    <Screen>
      <ScreenHeader title="Test this phone" />
      {captureDevice && <DeviceTest target={captureDevice} />}
      {!captureDevice && !isLoading && (
        <EmptyState
          icon={VideoOff}
          title="Camera unavailable"
          message="Tallwide found no format to test. Close other camera apps and try again."
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      )}
    </Screen>
  );
}
