import type { CaptureFormat, FormatLens } from '@/capture/captureFormat';

import { formatSize } from './formatters';
import { MODE_LABELS } from './labels';

const FORMAT_LENS_LABELS: Record<FormatLens, string> = {
  wide: MODE_LABELS.single,
  both: MODE_LABELS.dual,
  front: 'Front camera',
};

/** Names a format among those of every camera, as in "4032×3024 · Single lens". */
export function describeFormat({ sensorSize, lens }: CaptureFormat): string {
  return `${formatSize(sensorSize)} · ${FORMAT_LENS_LABELS[lens]}`;
}
