import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { PixelSize } from '@modules/capture-engine/contract';

import { deleteIfPresent } from './deleteIfPresent';

const THUMBNAIL_LONG_SIDE_PX = 640;
const THUMBNAIL_JPEG_QUALITY = 0.8;

/** A decoded full-sensor image holds about 36 MB, too much to leave to the garbage collector. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return readImage(image).finally(() => image.release());
}

function computeThumbnailSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, THUMBNAIL_LONG_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

async function saveThumbnailToCache(image: ImageRef): Promise<File> {
  const context = ImageManipulator.manipulate(image).resize(computeThumbnailSize(image));
  const { uri } = await withRenderedImage(context, (thumbnail) =>
    thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_JPEG_QUALITY }),
  );
  return new File(uri);
}

export async function createImageThumbnail(imageUri: string, thumbnailUri: string): Promise<void> {
  const cachedFile = await withRenderedImage(
    ImageManipulator.manipulate(imageUri),
    saveThumbnailToCache,
  );
  try {
    await cachedFile.move(new File(thumbnailUri), { overwrite: true });
  } catch (error) {
    deleteIfPresent(cachedFile);
    throw error;
  }
}

export async function createVideoThumbnail(videoUri: string, thumbnailUri: string): Promise<void> {
  const firstFrame = await getThumbnailAsync(videoUri, {
    time: 0,
    quality: THUMBNAIL_JPEG_QUALITY,
  });
  try {
    await createImageThumbnail(firstFrame.uri, thumbnailUri);
  } finally {
    deleteIfPresent(new File(firstFrame.uri));
  }
}

export function probeImage(uri: string): Promise<PixelSize | null> {
  const readSize = async ({ width, height }: ImageRef) => ({ width, height });
  return withRenderedImage(ImageManipulator.manipulate(uri), readSize).catch(() => null);
}
