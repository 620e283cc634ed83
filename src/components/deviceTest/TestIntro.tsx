import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Video from 'lucide-react-native/icons/video';
import { useStore } from 'zustand';

import { listAllFormats } from '@/capture/formatCatalog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { CLIP_DURATION_MS } from '@/deviceTest/recordClip';
import type { TestScope, TestTarget } from '@/deviceTest/runDeviceTest';
import { useStores } from '@/hooks/useStores';
import { describeSettings } from '@/text/deviceTestReport';
import { describeFormat } from '@/text/formatDescriptions';
import { formatCount } from '@/text/formatters';

import { TestLayout } from './TestLayout';

interface TestIntroProps {
  target: TestTarget;
  onStart: (scope: TestScope) => void;
}

const CLIP_LENGTH_TEXT = formatCount(CLIP_DURATION_MS / 1000, 'second');

export function TestIntro({ target: { catalog, setup }, onStart }: TestIntroProps) {
  const { conversionStore } = useStores();
  const isConverting = useStore(conversionStore, ({ progressByTakeId }) =>
    Object.values(progressByTakeId).some((progress) => progress !== undefined),
  );

  return (
    <TestLayout
      summary={
        <StatusMessage
          icon={Gauge}
          iconColor="accent"
          title="Know before the shoot"
          message={`Tallwide films for ${CLIP_LENGTH_TEXT}, takes a photo, measures the files and deletes them. Point the camera at something well lit.`}
        />
      }
      actions={
        <>
          <Button
            label="Test this format"
            variant="accent"
            disabled={isConverting}
            onPress={() => onStart('current')}
          />
          <Button
            label="Test every format"
            disabled={isConverting}
            onPress={() => onStart('all')}
          />
        </>
      }
    >
      {isConverting ? (
        <Banner
          icon={Hourglass}
          title="A take is converting"
          message="That slows the phone. Test once it’s done."
        />
      ) : (
        <RowGroup>
          <Row
            icon={Video}
            title={describeFormat(setup.format)}
            description={describeSettings(setup.settings)}
          />
          <Row
            icon={Layers}
            title={`${formatCount(listAllFormats(catalog).length, 'format')} on this phone`}
            description="About 5 seconds each"
          />
        </RowGroup>
      )}
    </TestLayout>
  );
}
