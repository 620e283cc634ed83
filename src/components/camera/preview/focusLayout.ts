import { clampValue } from '@/capture/clamp';
import { mapSensorPointToPreview } from '@/capture/coordinates';
import type { ViewSize } from '@/components/ui/ViewSize';
import type { NormalizedPoint, OutputPlan } from '@modules/capture-engine/contract';

import { isCompactPreview } from '../layout/cameraLayout';

export const EXPOSURE_THUMB_SIZE = 24;

const MAX_SQUARE_SIZE = 68;
const MARGIN = 4;
/** How far the slider extends above and below the square. */
const SLIDER_OVERHANG = 22;
/** Holds the longest label at the largest text size. */
const LABEL_SIZE = { width: 80, height: 24 };
/** The height at the top of a preview that holds its reset button. */
const BUTTON_CLEARANCE = 32;

function centerWithinBounds(x: number, y: number, { width, height }: ViewSize, bounds: ViewSize) {
  return {
    left: Math.round(clampValue(x - width / 2, MARGIN, bounds.width - width - MARGIN)),
    top: Math.round(clampValue(y - height / 2, MARGIN, bounds.height - height - MARGIN)),
    width,
    height,
  };
}

/**
 * Positions the focus square, its exposure slider and its label inside the preview. The square
 * stays on `sensorPoint` through a reframe or a rotation, and stops at the nearest edge.
 */
export function computeFocusLayout(
  sensorPoint: NormalizedPoint,
  output: OutputPlan,
  bounds: ViewSize,
) {
  const { x, y } = mapSensorPointToPreview(sensorPoint, output);
  const squareLength = Math.min(
    MAX_SQUARE_SIZE,
    Math.round(Math.min(bounds.width, bounds.height) * 0.4),
  );
  const squareSize = { width: squareLength, height: squareLength };
  const square = centerWithinBounds(x * bounds.width, y * bounds.height, squareSize, bounds);
  const centerX = square.left + squareLength / 2;
  const centerY = square.top + squareLength / 2;

  const sliderOverhang = isCompactPreview(bounds) ? MARGIN : SLIDER_OVERHANG;
  const sliderSize = { width: EXPOSURE_THUMB_SIZE, height: squareLength + 2 * sliderOverhang };
  const sliderDistance = (squareLength + sliderSize.width) / 2 + MARGIN;
  const fitsRight = centerX + sliderDistance + sliderSize.width / 2 + MARGIN <= bounds.width;
  const sliderX = fitsRight ? centerX + sliderDistance : centerX - sliderDistance;

  const labelDistance = (squareLength + LABEL_SIZE.height) / 2 + MARGIN / 2;
  const fitsAbove = square.top - LABEL_SIZE.height >= BUTTON_CLEARANCE;
  const isLabelAbove = fitsAbove || centerY > bounds.height / 2;
  const labelY = isLabelAbove ? centerY - labelDistance : centerY + labelDistance;

  return {
    square,
    slider: centerWithinBounds(sliderX, centerY, sliderSize, bounds),
    label: centerWithinBounds(centerX, labelY, LABEL_SIZE, bounds),
  };
}
