import type { CapturePlan, RecordingRequest } from '@modules/capture-engine/contract';

import { computePlanBitrates } from './bitrate';
import type { OutputPair } from './outputPair';
import type { CaptureSetup } from './resolveSettings';
import { STOP_THRESHOLD_BYTES } from './storage';

export function buildRecordingRequest(
  takeId: string,
  uris: OutputPair<string>,
  { format, settings }: CaptureSetup,
  plan: CapturePlan,
): RecordingRequest {
  return {
    takeId,
    verticalUri: uris.vertical,
    horizontalUri: uris.horizontal,
    codec: settings.codec,
    container: settings.container,
    ...computePlanBitrates(plan, format, settings.codec),
    stopThresholdBytes: STOP_THRESHOLD_BYTES,
  };
}
