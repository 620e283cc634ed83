import { type MediaFile, SCHEMA_VERSION, type Take, type TakeRecord } from '@/takes/schema';
import type { OutputKind } from '@modules/capture-engine/contract';

const OUTPUT_SIZES = {
  vertical: { width: 2268, height: 4032 },
  horizontal: { width: 3024, height: 1700 },
};

/** An original video of 10 s and 40 MB. Its id is `outputKind`. */
export function buildVideo(outputKind: OutputKind, changes: Partial<MediaFile> = {}): MediaFile {
  return {
    ...OUTPUT_SIZES[outputKind],
    id: outputKind,
    takeId: 'take',
    kind: outputKind,
    outputKind,
    sourceFileId: null,
    sizeBytes: 40_000_000,
    colorSpace: 'rec709',
    durationMs: 10_000,
    droppedFrameCount: 0,
    capturedAtMs: null,
    photoNumber: null,
    localPath: `take/${outputKind}.mov`,
    photoLibraryId: null,
    thumbnailPath: null,
    ...changes,
  };
}

export function buildVideoPair(changes: Partial<MediaFile> = {}): MediaFile[] {
  return [buildVideo('vertical', changes), buildVideo('horizontal', changes)];
}

/** Its id is, for example, `vertical-converted`. */
export function buildConvertedVideo(outputKind: OutputKind): MediaFile {
  const id = `${outputKind}-converted`;
  return buildVideo(outputKind, {
    id,
    kind: 'converted',
    sourceFileId: outputKind,
    droppedFrameCount: null,
    localPath: `take/${id}.mov`,
  });
}

/** A still of 2 MB. Its id is, for example, `vertical-photo-1`. */
export function buildStill(
  outputKind: OutputKind,
  photoNumber: number | null,
  changes: Partial<MediaFile> = {},
): MediaFile {
  const id = `${outputKind}-photo-${photoNumber}`;
  return buildVideo(outputKind, {
    id,
    kind: 'photo',
    sizeBytes: 2_000_000,
    colorSpace: 'srgb',
    durationMs: null,
    droppedFrameCount: null,
    photoNumber,
    localPath: `take/${id}.jpg`,
    ...changes,
  });
}

export function buildStillPair(photoNumber: number, changes: Partial<MediaFile> = {}): MediaFile[] {
  return [
    buildStill('vertical', photoNumber, changes),
    buildStill('horizontal', photoNumber, changes),
  ];
}

/** A complete single-lens take at 30 fps that the user stopped. */
export function buildRecord(files = buildVideoPair(), changes: Partial<Take> = {}): TakeRecord {
  const take: Take = {
    id: 'take',
    createdAt: '2027-01-08T17:42:05.000Z',
    directoryPath: 'take',
    status: 'complete',
    stopReason: 'user',
    isSavePending: false,
    durationMs: 10_000,
    mode: 'single',
    lens: 'wide',
    formatId: 'wide-4032x3024',
    orientation: 'portrait',
    fps: 30,
    codec: 'hevc',
    container: 'mov',
    stabilization: 'off',
    isLog: false,
    logProfile: null,
    verticalZoom: 1,
    ...changes,
  };
  return { schemaVersion: SCHEMA_VERSION, take, files };
}
