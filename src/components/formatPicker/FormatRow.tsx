import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { getFileSizes, supportsLog } from '@/capture/captureFormat';
import type { Orientation } from '@/capture/orientation';
import type { CaptureSetup } from '@/capture/resolveSettings';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { OutputGlyph } from '@/components/ui/OutputGlyph';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsTextEnlarged } from '@/hooks/useFontScale';
import { describeCapabilities, describeEffects, describeShape } from '@/text/formatDescriptions';
import { formatSize } from '@/text/formatters';
import { ORIENTATION_LABELS } from '@/text/labels';
import { colors, radii, spacing } from '@/theme';
import { OUTPUT_KINDS } from '@modules/capture-engine/contract';

const LISTED_ORIENTATIONS: Orientation[] = ['landscape', 'portrait'];

interface FormatRowProps {
  /** The format, with the settings that selecting it would give. */
  setup: CaptureSetup;
  currentOrientation: Orientation;
  isSelected: boolean;
  onSelect: () => void;
}

/** Includes the output kinds, which the row shows only as glyphs. */
function getAccessibleName(setup: CaptureSetup): string {
  const { format, settings } = setup;
  const sizeTexts = LISTED_ORIENTATIONS.map((orientation) => {
    const { vertical, horizontal } = getFileSizes(format, orientation, settings.stabilization);
    return `${ORIENTATION_LABELS[orientation]}: vertical ${formatSize(vertical)}, horizontal ${formatSize(horizontal)}`;
  });
  const title = `${formatSize(format.sensorSize)}${supportsLog(format) ? ', log' : ''}`;
  return [title, ...sizeTexts, describeCapabilities(format), ...describeEffects(setup)].join('. ');
}

export function FormatRow({ setup, currentOrientation, isSelected, onSelect }: FormatRowProps) {
  const { format } = setup;
  const effects = describeEffects(setup);
  return (
    <Pressable
      role="radio"
      aria-label={getAccessibleName(setup)}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Text variant="heading">{formatSize(format.sensorSize)}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.shape}>
          {describeShape(format)}
        </Text>
        {supportsLog(format) && <Badge label="LOG" variant="accentSubtle" />}
        {isSelected && <Icon icon={CircleCheck} color="accent" size={22} />}
      </View>
      {LISTED_ORIENTATIONS.map((orientation) => (
        <FileSizes
          key={orientation}
          setup={setup}
          orientation={orientation}
          isCurrent={orientation === currentOrientation}
        />
      ))}
      <Text variant="footnote" color="textSecondary">
        {describeCapabilities(format)}
      </Text>
      {effects.length > 0 && (
        <Text variant="footnote" color="accent">
          {effects.join(' · ')}
        </Text>
      )}
    </Pressable>
  );
}

interface FileSizesProps {
  setup: CaptureSetup;
  orientation: Orientation;
  isCurrent: boolean;
}

function FileSizes({ setup, orientation, isCurrent }: FileSizesProps) {
  const fileSizes = getFileSizes(setup.format, orientation, setup.settings.stabilization);
  const color = isCurrent ? 'textPrimary' : 'textSecondary';
  const fitsOneLine = !useIsTextEnlarged();
  return (
    <View style={fitsOneLine && styles.row}>
      <Text variant="footnote" color={color} style={fitsOneLine && styles.orientation}>
        {ORIENTATION_LABELS[orientation]}
      </Text>
      <View style={[styles.row, fitsOneLine && styles.sizes]}>
        {OUTPUT_KINDS.map((outputKind) => (
          <View key={outputKind} style={styles.size}>
            <OutputGlyph outputKind={outputKind} color={color} size={13} />
            <Text variant="mono" color={color}>
              {formatSize(fileSizes[outputKind])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shape: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  orientation: { flex: 3 },
  sizes: { flex: 8 },
  size: { flex: 4, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
