import type { Orientation } from '@/capture/orientation';
import type { SafeZone } from '@/capture/preferences';
import type { CaptureMode, SaveTarget } from '@/capture/settings';
import type {
  Codec,
  Container,
  Lens,
  OutputKind,
  PhotoFormat,
  StabilizationMode,
} from '@modules/capture-engine/contract';

export const CODEC_LABELS: Record<Codec, string> = { hevc: 'HEVC', h264: 'H.264' };

export const CONTAINER_LABELS: Record<Container, string> = { mov: 'MOV', mp4: 'MP4' };

export const LENS_LABELS: Record<Lens, string> = {
  wide: 'Main',
  ultrawide: 'Ultra-wide',
  front: 'Front',
};

export const MODE_LABELS: Record<CaptureMode, string> = {
  dual: 'Dual lens',
  single: 'Single lens',
};

export const ORIENTATION_LABELS: Record<Orientation, string> = {
  portrait: 'Upright',
  landscape: 'Sideways',
};

export const OUTPUT_KIND_LABELS: Record<OutputKind, string> = {
  vertical: 'Vertical',
  horizontal: 'Horizontal',
};

export const PHOTO_FORMAT_LABELS: Record<PhotoFormat, string> = { heif: 'HEIF', jpeg: 'JPEG' };

export const SAFE_ZONE_LABELS: Record<SafeZone, string> = {
  tiktok: 'TikTok',
  reels: 'Reels',
  shorts: 'Shorts',
};

export const SAVE_TARGET_LABELS: Record<SaveTarget, string> = {
  photos: 'Photos',
  app: 'App folder',
  both: 'Both',
};

export const STABILIZATION_LABELS: Record<StabilizationMode, string> = {
  off: 'Off',
  standard: 'Standard',
  cinematic: 'Cinematic',
  cinematicExtended: 'Cinematic Extended',
};
