import {
  type CameraCaps,
  type CapturePlan,
  type DeviceCaps,
  OUTPUT_KINDS,
  type OutputKind,
  type OutputPlan,
  type PixelRect,
  type PixelSize,
  type RecordingRequest,
  type SourceFormat,
} from '@modules/capture-engine/contract';

import { assertCondition } from '../assertCondition';

interface OutputSource {
  camera: CameraCaps;
  format: SourceFormat;
}

export type PlanSources = Record<OutputKind, OutputSource> & { maxZoom: number };

function assertSupported(condition: unknown, name: string, value: unknown): asserts condition {
  assertCondition(
    condition,
    'ERR_UNSUPPORTED_PLAN',
    `Unsupported ${name} ${JSON.stringify(value)}`,
  );
}

export function isValidCrop({ x, y, width, height }: PixelRect, sourceSize: PixelSize): boolean {
  return (
    [x, y, width, height].every((value) => value >= 0 && value % 2 === 0) &&
    x + width <= sourceSize.width &&
    y + height <= sourceSize.height
  );
}

function validateGeometry(output: OutputPlan, format: SourceFormat): void {
  const { cropRect, outputSize, rotationDeg, sourceSize } = output;
  const isFormatSize = sourceSize.width === format.width && sourceSize.height === format.height;
  assertSupported(isFormatSize, 'sourceSize', sourceSize);
  assertSupported(isValidCrop(cropRect, sourceSize), 'cropRect', cropRect);
  const maxSize = rotationDeg % 180 ? { width: cropRect.height, height: cropRect.width } : cropRect;
  const fitsCrop = outputSize.width <= maxSize.width && outputSize.height <= maxSize.height;
  assertSupported(fitsCrop, 'outputSize', outputSize);
}

function validateCapabilities(plan: CapturePlan, { camera, format }: OutputSource): void {
  const { fps, logProfile, stabilization, toneCurvePoints } = plan;
  const hasFps = format.fpsRanges.some((range) => range.minFps <= fps && fps <= range.maxFps);
  assertSupported(hasFps, 'fps', fps);
  const hasStabilization = format.stabilizationModes.some(
    ({ mode, maxFps }) => mode === stabilization && fps <= maxFps,
  );
  assertSupported(stabilization === 'off' || hasStabilization, 'stabilization', stabilization);
  assertSupported(!logProfile || logProfile === format.logProfile, 'logProfile', logProfile);
  const pointCount = toneCurvePoints.length / 2;
  const hasValidCurve =
    logProfile === 'toneCurve'
      ? pointCount >= 2 && pointCount <= camera.maxToneCurvePointCount
      : pointCount === 0;
  assertSupported(hasValidCurve, 'toneCurvePoints', toneCurvePoints);
}

/** Finds the hardware that `plan` names. Throws `ERR_UNSUPPORTED_PLAN` when it cannot run `plan`. */
export function resolveSources(plan: CapturePlan, caps: DeviceCaps): PlanSources {
  const isDual = plan.vertical.cameraId !== plan.horizontal.cameraId;
  const pair = caps.dualPairs.find(
    ({ wideFormat, ultrawideFormat }) =>
      wideFormat.id === plan.vertical.formatId && ultrawideFormat.id === plan.horizontal.formatId,
  );

  function resolveSource(output: OutputPlan, pairFormat: SourceFormat | undefined): OutputSource {
    const camera = caps.cameras.find(({ id }) => id === output.cameraId);
    assertSupported(camera, 'cameraId', output.cameraId);
    const format = isDual ? pairFormat : camera.formats.find(({ id }) => id === output.formatId);
    assertSupported(format, 'formatId', output.formatId);
    validateGeometry(output, format);
    validateCapabilities(plan, { camera, format });
    return { camera, format };
  }

  return {
    vertical: resolveSource(plan.vertical, pair?.wideFormat),
    horizontal: resolveSource(plan.horizontal, pair?.ultrawideFormat),
    maxZoom: isDual && pair ? pair.maxZoom : 1,
  };
}

/** Pixels per second, summed over both files. */
export function computePixelRate({ vertical, horizontal, fps }: CapturePlan): number {
  const computeArea = ({ outputSize }: OutputPlan) => outputSize.width * outputSize.height;
  return (computeArea(vertical) + computeArea(horizontal)) * fps;
}

/** Independent of the app's format catalog, so that it catches the catalog's errors. */
export function canEncode(plan: CapturePlan, request: RecordingRequest, caps: DeviceCaps): boolean {
  const encoder = caps.encoders.find(({ codec }) => codec === request.codec);
  if (!encoder || !caps.containers.includes(request.container)) return false;
  if (plan.logProfile === 'appleLog' && request.codec !== 'hevc') return false;
  if (computePixelRate(plan) > encoder.maxPixelRate) return false;
  return OUTPUT_KINDS.every((outputKind) => {
    const { width, height } = plan[outputKind].outputSize;
    return (
      Math.max(width, height) <= encoder.maxLongSidePx &&
      Math.min(width, height) <= encoder.maxShortSidePx &&
      Math.ceil(width / 16) * Math.ceil(height / 16) <= encoder.maxBlockCount &&
      width % encoder.alignmentPx === 0 &&
      height % encoder.alignmentPx === 0 &&
      request[`${outputKind}BitrateBps`] <= encoder.maxBitrateBps
    );
  });
}
