import { AudioSample, AudioSampleSource, EncodedAudioPacketSource, Quality } from 'mediabunny';

import type { Container, OutputKind } from '@modules/capture-engine/contract';

import { createContext } from './canvas';
import type { ContentStore } from './ContentStore';
import { drawOutput } from './drawOutput';
import { addCanvasTrack, createVideoFile } from './videoFile';
import type { CameraSession } from '../fakes/engine/CameraSession';
import type { TakeEncoder } from '../fakes/MediaRenderer';

const SAMPLE_RATE_HZ = 48_000;

/** A quiet tone whose pitch varies, so that no two seconds of audio are equal. */
function synthesizeAudio(startSeconds: number, durationSeconds: number): AudioSample {
  const data = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE_HZ)).map((_, index) => {
    const seconds = startSeconds + index / SAMPLE_RATE_HZ;
    return 0.02 * Math.sin(2 * Math.PI * 220 * seconds + 40 * Math.sin(seconds));
  });
  return new AudioSample({
    data,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    timestamp: startSeconds,
  });
}

export function createTakeEncoder(
  scene: ImageBitmap,
  contents: ContentStore,
  session: CameraSession,
  container: Container,
  getFrameCount: () => number,
): TakeEncoder {
  function createWriter(outputKind: OutputKind) {
    const file = createVideoFile(contents, container);
    const context = createContext(outputKind);
    return { ...file, outputKind, context, video: addCanvasTrack(file.output, context) };
  }

  const vertical = createWriter('vertical');
  const horizontal = createWriter('horizontal');
  const copiedAudio = new EncodedAudioPacketSource('opus');
  const audio = new AudioSampleSource({
    codec: 'opus',
    quality: new Quality({ bitrate: 48_000 }),
    onEncodedPacket: (packet, metadata) => copiedAudio.add(packet, metadata),
  });
  vertical.output.addAudioTrack(audio);
  horizontal.output.addAudioTrack(copiedAudio);
  let isFinishing = false;

  async function encodeFrame(startSeconds: number, durationSeconds: number) {
    for (const { outputKind, context, video } of [vertical, horizontal]) {
      drawOutput(context, scene, session, outputKind);
      await video.add(startSeconds, durationSeconds);
    }
    const sample = synthesizeAudio(startSeconds, durationSeconds);
    await audio.add(sample);
    sample.close();
  }

  async function encodeTake() {
    const { fps } = session.plan;
    await Promise.all([vertical.output.start(), horizontal.output.start()]);
    let encodedCount = 0;
    while (!isFinishing || encodedCount < getFrameCount()) {
      // One frame covers all that are due, so a slow machine lowers the rate and builds no backlog.
      const pendingFrameCount = getFrameCount() - encodedCount;
      if (pendingFrameCount > 0) await encodeFrame(encodedCount / fps, pendingFrameCount / fps);
      encodedCount += pendingFrameCount;
      await new Promise((resolve) => setTimeout(resolve, 500 / fps));
    }
    // Finalizing the vertical file flushes the last audio packets into the horizontal one.
    await vertical.output.finalize();
    await horizontal.output.finalize();
  }

  const encoding = encodeTake();
  return {
    contentIds: { vertical: vertical.contentId, horizontal: horizontal.contentId },
    finishFiles() {
      isFinishing = true;
      return encoding;
    },
  };
}
