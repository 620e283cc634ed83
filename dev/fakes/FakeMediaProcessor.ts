import type { MediaProcessor } from '@/services/MediaProcessor';
import type { ColorLut, ConversionRequest } from '@modules/capture-engine/contract';

import { assertCondition } from './assertCondition';
import type { FakePhone } from './FakePhone';

const THUMBNAIL_SIZE_BYTES = 30_000;

export class FakeMediaProcessor implements MediaProcessor {
  private conversion: Promise<void> | null = null;
  private isCancelled = false;
  private suspension: Promise<void> | null = null;
  private endSuspension = () => {};

  constructor(private readonly phone: FakePhone) {}

  async probeVideo(uri: string) {
    const { media, isInaccessible } = this.phone.fileStore.readUri(uri) ?? {};
    assertCondition(!isInaccessible, 'ERR_FILE_ACCESS', `uri ${uri} cannot be opened`);
    if (media?.type !== 'video' || media.durationMs <= 0) return null;
    return { width: media.width, height: media.height, durationMs: media.durationMs };
  }

  async probeImage(uri: string) {
    const media = this.phone.fileStore.readUri(uri)?.media;
    return media?.type === 'image' ? { width: media.width, height: media.height } : null;
  }

  async createThumbnail(sourceUri: string, mediaType: 'video' | 'image', thumbnailUri: string) {
    const { fileStore, renderer, storage } = this.phone;
    const source = fileStore.readUri(sourceUri);
    if (source?.media?.type !== mediaType) {
      throw new Error(`sourceUri ${sourceUri} is not a readable ${mediaType}`);
    }
    const contentId = await renderer.renderThumbnail(source);
    const path = fileStore.getWritablePath(thumbnailUri, THUMBNAIL_SIZE_BYTES);
    if (!path) throw new Error(`thumbnailUri ${thumbnailUri} is not writable`);
    storage.writeFile(path, {
      sizeBytes: THUMBNAIL_SIZE_BYTES,
      modifiedAtMs: Date.now(),
      media: { type: 'image', width: source.media.width, height: source.media.height },
      contentId,
    });
  }

  async convertToRec709(
    request: ConversionRequest,
    lut: ColorLut,
    onProgress: (fraction: number) => void,
  ) {
    assertCondition(!this.conversion, 'ERR_INVALID_STATE', 'Another conversion is running');
    const lutSize = Math.round(Math.cbrt(lut.length / 3));
    assertCondition(
      lutSize >= 2 && lut.length === lutSize ** 3 * 3,
      'ERR_INVALID_ARGUMENT',
      `lut of ${lut.length} bytes is not a cubic table`,
    );
    this.isCancelled = false;
    this.conversion = this.runConversion(request, onProgress).finally(() => {
      this.conversion = null;
    });
    return this.conversion;
  }

  async cancelConversion() {
    if (!this.conversion) return;
    this.isCancelled = true;
    this.resumeConversion();
    await Promise.allSettled([this.conversion]);
  }

  /** Makes conversions wait at 50% until `resumeConversion` or `cancelConversion`. */
  suspendConversion(): void {
    this.suspension ??= new Promise((resolve) => {
      this.endSuspension = resolve;
    });
  }

  resumeConversion(): void {
    this.endSuspension();
    this.suspension = null;
  }

  private async runConversion(
    { sourceUri, outputUri, container, bitrateBps }: ConversionRequest,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const { fault, fileStore, renderer, storage } = this.phone;
    const source = fileStore.readUri(sourceUri);
    assertCondition(
      source?.media?.type === 'video',
      'ERR_CONVERSION_FAILED',
      `sourceUri ${sourceUri} is not a readable video`,
    );

    const reportProgress = async (fraction: number) => {
      onProgress(fraction);
      const isPastHalf = fraction >= 0.5;
      if (isPastHalf) await this.suspension;
      assertCondition(!this.isCancelled, 'ERR_CONVERSION_CANCELLED', 'Conversion was cancelled');
      const hasFailed = isPastHalf && fault === 'conversion-error';
      assertCondition(!hasFailed, 'ERR_CONVERSION_FAILED', `Simulated fault ${fault}`);
    };
    const contentId = await renderer.convertVideo(source, container, reportProgress);
    await reportProgress(1);

    const { media } = source;
    const sizeBytes = Math.round((bitrateBps * media.durationMs) / 8000);
    const path = fileStore.getWritablePath(outputUri, sizeBytes);
    assertCondition(path, 'ERR_FILE_ACCESS', `outputUri ${outputUri} is not writable`);
    storage.writeFile(path, { sizeBytes, modifiedAtMs: Date.now(), media, contentId });
  }
}
