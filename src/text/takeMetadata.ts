import { countPhotos } from '@/takes/fileLists';
import type { MediaFile, Take, TakeRecord } from '@/takes/schema';

import { formatZoom } from './cameraTexts';
import { formatDuration, formatSize } from './formatters';
import {
  CODEC_LABELS,
  CONTAINER_LABELS,
  LENS_LABELS,
  MODE_LABELS,
  OUTPUT_KIND_LABELS,
  STABILIZATION_LABELS,
} from './labels';
import { describeLength } from './mediaDescriptions';

const COLOR_SPACE_LABELS = { log: 'Log', rec709: 'Rec.709', srgb: 'sRGB' };

export function summarizeTake({ take, files }: TakeRecord): string {
  return `${take.mode ? MODE_LABELS[take.mode] : 'Imported'} · ${describeLength(files)}`;
}

/** For example, "Photo 2 of 3". `stills` are in the order of `listStills`. */
export function describeStillPosition(stills: MediaFile[], index: number): string {
  return `Photo ${countPhotos(stills.slice(0, index + 1))} of ${countPhotos(stills)}`;
}

export function summarizeStill({ outputKind, capturedAtMs }: MediaFile): string {
  const label = OUTPUT_KIND_LABELS[outputKind];
  return capturedAtMs === null ? label : `${label} · at ${formatDuration(capturedAtMs)}`;
}

function describeLens({ lens, verticalZoom }: Take, { outputKind }: MediaFile): string | null {
  if (lens === null) return null;
  if (lens === 'front') return LENS_LABELS.front;
  if (lens === 'both' && outputKind === 'horizontal') return LENS_LABELS.ultrawide;
  return `${LENS_LABELS.wide} · ${formatZoom(verticalZoom ?? 1)}`;
}

function describeEncoding({ codec, container }: Take): string {
  return [codec && CODEC_LABELS[codec], container && CONTAINER_LABELS[container]]
    .filter(Boolean)
    .join(' · ');
}

/** Omits unknown fields. A value on which `videos` differ has one line per video. */
export function listMetadata(take: Take, videos: MediaFile[]): { label: string; value: string }[] {
  const describeVideos = (describeVideo: (video: MediaFile) => string | null) =>
    [...new Set(videos.map(describeVideo))].filter(Boolean).join('\n');
  return Object.entries({
    Resolution: describeVideos(formatSize),
    'Frame rate': take.fps === null ? null : `${take.fps} fps`,
    Codec: describeEncoding(take),
    Lens: describeVideos((video) => describeLens(take, video)),
    Color: describeVideos(({ colorSpace }) => colorSpace && COLOR_SPACE_LABELS[colorSpace]),
    Stabilize: take.stabilization && STABILIZATION_LABELS[take.stabilization],
  }).flatMap(([label, value]) => (value ? { label, value } : []));
}
