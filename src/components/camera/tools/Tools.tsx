import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Move from 'lucide-react-native/icons/move';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useHasTorch, useIsPreviewRunning } from '@/hooks/useCameraState';
import { useStores } from '@/hooks/useStores';
import { useTakeLock } from '@/hooks/useTakeLock';

import { ToolButton, type ToolVariant } from './ToolButton';
import { GAP } from '../layout/cameraLayout';

const NEXT_COUNTDOWN_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

interface ToolsProps {
  variant: ToolVariant;
  onOpenGuides: () => void;
}

export function Tools({ variant, onOpenGuides }: ToolsProps) {
  const { controlStore, preferenceStore } = useStores();
  const hasTorch = useHasTorch();
  const isTorchEnabled = useStore(controlStore, (state) => state.isTorchEnabled);
  const isReframing = useStore(controlStore, (state) => state.isReframing);
  const { thirdsEnabled, levelEnabled, safeZone, countdownSeconds } = useStore(preferenceStore);
  const takeLock = useTakeLock();
  const previewLock = useIsPreviewRunning()
    ? undefined
    : { disabled: true, accessibilityHint: 'The camera isn’t running' };
  const hasCountdown = countdownSeconds > 0;

  return (
    <View style={styles[variant]}>
      {hasTorch && (
        <ToolButton
          variant={variant}
          icon={isTorchEnabled ? Zap : ZapOff}
          aria-label="Torch"
          role="switch"
          aria-checked={isTorchEnabled}
          isActive={isTorchEnabled}
          onPress={controlStore.toggleTorch}
          {...previewLock}
        />
      )}
      <ToolButton
        variant={variant}
        icon={Grid3x3}
        aria-label="Guides"
        isActive={thirdsEnabled || levelEnabled || safeZone !== null}
        onPress={onOpenGuides}
      />
      <ToolButton
        variant={variant}
        icon={Timer}
        aria-label="Countdown"
        accessibilityValue={{ text: hasCountdown ? `${countdownSeconds} seconds` : 'Off' }}
        caption={hasCountdown ? `${countdownSeconds}s` : undefined}
        isActive={hasCountdown}
        onPress={() =>
          preferenceStore.updateState({
            countdownSeconds: NEXT_COUNTDOWN_SECONDS[countdownSeconds],
          })
        }
        {...takeLock}
      />
      <ToolButton
        variant={variant}
        icon={Move}
        aria-label="Reframe"
        role="switch"
        aria-checked={isReframing}
        isActive={isReframing}
        onPress={controlStore.toggleReframing}
        {...previewLock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  bar: { flexDirection: 'row' },
});
