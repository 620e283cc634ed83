import { clampValue } from '@/capture/clamp';
import {
  type CapturePlan,
  type DeviceCaps,
  type NormalizedPoint,
  OUTPUT_KINDS,
  type OutputKind,
  type PixelRect,
  type PreviewState,
} from '@modules/capture-engine/contract';

import { assertCondition } from '../assertCondition';
import { isValidCrop, type PlanSources, resolveSources } from './planValidation';

interface Metering {
  /** Null while metering is continuous and centered. */
  focusPoint: NormalizedPoint | null;
  isLocked: boolean;
  exposureBiasEv: number;
}

const DEFAULT_METERING: Metering = { focusPoint: null, isLocked: false, exposureBiasEv: 0 };

/** Two plans with the same key differ only in crops, rotations and output sizes. */
function getStreamKey(plan: CapturePlan): string {
  const sourceIds = OUTPUT_KINDS.map((kind) => [plan[kind].cameraId, plan[kind].formatId]);
  return [plan.fps, plan.stabilization, plan.logProfile, plan.toneCurvePoints, sourceIds].join('|');
}

/** The running cameras and the state of their controls. */
export class CameraSession {
  state: PreviewState = 'running';
  verticalZoom = 1;
  isTorchEnabled = false;
  readonly sources: PlanSources;
  private readonly meteringByCameraId = new Map<string, Metering>();

  constructor(
    public plan: CapturePlan,
    caps: DeviceCaps,
  ) {
    this.sources = resolveSources(plan, caps);
  }

  requiresRestart(plan: CapturePlan): boolean {
    return this.state !== 'running' || getStreamKey(plan) !== getStreamKey(this.plan);
  }

  getMetering(outputKind: OutputKind): Metering {
    return this.meteringByCameraId.get(this.plan[outputKind].cameraId) ?? DEFAULT_METERING;
  }

  setVerticalZoom(factor: number): void {
    this.verticalZoom = clampValue(factor, 1, this.sources.maxZoom);
  }

  setFocusPoint(outputKind: OutputKind, focusPoint: NormalizedPoint, shouldLock: boolean): void {
    const isLocked = shouldLock && this.sources[outputKind].camera.supportsLock;
    this.updateMetering(outputKind, { focusPoint, isLocked });
  }

  resetFocus(): void {
    this.meteringByCameraId.clear();
  }

  resetControls(): void {
    this.resetFocus();
    this.verticalZoom = 1;
    this.isTorchEnabled = false;
  }

  setExposureBias(outputKind: OutputKind, biasEv: number): void {
    const { minExposureBiasEv, maxExposureBiasEv } = this.sources[outputKind].camera;
    const exposureBiasEv = clampValue(biasEv, minExposureBiasEv, maxExposureBiasEv);
    this.updateMetering(outputKind, { exposureBiasEv });
  }

  setCropRect(outputKind: OutputKind, cropRect: PixelRect): void {
    const output = this.plan[outputKind];
    const { width, height } = output.cropRect;
    const hasPlannedSize = cropRect.width === width && cropRect.height === height;
    assertCondition(
      hasPlannedSize && isValidCrop(cropRect, output.sourceSize),
      'ERR_INVALID_ARGUMENT',
      `cropRect ${JSON.stringify(cropRect)} is not an even ${width}×${height} crop of sourceSize`,
    );
    this.plan = { ...this.plan, [outputKind]: { ...output, cropRect } };
  }

  setTorch(isEnabled: boolean): void {
    this.isTorchEnabled = isEnabled && this.sources.vertical.camera.hasTorch;
  }

  private updateMetering(outputKind: OutputKind, changes: Partial<Metering>): void {
    const metering = { ...this.getMetering(outputKind), ...changes };
    this.meteringByCameraId.set(this.plan[outputKind].cameraId, metering);
  }
}
