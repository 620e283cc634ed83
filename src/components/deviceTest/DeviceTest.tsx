import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { listAllFormats } from '@/capture/formatCatalog';
import { EmptyState } from '@/components/ui/EmptyState';
import type { TestTarget } from '@/deviceTest/runDeviceTest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDeviceTest } from '@/hooks/useDeviceTest';
import { describeTestError } from '@/text/deviceTestReport';

import { RunningTest } from './RunningTest';
import { TestIntro } from './TestIntro';
import { TestResults } from './TestResults';

const FAILURE_TITLE = 'The test didn’t finish';

export function DeviceTest({ target }: { target: TestTarget }) {
  const { state, startTest, resetTest } = useDeviceTest(target);
  useAnnouncement(state.phase === 'failed' ? FAILURE_TITLE : undefined);

  switch (state.phase) {
    case 'idle':
      return <TestIntro target={target} onStart={startTest} />;
    case 'running':
      return (
        <RunningTest
          scope={state.scope}
          progress={state.progress}
          totalFormatCount={listAllFormats(target.catalog).length}
          onCancel={resetTest}
        />
      );
    case 'finished':
      return <TestResults report={state.report} onReset={resetTest} />;
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          iconColor="danger"
          title={FAILURE_TITLE}
          message={describeTestError(state.error)}
          action={{ label: 'Try again', onPress: () => startTest(state.scope) }}
        />
      );
  }
}
