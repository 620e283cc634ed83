import { getFileName } from './paths';

/** What the name of a file that Tallwide wrote says about it. */
interface MediaName {
  timestamp: string;
  photoNumber: number | null;
  isConverted: boolean;
}

const MEDIA_NAME_PATTERN =
  /^Tallwide-(\d{8}-\d{6})-(?:photo(\d{1,6})-)?(?:vertical|horizontal)(-rec709)?\.\w+$/;

export function getMediaType(path: string): 'video' | 'image' | null {
  if (/\.(mov|mp4|m4v)$/i.test(path)) return 'video';
  return /\.(jpe?g|hei[cf])$/i.test(path) ? 'image' : null;
}

/** Returns null for a name that Tallwide did not choose. */
export function parseMediaName(path: string): MediaName | null {
  const [, timestamp, photoNumber, convertedSuffix] =
    MEDIA_NAME_PATTERN.exec(getFileName(path)) ?? [];
  if (!timestamp) return null;
  return {
    timestamp,
    photoNumber: photoNumber ? Number(photoNumber) : null,
    isConverted: Boolean(convertedSuffix),
  };
}

/** Reads `YYYYMMDD-hhmmss` as local time. Returns null when it names no valid date. */
export function parseTimestamp(timestamp: string): Date | null {
  const date = new Date(
    timestamp.replace(/(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:$6'),
  );
  return Number.isNaN(date.getTime()) ? null : date;
}
