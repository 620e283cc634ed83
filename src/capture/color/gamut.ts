export type Rgb = readonly [red: number, green: number, blue: number];

export interface Gamut {
  /** One row per output channel. It applies to linear values. */
  toRec709Matrix: readonly [Rgb, Rgb, Rgb];
  /** The saturation (`1 − channel / highest channel`) that is compressed to Rec.709's limit of 1. */
  saturationLimit: number;
}

export const BT2020_GAMUT: Gamut = {
  toRec709Matrix: [
    [1.660491, -0.5876411, -0.0728499],
    [-0.1245505, 1.1328999, -0.0083494],
    [-0.0181508, -0.1005789, 1.1187297],
  ],
  // Cyan reaches 1.59. The margin keeps a channel off the steep slope near zero, which a table
  // interpolates poorly.
  saturationLimit: 1.8,
};

export const REC709_GAMUT: Gamut = {
  toRec709Matrix: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  saturationLimit: 1,
};

function computeDotProduct(row: Rgb, color: Rgb): number {
  return row[0] * color[0] + row[1] * color[1] + row[2] * color[2];
}

/** A color outside Rec.709 gets a negative channel. */
export function convertToRec709Primaries(linearColor: Rgb, { toRec709Matrix }: Gamut): Rgb {
  return [
    computeDotProduct(toRec709Matrix[0], linearColor),
    computeDotProduct(toRec709Matrix[1], linearColor),
    computeDotProduct(toRec709Matrix[2], linearColor),
  ];
}
