import { nativeCaptureEngine } from '@modules/capture-engine';

import type { MediaProcessor } from '../MediaProcessor';
import { createImageThumbnail, createVideoThumbnail, probeImage } from './images';

export function createMediaProcessor(): MediaProcessor {
  return {
    probeImage,
    probeVideo: (uri) => nativeCaptureEngine.probeVideo(uri),
    createThumbnail: (sourceUri, mediaType, thumbnailUri) =>
      mediaType === 'video'
        ? createVideoThumbnail(sourceUri, thumbnailUri)
        : createImageThumbnail(sourceUri, thumbnailUri),
    async convertToRec709(request, lut, onProgress) {
      const subscription = nativeCaptureEngine.addListener('conversionProgress', ({ fraction }) =>
        onProgress(fraction),
      );
      try {
        await nativeCaptureEngine.convertToRec709(request, lut);
      } finally {
        subscription.remove();
      }
    },
    cancelConversion: () => nativeCaptureEngine.cancelConversion(),
  };
}
