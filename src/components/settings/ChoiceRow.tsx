import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface ChoiceRowProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled: boolean;
  /** Says why there is no choice, when `options` has one entry. */
  singleOptionNote?: string;
}

export function ChoiceRow<Value extends string | number>({
  singleOptionNote,
  ...props
}: ChoiceRowProps<Value>) {
  if (props.options.length === 1) {
    return (
      <Row title={props.label} description={singleOptionNote}>
        <Text font="medium">{props.options[0]?.label}</Text>
      </Row>
    );
  }
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      <SegmentedControl
        {...props}
        trackColor="surfaceRaised"
        showsDisabledReason={false}
        isStretched
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  // The label takes the spare width of a shared line; a control that wraps fills its own line.
  label: { flexGrow: 1000, paddingVertical: spacing.sm },
  control: { flexGrow: 1 },
});
