import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { clampValue } from '@/capture/clamp';
import {
  useHasTorch,
  useIsDualLens,
  useIsDualLensUnsupported,
  useIsLogEnabled,
} from '@/hooks/useCameraState';
import { useStores } from '@/hooks/useStores';
import { MAX_FONT_SCALE, spacing } from '@/theme';

import { computeCameraLayout } from './cameraLayout';

export function useCameraLayout() {
  const { preferenceStore } = useStores();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const preferredLayout = useStore(preferenceStore, (state) => state.previewLayout);
  const hasZoomColumn = useIsDualLens();
  const hasLogBadge = useIsLogEnabled();
  const hasModeNote = useIsDualLensUnsupported();
  const hasTorch = useHasTorch();

  const padding = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: Math.max(insets.left, spacing.md),
    paddingRight: Math.max(insets.right, spacing.md),
  };
  const layout = computeCameraLayout({
    area: {
      width: width - padding.paddingLeft - padding.paddingRight,
      height: height - padding.paddingTop - padding.paddingBottom,
    },
    fontScale: clampValue(fontScale, 1, MAX_FONT_SCALE),
    preferredLayout,
    hasZoomColumn,
    hasLogBadge,
    hasModeNote,
    hasTorch,
  });
  return { layout, padding };
}
