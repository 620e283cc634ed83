import { formatSize } from '@/text/formatters';

import { computeOutputSizes } from './geometry';

it.each([
  [4032, 3024, 'landscape', 0, '1700×3024', '4032×2268'],
  [4032, 3024, 'portrait', 0, '2268×4032', '3024×1700'],
  [4032, 3024, 'landscape', 10, '1530×2722', '3628×2040'],
  [4032, 3024, 'landscape', 20, '1360×2418', '3226×1814'],
  [3840, 2160, 'landscape', 0, '1214×2160', '3840×2160'],
  [3840, 2160, 'portrait', 0, '2160×3840', '2160×1214'],
  [4096, 2160, 'landscape', 0, '1214×2160', '3840×2160'],
  [4096, 2160, 'portrait', 0, '2160×3840', '2160×1214'],
  [4080, 3072, 'landscape', 0, '1728×3072', '4080×2294'],
  [1920, 1080, 'landscape', 0, '608×1080', '1920×1080'],
])(
  'sizes a %i×%i sensor in %s with cropPct %i as %s and %s',
  (width, height, orientation, cropPct, vertical, horizontal) => {
    const sizes = computeOutputSizes({ width, height }, orientation, cropPct);

    expect([formatSize(sizes.vertical), formatSize(sizes.horizontal)]).toEqual([
      vertical,
      horizontal,
    ]);
  },
);
