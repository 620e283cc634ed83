import type { OutputPair } from '@/capture/outputPair';
import type { Preferences } from '@/capture/preferences';
import type { ViewSize } from '@/components/ui/ViewSize';
import { sizes, spacing } from '@/theme/tokens';

// Every length in this module is in points.

interface LayoutInput {
  /** The window without its safe-area insets and margins. */
  area: ViewSize;
  fontScale: number;
  preferredLayout: Preferences['previewLayout'];
  hasZoomColumn: boolean;
  hasLogBadge: boolean;
  hasModeNote: boolean;
  hasTorch: boolean;
}

export interface CameraLayout {
  kind: Preferences['previewLayout'] | 'landscape';
  previewSizes: OutputPair<ViewSize>;
  hasLargeTimer: boolean;
  canSwitchLayout: boolean;
  areToolsCollapsed: boolean;
  /** Puts the readouts on one line of text instead of on a card. */
  hasReadoutStrip: boolean;
  isFormatAbbreviated: boolean;
  isModeNoteAbbreviated: boolean;
}

export const GAP = spacing.sm;
export const TOP_BAR_HEIGHT = sizes.touchTarget + spacing.xs;
export const RECORD_BUTTON_SIZE = 72;
export const PORTRAIT_CONTROLS_HEIGHT = sizes.touchTarget + RECORD_BUTTON_SIZE + 2 * spacing.xs;
export const MIN_READOUT_ROW_HEIGHT = 60;
export const READOUT_STRIP_HEIGHT = 40;
export const RAIL_GAP = spacing.md;

const ASPECT_RATIO = 16 / 9;
const ZOOM_COLUMN_WIDTH = sizes.touchTarget + GAP;
const MIN_REGULAR_PREVIEW_HEIGHT = 150;
const CARD_PADDING = 2 * spacing.md;
const TOOL_COUNT_WITHOUT_TORCH = 3;
const TOOL_GRID_SIZE = 2 * sizes.touchTarget + GAP;
/** The vertical preview's share of the width beneath the large timer. */
const VERTICAL_WIDTH_FRACTION = 0.48;

/** The length of each element with text: a fixed part, and a part that scales with the font. */
const TEXT_LENGTHS = {
  largeTimerHeight: { fixed: 16, text: 74 },
  formatChipWidth: { fixed: 52, text: 117 },
  frameRateWidth: { fixed: 6, text: 47 },
  logBadgeWidth: { fixed: 22, text: 20 },
  modeSwitchWidth: { fixed: 62, text: 124 },
  modeSwitchWithNoteWidth: { fixed: 62, text: 218 },
  lensCardWidth: { fixed: CARD_PADDING, text: 78 },
  readoutColumnWidth: { fixed: CARD_PADDING, text: 74 },
  readoutColumnHeight: { fixed: CARD_PADDING + 54, text: 116 },
  readoutStripWidth: { fixed: 148, text: 420 },
  landscapeReadoutCardHeight: { fixed: GAP + 2 * spacing.xs + 2, text: 34 },
};

function estimateLength(name: keyof typeof TEXT_LENGTHS, { fontScale }: LayoutInput): number {
  return TEXT_LENGTHS[name].fixed + TEXT_LENGTHS[name].text * fontScale;
}

function estimateFormatWidth(input: LayoutInput): number {
  const logBadgeWidth = input.hasLogBadge ? estimateLength('logBadgeWidth', input) : 0;
  return estimateLength('formatChipWidth', input) + logBadgeWidth;
}

function createPreviewSizes(verticalWidth: number, horizontalWidth: number): OutputPair<ViewSize> {
  return {
    vertical: { width: verticalWidth, height: verticalWidth * ASPECT_RATIO },
    horizontal: { width: horizontalWidth, height: horizontalWidth / ASPECT_RATIO },
  };
}

function fitSideBySide(input: LayoutInput) {
  const { width, height } = input.area;
  const rowsHeight = MIN_READOUT_ROW_HEIGHT + sizes.touchTarget + 2 * GAP;
  const freeHeight = height - TOP_BAR_HEIGHT - rowsHeight - PORTRAIT_CONTROLS_HEIGHT;
  const freeWidth = width - GAP;
  const maxWidth = freeWidth - ZOOM_COLUMN_WIDTH - estimateLength('lensCardWidth', input);
  const widthWithTimer = Math.min(freeWidth * VERTICAL_WIDTH_FRACTION, maxWidth);
  const hasLargeTimer =
    widthWithTimer * ASPECT_RATIO + estimateLength('largeTimerHeight', input) <= freeHeight;
  const verticalWidth = hasLargeTimer
    ? widthWithTimer
    : Math.min(freeHeight / ASPECT_RATIO, maxWidth);
  // In a nearly square window, half of the height stays free for the zoom column.
  const maxHorizontalWidth = ((verticalWidth * ASPECT_RATIO) / 2) * ASPECT_RATIO;
  const horizontalWidth = Math.min(freeWidth - verticalWidth, maxHorizontalWidth);
  const previewSizes = createPreviewSizes(verticalWidth, horizontalWidth);
  return { kind: 'sideBySide', previewSizes, hasLargeTimer } as const;
}

/** Returns null when the readouts and the tools do not fit beside the vertical preview. */
function fitStacked(input: LayoutInput) {
  const { width, height } = input.area;
  const freeHeight =
    height - TOP_BAR_HEIGHT - GAP - width / ASPECT_RATIO - PORTRAIT_CONTROLS_HEIGHT;
  const maxWidth = width - GAP - ZOOM_COLUMN_WIDTH - estimateLength('readoutColumnWidth', input);
  const previewSizes = createPreviewSizes(Math.min(freeHeight / ASPECT_RATIO, maxWidth), width);
  const minHeight = estimateLength('readoutColumnHeight', input) + GAP + TOOL_GRID_SIZE;
  if (previewSizes.vertical.height < minHeight) return null;
  return { kind: 'stacked', previewSizes, hasLargeTimer: false } as const;
}

function computePortraitLayout(input: LayoutInput): CameraLayout {
  const stacked = fitStacked(input);
  const buttonsWidth = (stacked ? 3 : 2) * (sizes.touchTarget + GAP);
  return {
    ...(stacked && input.preferredLayout === 'stacked' ? stacked : fitSideBySide(input)),
    canSwitchLayout: stacked !== null,
    areToolsCollapsed: false,
    hasReadoutStrip: false,
    isFormatAbbreviated: estimateFormatWidth(input) + buttonsWidth > input.area.width,
    isModeNoteAbbreviated: estimateLength('modeSwitchWithNoteWidth', input) > input.area.width,
  };
}

function computeLandscapeLayout(input: LayoutInput): CameraLayout {
  const width = input.area.width - RAIL_GAP - RECORD_BUTTON_SIZE;
  const hasReadoutStrip = estimateLength('readoutStripWidth', input) <= width;
  const readoutsHeight = hasReadoutStrip
    ? READOUT_STRIP_HEIGHT
    : estimateLength('landscapeReadoutCardHeight', input);
  const freeHeight = input.area.height - TOP_BAR_HEIGHT - readoutsHeight;
  const height = Math.min(freeHeight, (width - GAP) / (ASPECT_RATIO + 1 / ASPECT_RATIO));
  const verticalWidth = height / ASPECT_RATIO;
  const freeWidth = width - verticalWidth - GAP - (input.hasZoomColumn ? ZOOM_COLUMN_WIDTH : 0);

  const textsWidth =
    estimateFormatWidth(input) +
    estimateLength(input.hasModeNote ? 'modeSwitchWithNoteWidth' : 'modeSwitchWidth', input);
  const galleryButtonWidth = sizes.touchTarget;
  const toolsWidth = width - textsWidth - GAP - galleryButtonWidth;
  const toolCount = TOOL_COUNT_WITHOUT_TORCH + (input.hasTorch ? 1 : 0);
  // The width by which the bar overflows with the tools collapsed into one button.
  const overflowWidth = sizes.touchTarget - toolsWidth;
  return {
    kind: 'landscape',
    previewSizes: createPreviewSizes(verticalWidth, Math.min(height * ASPECT_RATIO, freeWidth)),
    hasLargeTimer: height + estimateLength('largeTimerHeight', input) <= freeHeight,
    canSwitchLayout: false,
    areToolsCollapsed: toolsWidth < toolCount * sizes.touchTarget,
    hasReadoutStrip,
    isFormatAbbreviated: overflowWidth > 0,
    isModeNoteAbbreviated: overflowWidth > estimateLength('frameRateWidth', input),
  };
}

/** True for a preview that is too short for an overlay between its top and bottom labels. */
export function isCompactPreview({ height }: ViewSize): boolean {
  return height < MIN_REGULAR_PREVIEW_HEIGHT;
}

export function computeCameraLayout(input: LayoutInput): CameraLayout {
  const isLandscape = input.area.width > input.area.height;
  return isLandscape ? computeLandscapeLayout(input) : computePortraitLayout(input);
}
