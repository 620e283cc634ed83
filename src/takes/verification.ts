import { isWithinOneFrame } from '@/capture/sync';

import type { TakeRecord } from './schema';
import { findOriginalVideo, isOriginalVideo } from './takeRecord';

export interface TakeVerification {
  /** Null unless the take has both original videos and a known frame rate. */
  sync: { isInSync: boolean; differenceMs: number } | null;
  /** The higher of the original videos' counts. Null instead of 0 unless each was counted. */
  droppedFrameCount: number | null;
}

function measureSync(record: TakeRecord): TakeVerification['sync'] {
  const { fps } = record.take;
  const verticalMs = findOriginalVideo(record, 'vertical')?.durationMs;
  const horizontalMs = findOriginalVideo(record, 'horizontal')?.durationMs;
  if (!fps || !verticalMs || !horizontalMs) return null;
  const differenceMs = Math.abs(verticalMs - horizontalMs);
  return { isInSync: isWithinOneFrame(differenceMs, fps), differenceMs };
}

function countDroppedFrames({ files }: TakeRecord): number | null {
  const counts = files.filter(isOriginalVideo).map((video) => video.droppedFrameCount);
  const maxCount = Math.max(0, ...counts.filter((count) => count !== null));
  const isEachCounted = counts.length > 0 && !counts.includes(null);
  return maxCount > 0 || isEachCounted ? maxCount : null;
}

/** Reads only what was measured on the files, never the take's status. */
export function verifyTake(record: TakeRecord): TakeVerification {
  return { sync: measureSync(record), droppedFrameCount: countDroppedFrames(record) };
}
