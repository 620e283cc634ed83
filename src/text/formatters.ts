import type { PixelSize } from '@modules/capture-engine/contract';

export function formatSize({ width, height }: PixelSize): string {
  return `${width}×${height}`;
}

/** Formats `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `mm:ss`, or `h:mm:ss` from one hour. */
export function formatTimer(durationMs: number): string {
  return formatDuration(durationMs).padStart('mm:ss'.length, '0');
}

/** Uses decimal units, as both platforms' storage settings do. */
export function formatBytes(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / 1e3);
  if (kilobytes < 1000) return `${kilobytes.toLocaleString()} KB`;
  const megabytes = Math.round(sizeBytes / 1e6);
  if (megabytes < 1000) return `${megabytes.toLocaleString()} MB`;
  return `${(sizeBytes / 1e9).toLocaleString(undefined, { maximumFractionDigits: 1 })} GB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** `noun` is singular, and forms its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
