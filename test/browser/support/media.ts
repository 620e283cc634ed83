import { expect, type Locator } from '@playwright/test';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input, type InputTrack } from 'mediabunny';

async function readPackets(track: InputTrack | null) {
  const packets = [];
  for await (const packet of track ? new EncodedPacketSink(track).packets() : []) {
    packets.push({
      timestampMs: packet.timestamp * 1000,
      durationMs: packet.duration * 1000,
      base64: Buffer.from(packet.data).toString('base64'),
    });
  }
  return packets;
}

/** Demuxes the file that a `video` element has loaded. */
export async function demuxVideo(video: Locator) {
  await expect(video).not.toHaveJSProperty('readyState', 0);
  const bytes = await video.evaluate(async (element: HTMLVideoElement) => {
    const response = await fetch(element.currentSrc);
    return new Uint8Array(await response.arrayBuffer());
  });
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new Error('The file has no video track');
  return {
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationMs: (await videoTrack.computeDuration()) * 1000,
    videoPackets: await readPackets(videoTrack),
    audioPackets: await readPackets(await input.getPrimaryAudioTrack()),
  };
}
