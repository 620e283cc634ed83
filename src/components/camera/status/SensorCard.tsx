import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { mapCropRectToPreview } from '@/capture/coordinates';
import { rotateSize } from '@/capture/geometry';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCaptureSetup, useReframedOutput } from '@/hooks/useCameraState';
import { LENS_LABELS } from '@/text/labels';
import { colors, spacing } from '@/theme';

// Fractions of the sensor's long side.
const STROKE_FRACTION = 0.011;
const RADIUS_FRACTION = 0.036;

export function SensorCard() {
  const format = useCaptureSetup()?.format;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary">
          Sensor
        </Text>
        {format && (
          <Text variant="label" color="textSecondary">
            {`${LENS_LABELS[format.sources.vertical.camera.lens]} · ${Math.round(format.fovDeg)}°`}
          </Text>
        )}
      </View>
      <View style={styles.map}>
        <SensorMap />
      </View>
    </Card>
  );
}

/** Draws both crops on the sensor, in sensor pixels, oriented as the previews are. */
function SensorMap() {
  const vertical = useReframedOutput('vertical');
  const horizontal = useReframedOutput('horizontal');
  if (!vertical || !horizontal) return null;

  const { width, height } = rotateSize(vertical.sourceSize, vertical.previewRotationDeg);
  const strokeWidth = Math.max(width, height) * STROKE_FRACTION;
  const outline = { strokeWidth, rx: Math.max(width, height) * RADIUS_FRACTION };
  const viewBox = [-strokeWidth, -strokeWidth, width + 2 * strokeWidth, height + 2 * strokeWidth];
  return (
    <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={height} rx={outline.rx} fill={colors.surfaceRaised} />
      <Rect
        {...mapCropRectToPreview(horizontal)}
        {...outline}
        stroke={colors.textPrimary}
        fill={colors.textPrimary}
        fillOpacity={0.08}
      />
      <Rect
        {...mapCropRectToPreview(vertical)}
        {...outline}
        stroke={colors.accent}
        fill={colors.accent}
        fillOpacity={0.1}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  map: { flex: 1 },
});
