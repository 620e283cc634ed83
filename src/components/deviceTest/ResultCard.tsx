import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { type FormatResult, hasPassed } from '@/deviceTest/runDeviceTest';
import { listMetrics } from '@/text/deviceTestMetrics';
import { describeSettings, summarizeResult } from '@/text/deviceTestReport';
import { describeFormat } from '@/text/formatDescriptions';
import { radii, spacing } from '@/theme';

interface ResultCardProps {
  result: FormatResult;
  isInitiallyExpanded: boolean;
}

export function ResultCard({ result, isInitiallyExpanded }: ResultCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <RowGroup>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text font="semibold">{describeFormat(result.setup.format)}</Text>
          <Text variant="footnote" color="textSecondary">
            <Text variant="footnote" font="medium" color={hasPassed(result) ? 'success' : 'danger'}>
              {summarizeResult(result)}
            </Text>
            {` · ${describeSettings(result.setup.settings)}`}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Pressable>
      {isExpanded && (
        <View style={styles.metrics}>
          {listMetrics(result).map(({ label, value, hasFailed }) => (
            <View key={label} accessible style={styles.metric}>
              <View style={styles.metricLabel}>
                <Text variant="footnote" color={hasFailed ? 'danger' : 'textSecondary'}>
                  {label}
                </Text>
                {hasFailed && (
                  <View accessible role="img" aria-label="Failed">
                    <Icon icon={TriangleAlert} color="danger" size={14} />
                  </View>
                )}
              </View>
              <Text variant="mono" color={hasFailed ? 'danger' : 'textPrimary'}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  titles: { flex: 1, gap: 1 },
  metrics: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  metricLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  metric: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
