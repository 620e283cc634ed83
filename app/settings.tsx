import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useStore } from 'zustand';

import { AboutSections } from '@/components/settings/AboutSections';
import { ColorSection } from '@/components/settings/ColorSection';
import { SavingSection } from '@/components/settings/SavingSection';
import { StabilizationSection } from '@/components/settings/StabilizationSection';
import { VideoSection } from '@/components/settings/VideoSection';
import { Banner } from '@/components/ui/Banner';
import { Screen, ScrollColumn } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeviceCaps } from '@/hooks/useDeviceCaps';
import { useStores } from '@/hooks/useStores';
import { selectIsTakeActive } from '@/stores/recordingStore';
import { describeFormat } from '@/text/formatDescriptions';

export default function SettingsScreen() {
  const { recordingStore, setupStore } = useStores();
  const isLocked = useStore(recordingStore, selectIsTakeActive);
  const { captureDevice, isLoading, retryLoading } = useDeviceCaps();
  const sectionProps = { disabled: isLocked, onChange: setupStore.changeSettings };

  return (
    <Screen>
      <ScreenHeader
        title="Settings"
        subtitle={captureDevice ? describeFormat(captureDevice.setup.format) : undefined}
      />
      {!isLoading && (
        <ScrollColumn>
          {isLocked && (
            <Banner
              icon={Lock}
              title="Locked while recording"
              message="You can change settings once the take is saved."
            />
          )}
          {captureDevice ? (
            <>
              <VideoSection {...captureDevice} {...sectionProps} />
              <StabilizationSection {...captureDevice} {...sectionProps} />
              <ColorSection {...captureDevice} {...sectionProps} />
            </>
          ) : (
            <Banner
              icon={VideoOff}
              title="Camera unavailable"
              message="Video settings come from the camera."
              action={{ label: 'Try again', onPress: retryLoading }}
            />
          )}
          <SavingSection setup={captureDevice?.setup} {...sectionProps} />
          <AboutSections disabled={isLocked} />
        </ScrollColumn>
      )}
    </Screen>
  );
}
