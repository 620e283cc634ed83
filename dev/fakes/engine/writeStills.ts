import type {
  OutputKind,
  StillFile,
  StillRequest,
  StillResult,
} from '@modules/capture-engine/contract';

import { assertCondition } from '../assertCondition';
import type { FakePhone } from '../FakePhone';
import type { TakeRecorder } from './TakeRecorder';

const BYTES_PER_PIXEL = { heif: 0.15, jpeg: 0.3 };

export async function writeStills(
  { caps, fileStore, renderer, storage }: FakePhone,
  recorder: TakeRecorder,
  request: StillRequest,
  hasLut: boolean,
): Promise<StillResult> {
  const { photoFormat } = request;
  assertCondition(
    caps.photoFormats.includes(photoFormat),
    'ERR_INVALID_ARGUMENT',
    `Unsupported photoFormat ${photoFormat}`,
  );

  async function renderStill(outputKind: OutputKind) {
    const { width, height } = recorder.session.plan[outputKind].outputSize;
    const sizeBytes = Math.round(width * height * BYTES_PER_PIXEL[photoFormat]);
    const contentId = await renderer.renderStill(recorder.session, outputKind, hasLut);
    const uri = request[`${outputKind}Uri`];
    const path = fileStore.getWritablePath(uri, sizeBytes);
    assertCondition(path, 'ERR_STILL_FAILED', `${outputKind}Uri ${uri} is not writable`);
    return { path, contentId, file: { width, height, sizeBytes } satisfies StillFile };
  }

  const capturedAtMs = recorder.getProgress().durationMs;
  const stills = await Promise.all([renderStill('vertical'), renderStill('horizontal')]);
  for (const { path, contentId, file } of stills) {
    const { sizeBytes, ...size } = file;
    const media = { type: 'image', ...size } as const;
    storage.writeFile(path, { sizeBytes, modifiedAtMs: Date.now(), media, contentId });
  }
  return { capturedAtMs, vertical: stills[0].file, horizontal: stills[1].file };
}
