import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useCaptureSetup } from '@/hooks/useCameraState';
import { useTakeLock } from '@/hooks/useTakeLock';
import { formatSize } from '@/text/formatters';
import { colors, radii, sizes, spacing } from '@/theme';

interface FormatChipProps {
  /** Omits the frame rate. */
  isAbbreviated: boolean;
  onPress: () => void;
}

export function FormatChip({ isAbbreviated, onPress }: FormatChipProps) {
  const setup = useCaptureSetup();
  const takeLock = useTakeLock();
  if (!setup) return null;

  const sizeText = formatSize(setup.format.sensorSize);
  const fpsText = `${setup.settings.fps} fps`;
  return (
    <View style={styles.row}>
      <Pressable
        aria-label="Choose format"
        accessibilityValue={{ text: `${sizeText}, ${fpsText}` }}
        onPress={onPress}
        style={styles.target}
        {...takeLock}
      >
        <View style={styles.chip}>
          <Text variant="mono">{sizeText}</Text>
          {!isAbbreviated && (
            <Text variant="mono" color="textSecondary">
              {fpsText}
            </Text>
          )}
          <Icon icon={ChevronDown} color="textSecondary" size={16} />
        </View>
      </Pressable>
      {setup.settings.logEnabled && <Badge label="LOG" variant="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  target: { justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: sizes.control,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
