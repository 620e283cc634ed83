import { BlobSource, CanvasSink, Conversion, Input, MP4, QTFF } from 'mediabunny';

import type { OutputKind } from '@modules/capture-engine/contract';

import { createContext, encodeJpeg } from './canvas';
import type { ContentStore } from './ContentStore';
import { createPreviewView } from './createPreviewView';
import { createTakeEncoder } from './createTakeEncoder';
import { drawOutput, INVERSE_LOG_FILTER } from './drawOutput';
import { createVideoFile, VIDEO_ENCODING } from './videoFile';
import type { FakeFile } from '../fakes/FakeStorage';
import type { MediaRenderer } from '../fakes/MediaRenderer';

function getOutputKind({ media }: FakeFile): OutputKind {
  return media && media.width > media.height ? 'horizontal' : 'vertical';
}

export function createCanvasRenderer(scene: ImageBitmap, contents: ContentStore): MediaRenderer {
  function getBlob({ contentId }: FakeFile): Blob {
    if (!contentId) throw new Error('The file has no contentId');
    return contents.getBlob(contentId);
  }

  function openVideo(file: FakeFile): Input {
    return new Input({ source: new BlobSource(getBlob(file)), formats: [MP4, QTFF] });
  }

  async function decodeFirstFrame(file: FakeFile): Promise<CanvasImageSource> {
    if (file.media?.type === 'image') return createImageBitmap(getBlob(file));
    const track = await openVideo(file).getPrimaryVideoTrack();
    const frame = track && (await new CanvasSink(track).getCanvas(0));
    if (!frame) throw new Error(`contentId ${file.contentId} has no video frame`);
    return frame.canvas;
  }

  return {
    createPreviewView: (getSession) => createPreviewView(scene, getSession),
    createTakeEncoder: (...args) => createTakeEncoder(scene, contents, ...args),
    getContentUrl: (contentId) => contents.getUrl(contentId),

    renderStill(session, outputKind, hasLut) {
      const context = createContext(outputKind);
      drawOutput(context, scene, session, outputKind, { hasLut });
      return contents.addContent(encodeJpeg(context));
    },

    async renderThumbnail(source) {
      const context = createContext(getOutputKind(source));
      context.drawImage(await decodeFirstFrame(source), 0, 0);
      return contents.addContent(encodeJpeg(context));
    },

    async convertVideo(source, container, reportProgress) {
      const input = openVideo(source);
      const durationSeconds = await input.computeDuration();
      const { contentId, output } = createVideoFile(contents, container);
      const context = createContext(getOutputKind(source));
      context.filter = INVERSE_LOG_FILTER;
      const conversion = await Conversion.init({
        input,
        output,
        video: {
          ...VIDEO_ENCODING,
          async process(sample) {
            await reportProgress(sample.timestamp / durationSeconds);
            sample.draw(context, 0, 0);
            return context.canvas;
          },
        },
      });
      await conversion.execute();
      return contentId;
    },
  };
}
