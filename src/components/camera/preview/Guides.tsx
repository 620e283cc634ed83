import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { SafeZone } from '@/capture/preferences';
import { getSafeZoneOutline, SAFE_ZONE_FRAME } from '@/capture/safeZones';
import { Badge } from '@/components/ui/Badge';
import type { ViewSize } from '@/components/ui/ViewSize';
import { useStores } from '@/hooks/useStores';
import { SAFE_ZONE_LABELS } from '@/text/labels';
import { colors } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { HorizonLevel } from './HorizonLevel';
import { overlayStyles } from './overlayStyles';

/** A narrower preview cannot hold the full label at the largest text size. */
const MIN_FULL_LABEL_WIDTH = 168;

export function Guides({ outputKind, size }: { outputKind: OutputKind; size: ViewSize }) {
  const { thirdsEnabled, levelEnabled, safeZone } = useStore(useStores().preferenceStore);
  return (
    <>
      {safeZone !== null && outputKind === 'vertical' && (
        <SafeZoneGuide safeZone={safeZone} size={size} />
      )}
      {thirdsEnabled && (
        <View testID="thirds-guide" style={[overlayStyles.centered, styles.thirds]}>
          <View style={styles.middleColumn} />
          <View style={styles.middleRow} />
        </View>
      )}
      {levelEnabled && <HorizonLevel />}
    </>
  );
}

function SafeZoneGuide({ safeZone, size }: { safeZone: SafeZone; size: ViewSize }) {
  // The focus and reframe controls use the same edge of the preview as the label.
  const isLabelHidden = useStore(
    useStores().controlStore,
    ({ isReframing, focusTarget }) => isReframing || focusTarget?.outputKind === 'vertical',
  );
  const { width, height } = SAFE_ZONE_FRAME;
  const outlinePath = `M${getSafeZoneOutline(safeZone).join('L')}Z`;
  const name = SAFE_ZONE_LABELS[safeZone];
  return (
    <>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0,0H${width}V${height}H0Z${outlinePath}`}
          fill={colors.background}
          fillOpacity={0.4}
          fillRule="evenodd"
        />
        <Path
          d={outlinePath}
          fill="none"
          stroke={colors.textPrimary}
          strokeOpacity={0.8}
          strokeWidth={width / size.width}
        />
      </Svg>
      {!isLabelHidden && (
        <Badge
          label={size.width < MIN_FULL_LABEL_WIDTH ? name : `${name} safe zone`}
          style={overlayStyles.topLeft}
        />
      )}
    </>
  );
}

const gridLineStyle = { position: 'absolute', borderColor: colors.textPrimary } as const;

const styles = StyleSheet.create({
  thirds: { opacity: 0.5 },
  middleColumn: {
    ...gridLineStyle,
    width: '33.33%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  middleRow: {
    ...gridLineStyle,
    width: '100%',
    height: '33.33%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
