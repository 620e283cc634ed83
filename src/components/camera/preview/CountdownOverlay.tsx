import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import type { ViewSize } from '@/components/ui/ViewSize';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { useStores } from '@/hooks/useStores';
import { colors, radii } from '@/theme';

import { overlayStyles } from './overlayStyles';
import { isCompactPreview } from '../layout/cameraLayout';

/** Scales with the preview, to be legible at a distance. */
export function CountdownOverlay({ size }: { size: ViewSize }) {
  const secondsLeft = useStore(useStores().triggerStore, (state) => state.countdownSecondsLeft);
  if (secondsLeft === null || isCompactPreview(size)) return null;
  const diameter = Math.round(Math.min(size.width, size.height) * 0.56);
  return (
    <View style={overlayStyles.centered}>
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        <Numeral key={secondsLeft} value={secondsLeft} fontSize={Math.round(diameter * 0.6)} />
      </View>
    </View>
  );
}

function Numeral({ value, fontSize }: { value: number; fontSize: number }) {
  const entranceStyle = useEntranceStyle(1.3);
  return (
    <Animated.View style={entranceStyle}>
      <Text font="medium" maxFontScale={1} style={{ fontSize, lineHeight: fontSize * 1.2 }}>
        {value}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
