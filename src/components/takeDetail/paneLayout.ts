import type { ViewSize } from '@/components/ui/ViewSize';
import { spacing } from '@/theme/tokens';
import type { OutputKind } from '@modules/capture-engine/contract';

export const PANE_GAP = spacing.sm;

const UNIT_SIZES: Record<OutputKind, ViewSize> = {
  vertical: { width: 9, height: 16 },
  horizontal: { width: 16, height: 9 },
};

interface PaneLayout {
  direction: 'row' | 'column';
  scale: number;
}

function sumLengths(lengths: number[]): number {
  return lengths.reduce((total, length) => total + length, 0);
}

/** Fits the panes into `bounds` at one scale, in whichever direction makes them larger. */
export function computePaneLayout(bounds: ViewSize, outputKinds: OutputKind[]): PaneLayout {
  const widths = outputKinds.map((outputKind) => UNIT_SIZES[outputKind].width);
  const heights = outputKinds.map((outputKind) => UNIT_SIZES[outputKind].height);
  const totalGap = PANE_GAP * (outputKinds.length - 1);
  const rowScale = Math.min(
    (bounds.width - totalGap) / sumLengths(widths),
    bounds.height / Math.max(...heights),
  );
  const columnScale = Math.min(
    bounds.width / Math.max(...widths),
    (bounds.height - totalGap) / sumLengths(heights),
  );
  return {
    direction: columnScale > rowScale ? 'column' : 'row',
    scale: Math.max(rowScale, columnScale, 0),
  };
}

export function getPaneSize(outputKind: OutputKind, scale: number): ViewSize {
  const { width, height } = UNIT_SIZES[outputKind];
  return { width: width * scale, height: height * scale };
}
