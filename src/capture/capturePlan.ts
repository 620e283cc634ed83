import { OUTPUT_KINDS, type CapturePlan, type OutputPlan } from '@modules/capture-engine/contract';

import { getFileSizes, type CaptureFormat } from './captureFormat';
import { TONE_CURVE_POINTS } from './color/toneCurve';
import { centerRect, computeCropSize, rotateSize } from './geometry';
import {
  computeRotationDeg,
  getInterfaceOrientation,
  getOrientation,
  type DeviceOrientation,
} from './orientation';
import { createOutputPair } from './outputPair';
import type { ResolvedSettings } from './resolveSettings';

export function buildCapturePlan(
  format: CaptureFormat,
  { fps, stabilization, logEnabled }: ResolvedSettings,
  deviceOrientation: DeviceOrientation,
): CapturePlan {
  const fileSizes = getFileSizes(format, getOrientation(deviceOrientation), stabilization);
  const outputs = createOutputPair((outputKind): OutputPlan => {
    const { camera, format: sourceFormat } = format.sources[outputKind];
    const sourceSize = { width: sourceFormat.width, height: sourceFormat.height };
    const rotationDeg = computeRotationDeg(camera, deviceOrientation);
    const uprightCropSize = computeCropSize(rotateSize(sourceSize, rotationDeg), outputKind);
    return {
      cameraId: camera.id,
      formatId: sourceFormat.id,
      sourceSize,
      cropRect: centerRect(rotateSize(uprightCropSize, rotationDeg), sourceSize),
      rotationDeg,
      outputSize: fileSizes[outputKind],
      previewRotationDeg: computeRotationDeg(camera, getInterfaceOrientation(deviceOrientation)),
      isPreviewMirrored: camera.lens === 'front',
    };
  });

  const logProfile = logEnabled ? format.logProfile : null;
  const toneCurvePoints = logProfile === 'toneCurve' ? TONE_CURVE_POINTS : [];
  return { fps, stabilization, logProfile, toneCurvePoints, ...outputs };
}

/** Returns false when the plans differ only in crops, rotations or output sizes. */
export function requiresRestart(current: CapturePlan, next: CapturePlan): boolean {
  return (
    current.fps !== next.fps ||
    current.stabilization !== next.stabilization ||
    current.logProfile !== next.logProfile ||
    OUTPUT_KINDS.some(
      (outputKind) =>
        current[outputKind].cameraId !== next[outputKind].cameraId ||
        current[outputKind].formatId !== next[outputKind].formatId,
    )
  );
}
