import {
  OUTPUT_KINDS,
  type Container,
  type OutputKind,
  type PhotoFormat,
} from '@modules/capture-engine/contract';

import type { MediaFile, Take } from './schema';

// Every path is relative to the document directory. The Files app hides names that start with a dot.
const TAKES_DIRECTORY = 'Takes';
/** Emptied at each launch. */
export const TEMPORARY_DIRECTORY = `${TAKES_DIRECTORY}/.temporary`;
/** Outside the take directories, so thumbnails survive when the user renames one. */
const THUMBNAILS_DIRECTORY = `${TAKES_DIRECTORY}/.thumbnails`;

export const PHOTO_EXTENSIONS: Record<PhotoFormat, string> = { heif: 'heic', jpeg: 'jpg' };

const TIMESTAMP_LENGTH = 'YYYYMMDD-hhmmss'.length;
const TAKE_DIRECTORY_PATTERN = new RegExp(`^${TAKES_DIRECTORY}/\\d{8}-\\d{6}-([0-9a-f-]{36})$`);

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

/** Formats local time as `YYYYMMDD-hhmmss`, in any locale and calendar. */
function formatTimestamp(date: Date): string {
  const joinDigits = (...values: number[]) =>
    values.map((value) => String(value).padStart(2, '0')).join('');
  const day = joinDigits(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return `${day}-${joinDigits(date.getHours(), date.getMinutes(), date.getSeconds())}`;
}

export function buildTakeDirectoryPath(takeId: string, createdAt: Date): string {
  return `${TAKES_DIRECTORY}/${formatTimestamp(createdAt)}-${takeId}`;
}

export function parseTakeId(directoryPath: string): string | null {
  return TAKE_DIRECTORY_PATTERN.exec(directoryPath)?.[1] ?? null;
}

type TakeLocation = Pick<Take, 'directoryPath'>;

/** Read from the directory name, because the time zone may have changed since the take. */
export function getTakeTimestamp({ directoryPath }: TakeLocation): string {
  return getFileName(directoryPath).slice(0, TIMESTAMP_LENGTH);
}

function getMediaPath(take: TakeLocation, suffix: string): string {
  return `${take.directoryPath}/Tallwide-${getTakeTimestamp(take)}-${suffix}`;
}

export function getVideoPath(
  take: TakeLocation,
  outputKind: OutputKind,
  container: Container,
): string {
  return getMediaPath(take, `${outputKind}.${container}`);
}

/** Lists the paths that the engine was asked to write. An imported take has none. */
export function listRecordingPaths(take: Take): string[] {
  const { container } = take;
  return container
    ? OUTPUT_KINDS.map((outputKind) => getVideoPath(take, outputKind, container))
    : [];
}

export function getConvertedPath(
  take: TakeLocation,
  outputKind: OutputKind,
  container: Container,
): string {
  return getMediaPath(take, `${outputKind}-rec709.${container}`);
}

export function getPhotoPath(
  take: TakeLocation,
  outputKind: OutputKind,
  photoNumber: number,
  photoFormat: PhotoFormat,
): string {
  return getMediaPath(take, `photo${photoNumber}-${outputKind}.${PHOTO_EXTENSIONS[photoFormat]}`);
}

export function getThumbnailDirectory(takeId: string): string {
  return `${THUMBNAILS_DIRECTORY}/${takeId}`;
}

export function getThumbnailPath({ takeId, id }: Pick<MediaFile, 'takeId' | 'id'>): string {
  return `${getThumbnailDirectory(takeId)}/${id}.jpg`;
}
