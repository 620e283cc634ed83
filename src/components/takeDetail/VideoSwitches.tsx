import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import type { ResolvedVideoChoice, VideoChoice } from '@/takes/videoChoice';
import { OUTPUT_KIND_LABELS } from '@/text/labels';
import { spacing } from '@/theme';
import { OUTPUT_KINDS } from '@modules/capture-engine/contract';

const VARIANT_OPTIONS: SegmentOption<VideoChoice['variant']>[] = [
  { value: 'original', label: 'Original' },
  { value: 'converted', label: 'Rec.709' },
];

interface VideoSwitchesProps {
  choice: ResolvedVideoChoice;
  onChange: (choice: VideoChoice) => void;
}

export function VideoSwitches({ choice, onChange }: VideoSwitchesProps) {
  const { output, variant, availableOutputKinds, hasBothVariants } = choice;
  if (availableOutputKinds.length === 0) return null;
  const outputOptions: SegmentOption<VideoChoice['output']>[] = [
    ...OUTPUT_KINDS.map((outputKind) => ({
      value: outputKind,
      label: OUTPUT_KIND_LABELS[outputKind],
      disabledReason: availableOutputKinds.includes(outputKind) ? undefined : 'No video',
    })),
    {
      value: 'both',
      label: 'Both',
      disabledReason: availableOutputKinds.length > 1 ? undefined : 'One video',
    },
  ];

  return (
    <View style={styles.switches}>
      <SegmentedControl
        label="Frame"
        options={outputOptions}
        value={output}
        onChange={(nextOutput) => onChange({ output: nextOutput, variant })}
        isStretched
      />
      {hasBothVariants && (
        <SegmentedControl
          label="Color"
          options={VARIANT_OPTIONS}
          value={variant}
          onChange={(nextVariant) => onChange({ output, variant: nextVariant })}
          isStretched
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A segmented control's touch target is taller than its track.
  switches: { marginBottom: -spacing.xs },
});
