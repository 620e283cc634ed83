import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { TestProgress, TestScope } from '@/deviceTest/runDeviceTest';
import { useServices } from '@/hooks/useServices';
import { describeFormat } from '@/text/formatDescriptions';
import { formatSize } from '@/text/formatters';
import { colors, radii, spacing } from '@/theme';
import { type CapturePlan, OUTPUT_KINDS } from '@modules/capture-engine/contract';

import { TestLayout } from './TestLayout';

interface RunningTestProps {
  scope: TestScope;
  progress: TestProgress;
  totalFormatCount: number;
  onCancel: () => void;
}

function describeProgress({ scope, progress, totalFormatCount }: RunningTestProps) {
  const { formatIndex, clipFraction } = progress;
  if (scope === 'all') {
    return {
      label: `Testing ${formatIndex + 1} of ${totalFormatCount}`,
      fraction: (formatIndex + clipFraction) / totalFormatCount,
    };
  }
  return { label: formatIndex === 0 ? 'Testing' : 'Trying another format', fraction: clipFraction };
}

export function RunningTest(props: RunningTestProps) {
  const { format, plan } = props.progress;
  const { label, fraction } = describeProgress(props);

  return (
    <TestLayout
      summary={<Previews plan={plan} />}
      actions={<Button label="Cancel" onPress={props.onCancel} />}
    >
      <Card style={styles.card}>
        <View accessible style={styles.titles}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          <Text variant="heading">{describeFormat(format)}</Text>
        </View>
        <ProgressBar label="Test progress" fraction={fraction} />
        <Text variant="footnote" color="textSecondary">
          Keep Tallwide open. Nothing filmed now is kept.
        </Text>
      </Card>
    </TestLayout>
  );
}

/** Both previews run during the test, so the GPU carries the same load as in a take. */
function Previews({ plan }: { plan: CapturePlan }) {
  const { PreviewView } = useServices().captureEngine;
  return (
    <View aria-hidden style={styles.previews}>
      {OUTPUT_KINDS.map((outputKind) => (
        <View key={outputKind} style={[styles.preview, styles[outputKind]]}>
          <PreviewView outputKind={outputKind} style={StyleSheet.absoluteFill} />
          <Badge
            label={formatSize(plan[outputKind].outputSize)}
            outputKind={outputKind}
            style={styles.badge}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: spacing.xs },
  previews: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  preview: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  vertical: { width: '42%', aspectRatio: 9 / 16 },
  horizontal: { width: '56%', aspectRatio: 16 / 9 },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
