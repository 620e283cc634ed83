import type { OutputKind } from '@modules/capture-engine/contract';

import type { CameraSession } from '../fakes/engine/CameraSession';

/** The angle that a scene image spans: the widest lens plus a margin for the drift. */
const SCENE_FOV_DEG = 112;
const DRIFT_FRACTION = 0.012;
const TORCH_EV = 0.7;
const LOG_CONTRAST = 0.6;

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

export const LOG_FILTER = `contrast(${LOG_CONTRAST})`;
export const INVERSE_LOG_FILTER = `contrast(${1 / LOG_CONTRAST})`;

interface DrawOptions {
  /** Applies the preview's rotation and mirroring instead of the file's. */
  isPreview?: boolean;
  hasLut?: boolean;
}

function buildFilter(session: CameraSession, outputKind: OutputKind, hasLut: boolean): string {
  const torchEv = session.isTorchEnabled ? TORCH_EV : 0;
  const exposureEv = session.getMetering(outputKind).exposureBiasEv + torchEv;
  const filters = [];
  if (exposureEv !== 0) filters.push(`brightness(${2 ** (exposureEv / 2.2)})`);
  if (session.plan.logProfile && !hasLut) filters.push(LOG_FILTER);
  return filters.join(' ') || 'none';
}

/** Side of the square scene, in sensor pixels. */
function computeSceneSidePx(session: CameraSession, outputKind: OutputKind): number {
  const { width, fovDeg, stabilizationModes } = session.sources[outputKind].format;
  const stabilization = stabilizationModes.find(({ mode }) => mode === session.plan.stabilization);
  const visibleFovDeg = fovDeg * (1 - (stabilization?.cropPct ?? 0) / 100);
  const zoom = outputKind === 'vertical' ? session.verticalZoom : 1;
  return (width * zoom * SCENE_FOV_DEG) / visibleFovDeg;
}

/** Fills the canvas with the part of `scene` that falls inside one output's crop. */
export function drawOutput(
  context: CanvasRenderingContext2D,
  scene: ImageBitmap,
  session: CameraSession,
  outputKind: OutputKind,
  { isPreview = false, hasLut = false }: DrawOptions = {},
): void {
  const output = session.plan[outputKind];
  const { cropRect, sourceSize } = output;
  const { width, height } = context.canvas;
  const isTransposed = output.rotationDeg % 180 !== 0;
  const scale = isTransposed
    ? Math.max(width / cropRect.height, height / cropRect.width)
    : Math.max(width / cropRect.width, height / cropRect.height);
  const sidePx = computeSceneSidePx(session, outputKind);
  const timeMs = reducedMotionQuery.matches ? 0 : performance.now();
  const x = (DRIFT_FRACTION * Math.sin(timeMs / 3100) - 0.5) * sidePx;
  const y = (DRIFT_FRACTION * Math.sin(timeMs / 4700) * 0.5 - 0.5) * sidePx;

  context.save();
  context.filter = buildFilter(session, outputKind, hasLut);
  context.imageSmoothingQuality = 'medium';
  context.translate(width / 2, height / 2);
  context.scale(isPreview && output.isPreviewMirrored ? -scale : scale, scale);
  context.rotate(((isPreview ? output.previewRotationDeg : output.rotationDeg) * Math.PI) / 180);
  context.translate(
    (sourceSize.width - cropRect.width) / 2 - cropRect.x,
    (sourceSize.height - cropRect.height) / 2 - cropRect.y,
  );
  // The scene lies on the sensor at the angle that `rotationDeg` corrects.
  context.rotate((-output.rotationDeg * Math.PI) / 180);
  context.drawImage(scene, x, y, sidePx, sidePx);
  context.restore();
}
