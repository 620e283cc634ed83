import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Text } from '@/components/ui/Text';
import { useIsTextEnlarged } from '@/hooks/useFontScale';
import type { MediaFile, TakeRecord } from '@/takes/schema';
import { listTakeFindings, type TakeFinding } from '@/text/takeFindings';
import { listMetadata } from '@/text/takeMetadata';
import { spacing } from '@/theme';

const SEVERITY_STYLES = {
  success: { icon: BadgeCheck, color: 'success' },
  info: { icon: Info, color: 'textSecondary' },
  warning: { icon: TriangleAlert, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

function FindingRow({ severity, text }: TakeFinding) {
  const { icon, color } = SEVERITY_STYLES[severity];
  return (
    <View style={styles.finding}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="footnote" color={color} style={styles.findingText}>
        {text}
      </Text>
    </View>
  );
}

export function MetadataCard({ record, videos }: { record: TakeRecord; videos: MediaFile[] }) {
  // An enlarged resolution does not fit a third of the card.
  const valueStyle = useIsTextEnlarged() ? styles.half : styles.third;
  return (
    <Card style={styles.card}>
      {listTakeFindings(record).map((finding) => (
        <FindingRow key={finding.text} {...finding} />
      ))}
      <View style={styles.values}>
        {listMetadata(record.take, videos).map((entry) => (
          <LabelledValue key={entry.label} {...entry} style={valueStyle} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  finding: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  findingText: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
