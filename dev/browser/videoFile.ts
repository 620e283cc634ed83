import {
  AppendOnlyStreamTarget,
  CanvasSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { Container } from '@modules/capture-engine/contract';

import type { ContentStore } from './ContentStore';

/** Chromium cannot encode HEVC, so every file is H.264 whatever the request says. */
export const VIDEO_ENCODING = {
  codec: 'avc',
  quality: new Quality({ bitrate: 2_000_000 }),
  keyFrameInterval: 1,
} as const;

/** Starts a fragmented file, which is playable up to its last complete second at any time. */
export function createVideoFile(contents: ContentStore, container: Container) {
  const contentId = crypto.randomUUID();
  const OutputFormat = container === 'mov' ? MovOutputFormat : Mp4OutputFormat;
  const stream = new WritableStream<Uint8Array>({
    write: (bytes) => contents.appendChunk(contentId, new Blob([bytes.slice()])),
  });
  const output = new Output({
    format: new OutputFormat({ fastStart: 'fragmented', minimumFragmentDuration: 0.5 }),
    target: new AppendOnlyStreamTarget(stream),
  });
  return { contentId, output };
}

export function addCanvasTrack(output: Output, { canvas }: CanvasRenderingContext2D): CanvasSource {
  const source = new CanvasSource(canvas, VIDEO_ENCODING);
  output.addVideoTrack(source);
  return source;
}
