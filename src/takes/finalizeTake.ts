import { OUTPUT_KINDS, type RecordingResult } from '@modules/capture-engine/contract';

import { deleteFromApp } from './deleteMedia';
import { createMediaFile, probeMedia } from './mediaFile';
import { listRecordingPaths } from './paths';
import type { MediaFile, Take, TakeRecord, TakeStopReason } from './schema';
import { getFinalStatus } from './status';
import type { TakeContext } from './TakeContext';
import { addFiles, getLongestDurationMs, isUnfinished, patchTake } from './takeRecord';

async function probeRecordedVideos(context: TakeContext, take: Take): Promise<MediaFile[]> {
  const probes = await Promise.all(
    listRecordingPaths(take).map((path) => probeMedia(context, path)),
  );
  return probes.flatMap((probe) =>
    probe ? createMediaFile(context.generateUuid(), take, probe) : [],
  );
}

function storeOutcome(
  { repository }: TakeContext,
  takeId: string,
  stopReason: TakeStopReason,
  videos: MediaFile[],
) {
  const status = getFinalStatus(stopReason, videos.length);
  const durationMs = getLongestDurationMs(videos);
  return repository.updateRecord(takeId, (record) =>
    patchTake(addFiles(record, videos), { status, stopReason, durationMs }),
  );
}

/** Resolves with null when the user stopped before the first frame, which discards the take. */
export async function finalizeTake(
  context: TakeContext,
  result: RecordingResult,
  changes: Partial<Take> = {},
): Promise<TakeRecord | null> {
  const { takeId, stopReason } = result;
  const record = await context.runExclusive(takeId, async () => {
    const { take } = await context.repository.updateRecord(takeId, (current) =>
      patchTake(current, { ...changes, status: 'finalizing' }),
    );
    const videos = (await probeRecordedVideos(context, take)).map((video) => ({
      ...video,
      droppedFrameCount: result[video.outputKind].droppedFrameCount,
    }));
    return storeOutcome(context, takeId, stopReason, videos);
  });

  const hasFrames = OUTPUT_KINDS.some((outputKind) => result[outputKind].frameCount > 0);
  if (stopReason !== 'user' || hasFrames || record.files.length > 0) return record;
  await deleteFromApp(context, { takeId });
  return null;
}

/** Finishes a take whose end the engine never reported. Does nothing to a finished take. */
export function recoverTake(context: TakeContext, takeId: string): Promise<void> {
  return context.runExclusive(takeId, async () => {
    const take = context.repository.findRecord(takeId)?.take;
    if (!take || !isUnfinished(take)) return;
    await storeOutcome(context, takeId, 'recovered', await probeRecordedVideos(context, take));
  });
}
