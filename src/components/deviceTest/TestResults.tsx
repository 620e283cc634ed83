import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform, StyleSheet, View } from 'react-native';

import type { CaptureFormat } from '@/capture/captureFormat';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { hasPassed, type TestReport } from '@/deviceTest/runDeviceTest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { APP_VERSION_LABEL } from '@/text/appVersion';
import { describeVerdict, formatReport } from '@/text/deviceTestReport';
import { formatSize } from '@/text/formatters';
import { spacing } from '@/theme';

import { ResultCard } from './ResultCard';
import { TestLayout } from './TestLayout';

const SYSTEM_NAME = Platform.select({ ios: 'iOS', android: 'Android API', default: Platform.OS });
const REPORT_HEADING = `${APP_VERSION_LABEL} on ${SYSTEM_NAME} ${Platform.Version}`;

export function TestResults({ report, onReset }: { report: TestReport; onReset: () => void }) {
  const { shareSheet } = useServices();
  const { noticeStore, setupStore } = useStores();
  const { current, results, suggestion } = report;
  const { title, message } = describeVerdict(report);

  useAnnouncement(`${title}. ${message}`);

  function applyFormat(format: CaptureFormat) {
    setupStore.selectFormat(format);
    if (format.lens !== current.setup.format.lens) setupStore.selectMode('single');
    router.dismissTo('/');
  }

  function shareReport() {
    shareSheet
      .shareText(formatReport(report, REPORT_HEADING))
      .catch((error) => noticeStore.showError('Couldn’t share the report', error));
  }

  return (
    <TestLayout
      summary={
        <>
          <StatusMessage
            icon={hasPassed(current) ? BadgeCheck : TriangleAlert}
            iconColor={hasPassed(current) ? 'success' : 'danger'}
            title={title}
            message={message}
          />
          {suggestion && (
            <Button
              label={`Use ${formatSize(suggestion.sensorSize)}`}
              variant="accent"
              onPress={() => applyFormat(suggestion)}
              style={styles.suggestion}
            />
          )}
        </>
      }
      actions={
        <View style={styles.actions}>
          <Button label="Test again" size="medium" onPress={onReset} style={styles.action} />
          <Button
            label="Share report"
            variant="light"
            size="medium"
            onPress={shareReport}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.results}>
        {results.map((result) => (
          <ResultCard
            key={result.setup.format.id}
            result={result}
            isInitiallyExpanded={result === current}
          />
        ))}
      </View>
    </TestLayout>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  results: { gap: spacing.sm },
});
