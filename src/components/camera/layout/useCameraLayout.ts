import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  useHasTorch,
  useIsDualLens,
  useIsDualLensUnsupported,
  useIsLogEnabled,
} from '@/hooks/useCameraState';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { computeCameraLayout } from './cameraLayout';

export function useCameraLayout() {
  const { preferenceStore } = useStores();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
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
    fontScale: Math.max(fontScale, 1),
    preferredLayout,
    hasZoomColumn,
    hasLogBadge,
    hasModeNote,
    hasTorch,
  });
  return { layout, padding };
}
