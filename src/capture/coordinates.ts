import type { NormalizedPoint, OutputPlan, PixelRect } from '@modules/capture-engine/contract';

import { rotateSize } from './geometry';

/** Rotates the unit square clockwise by a multiple of 90°. */
function rotatePoint({ x, y }: NormalizedPoint, rotationDeg: number): NormalizedPoint {
  switch (rotationDeg) {
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
    default:
      return { x, y };
  }
}

function applyMirroring({ x, y }: NormalizedPoint, output: OutputPlan): NormalizedPoint {
  return { x: output.isPreviewMirrored ? 1 - x : x, y };
}

export function mapPreviewPointToSensor(
  previewPoint: NormalizedPoint,
  output: OutputPlan,
): NormalizedPoint {
  const { cropRect, sourceSize, previewRotationDeg } = output;
  const cropPoint = rotatePoint(applyMirroring(previewPoint, output), 360 - previewRotationDeg);
  return {
    x: (cropRect.x + cropPoint.x * cropRect.width) / sourceSize.width,
    y: (cropRect.y + cropPoint.y * cropRect.height) / sourceSize.height,
  };
}

export function mapSensorPointToPreview(
  sensorPoint: NormalizedPoint,
  output: OutputPlan,
): NormalizedPoint {
  const { cropRect, sourceSize, previewRotationDeg } = output;
  const cropPoint = {
    x: (sensorPoint.x * sourceSize.width - cropRect.x) / cropRect.width,
    y: (sensorPoint.y * sourceSize.height - cropRect.y) / cropRect.height,
  };
  return applyMirroring(rotatePoint(cropPoint, previewRotationDeg), output);
}

/** Returns the crop within the source image, both rotated and mirrored as the preview is. */
export function mapCropRectToPreview(output: OutputPlan): PixelRect {
  const { cropRect, sourceSize, previewRotationDeg } = output;
  const sensorCenter = {
    x: (cropRect.x + cropRect.width / 2) / sourceSize.width,
    y: (cropRect.y + cropRect.height / 2) / sourceSize.height,
  };
  const center = applyMirroring(rotatePoint(sensorCenter, previewRotationDeg), output);
  const imageSize = rotateSize(sourceSize, previewRotationDeg);
  const { width, height } = rotateSize(cropRect, previewRotationDeg);
  return {
    x: center.x * imageSize.width - width / 2,
    y: center.y * imageSize.height - height / 2,
    width,
    height,
  };
}
