import type {
  ColorLut,
  ConversionRequest,
  MediaFunctions,
  PixelSize,
} from '@modules/capture-engine/contract';

export interface MediaProcessor extends Pick<MediaFunctions, 'probeVideo' | 'cancelConversion'> {
  /** Resolves with the displayed size, or null when the file is not a readable image. */
  probeImage(uri: string): Promise<PixelSize | null>;
  /** Writes a small JPEG of an image or of a video's first frame, replacing any existing file. */
  createThumbnail(
    sourceUri: string,
    mediaType: 'video' | 'image',
    thumbnailUri: string,
  ): Promise<void>;
  convertToRec709(
    request: ConversionRequest,
    lut: ColorLut,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
}
