import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { ViewSize } from '@/components/ui/ViewSize';
import { useCaptureSetup, useIsPreviewRunning } from '@/hooks/useCameraState';
import { usePreviewGesture } from '@/hooks/usePreviewGesture';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { OUTPUT_KIND_LABELS } from '@/text/labels';
import { colors, radii } from '@/theme';
import type { OutputKind } from '@modules/capture-engine/contract';

import { CountdownOverlay } from './CountdownOverlay';
import { FocusOverlay } from './FocusOverlay';
import { Guides } from './Guides';
import { PreviewBorder, ShutterBlink, SizeLabel, StartingCover } from './PreviewIndicators';
import { ReframeOverlay } from './ReframeOverlay';

const CENTER_POINT = { x: 0.5, y: 0.5 };
const FOCUS_ACTION = { name: 'activate', label: 'Focus on the center' };
const LOCK_ACTION = { name: 'longpress', label: 'Lock focus and exposure' };

interface PreviewProps {
  outputKind: OutputKind;
  size: ViewSize;
}

/** Each overlay subscribes to its own state, so that no timer, level or drag renders this component. */
export function Preview({ outputKind, size }: PreviewProps) {
  const { PreviewView } = useServices().captureEngine;
  const { controlStore } = useStores();
  const isPreviewRunning = useIsPreviewRunning();
  const isReframing = useStore(controlStore, (state) => state.isReframing);
  const supportsLock = useCaptureSetup()?.format.sources[outputKind].camera.supportsLock;
  const gesture = usePreviewGesture(outputKind, size.width, size.height);

  function focusOnCenter({ nativeEvent }: AccessibilityActionEvent) {
    const shouldLock = nativeEvent.actionName === 'longpress';
    void controlStore.setFocusTarget(outputKind, CENTER_POINT, shouldLock);
  }

  return (
    <View style={[styles.preview, size]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`${OUTPUT_KIND_LABELS[outputKind]} preview`}
          accessibilityActions={supportsLock ? [FOCUS_ACTION, LOCK_ACTION] : [FOCUS_ACTION]}
          onAccessibilityAction={focusOnCenter}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <PreviewView outputKind={outputKind} style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.passiveOverlays]}>
        <Guides outputKind={outputKind} size={size} />
        <StartingCover outputKind={outputKind} />
        <ShutterBlink />
        <SizeLabel outputKind={outputKind} />
        <PreviewBorder />
      </View>
      {isPreviewRunning && isReframing && <ReframeOverlay outputKind={outputKind} size={size} />}
      {isPreviewRunning && !isReframing && <FocusOverlay outputKind={outputKind} size={size} />}
      <View style={[StyleSheet.absoluteFill, styles.passiveOverlays]}>
        <CountdownOverlay size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  passiveOverlays: { pointerEvents: 'none' },
});
