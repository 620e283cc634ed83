import { getMediaType, parseMediaName } from './mediaName';
import type { MediaFile, Take } from './schema';
import type { TakeContext } from './TakeContext';

/** The measured properties of a valid media file. */
export type MediaProbe = Pick<MediaFile, 'width' | 'height' | 'sizeBytes' | 'durationMs'> & {
  localPath: string;
};

/** Resolves with null when the file is absent or invalid, and rejects when it cannot be read. */
export async function probeMedia(
  { fileStore, mediaProcessor }: TakeContext,
  localPath: string,
): Promise<MediaProbe | null> {
  const fileInfo = await fileStore.getFileInfo(localPath);
  if (!fileInfo) return null;
  const { sizeBytes } = fileInfo;
  const uri = fileStore.getUri(localPath);

  if (getMediaType(localPath) === 'image') {
    const size = await mediaProcessor.probeImage(uri);
    return size && { ...size, durationMs: null, sizeBytes, localPath };
  }
  const video = await mediaProcessor.probeVideo(uri);
  return video && { ...video, durationMs: Math.round(video.durationMs), sizeBytes, localPath };
}

/** Derives the file's role in `take` from its shape and name. */
export function createMediaFile(fileId: string, take: Take, probe: MediaProbe): MediaFile {
  const name = parseMediaName(probe.localPath);
  const outputKind = probe.height > probe.width ? 'vertical' : 'horizontal';
  const file: MediaFile = {
    ...probe,
    id: fileId,
    takeId: take.id,
    kind: outputKind,
    outputKind,
    sourceFileId: null,
    colorSpace: null,
    droppedFrameCount: null,
    capturedAtMs: null,
    photoNumber: null,
    photoLibraryId: null,
    thumbnailPath: null,
  };
  if (probe.durationMs === null) {
    return { ...file, kind: 'photo', colorSpace: 'srgb', photoNumber: name?.photoNumber ?? null };
  }
  if (name?.isConverted) return { ...file, kind: 'converted', colorSpace: 'rec709' };
  if (take.isLog === null) return file;
  return { ...file, colorSpace: take.isLog ? 'log' : 'rec709' };
}
