import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { useStores } from '@/hooks/useStores';
import { formatZoom } from '@/text/cameraTexts';
import { LENS_LABELS, OUTPUT_KIND_LABELS } from '@/text/labels';
import { spacing } from '@/theme';

/** Names the camera behind each output in dual-lens mode. */
export function LensCard() {
  const zoomText = useStore(useStores().controlStore, ({ zoomFactor }) => formatZoom(zoomFactor));
  return (
    <Card style={styles.card}>
      <LabelledValue
        label={OUTPUT_KIND_LABELS.vertical}
        value={`${LENS_LABELS.wide} · ${zoomText}`}
      />
      <LabelledValue label={OUTPUT_KIND_LABELS.horizontal} value={LENS_LABELS.ultrawide} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', padding: spacing.md },
});
