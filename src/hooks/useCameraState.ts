import { useStore } from 'zustand';

import type { CaptureSetup } from '@/capture/resolveSettings';
import { selectIsTakeActive } from '@/stores/recordingStore';
import type { OutputKind, OutputPlan } from '@modules/capture-engine/contract';

import { useStores } from './useStores';

/** Null until the device has listed a format. */
export function useCaptureSetup(): CaptureSetup | null {
  return useStore(useStores().setupStore, (state) => state.setup);
}

export function useHasTorch(): boolean {
  return useCaptureSetup()?.format.sources.vertical.camera.hasTorch === true;
}

export function useIsDualLens(): boolean {
  return useCaptureSetup()?.settings.lastMode === 'dual';
}

/** False while the device's capabilities are unknown. */
export function useIsDualLensUnsupported(): boolean {
  return useStore(useStores().setupStore, ({ device }) => device?.catalog.both.length === 0);
}

export function useIsLogEnabled(): boolean {
  return useCaptureSetup()?.settings.logEnabled === true;
}

export function useIsPreviewRunning(): boolean {
  return useStore(useStores().previewStore, ({ status }) => status === 'running');
}

export function useIsTakeActive(): boolean {
  return useStore(useStores().recordingStore, selectIsTakeActive);
}

/** Returns the output's plan with its reframed crop. It changes on every step of a drag. */
export function useReframedOutput(outputKind: OutputKind): OutputPlan | undefined {
  const { controlStore, setupStore } = useStores();
  const output = useStore(setupStore, ({ plan }) => plan?.[outputKind]);
  const cropRect = useStore(controlStore, ({ cropRects }) => cropRects[outputKind]);
  return output && cropRect ? { ...output, cropRect } : output;
}
