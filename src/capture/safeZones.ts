import type { SafeZone } from './preferences';

/** The frame that the margins and the outlines refer to. */
export const SAFE_ZONE_FRAME = { width: 1080, height: 1920 };

interface Margins {
  top: number;
  bottom: number;
  left: number;
  right: number;
  /** A wider right margin from `y` down, where the app stacks its buttons. */
  lowerRight?: { y: number; right: number };
}

/** Approximate: the platforms publish margins only in their advertising templates. */
const MARGINS: Record<SafeZone, Margins> = {
  tiktok: { top: 240, bottom: 660, left: 120, right: 120, lowerRight: { y: 840, right: 300 } },
  reels: { top: 269, bottom: 672, left: 65, right: 65 },
  shorts: { top: 288, bottom: 672, left: 48, right: 192 },
};

type Vertex = [x: number, y: number];

/** Returns the area that the platform's interface leaves clear, clockwise from its top-left corner. */
export function getSafeZoneOutline(safeZone: SafeZone): Vertex[] {
  const { top, bottom, left, right, lowerRight } = MARGINS[safeZone];
  const { width, height } = SAFE_ZONE_FRAME;
  const notchVertices: Vertex[] = lowerRight
    ? [
        [width - right, lowerRight.y],
        [width - lowerRight.right, lowerRight.y],
      ]
    : [];
  return [
    [left, top],
    [width - right, top],
    ...notchVertices,
    [width - (lowerRight?.right ?? right), height - bottom],
    [left, height - bottom],
  ];
}
