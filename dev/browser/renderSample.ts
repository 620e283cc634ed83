import type { OutputKind } from '@modules/capture-engine/contract';

import { createContext, encodeJpeg } from './canvas';
import type { ContentStore } from './ContentStore';
import { LOG_FILTER } from './drawOutput';
import { loadScene } from './loadScene';
import { addCanvasTrack, createVideoFile } from './videoFile';
import type { SampleContentIds } from '../samples/generateTakes';
import type { Sample } from '../samples/samples';

/** A video has the sample's real duration but only this many frames, so it encodes at once. */
const FRAME_COUNT = 5;
/** Playback ends when the last frame appears, so that frame is short. */
const LAST_FRAME_SECONDS = 0.04;
/** Side of the scene divided by the canvas's long side, for an upright 4:3 sensor at 73°. */
const SCENE_SCALE = { vertical: 1.53, horizontal: 2.05 };

export async function renderSample(
  contents: ContentStore,
  sample: Sample,
): Promise<SampleContentIds> {
  const scene = await loadScene(sample.scene);

  async function renderOutput(outputKind: OutputKind) {
    const context = createContext(outputKind);
    const { width, height } = context.canvas;
    const isUltrawide = sample.isDual && outputKind === 'horizontal';
    const scale = isUltrawide ? 1.2 : SCENE_SCALE[outputKind] * sample.zoom;
    const drawFrame = (frameIndex: number) => {
      const sidePx = Math.max(width, height) * scale * (1 + frameIndex / 20);
      context.drawImage(scene, (width - sidePx) / 2, (height - sidePx) / 2, sidePx, sidePx);
    };

    drawFrame(0);
    const image = await contents.addContent(encodeJpeg(context));

    if (sample.isLog) context.filter = LOG_FILTER;
    const { contentId: video, output } = createVideoFile(contents, 'mov');
    const track = addCanvasTrack(output, context);
    const intervalSeconds = (sample.durationSeconds - LAST_FRAME_SECONDS) / (FRAME_COUNT - 1);
    await output.start();
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      drawFrame(frameIndex);
      await track.add(frameIndex * intervalSeconds, LAST_FRAME_SECONDS);
    }
    await output.finalize();
    return { image, video };
  }

  return { vertical: await renderOutput('vertical'), horizontal: await renderOutput('horizontal') };
}
