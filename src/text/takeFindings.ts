import { listVideos } from '@/takes/fileLists';
import type { Take, TakeRecord } from '@/takes/schema';
import { type TakeVerification, verifyTake } from '@/takes/verification';
import { OUTPUT_KINDS } from '@modules/capture-engine/contract';

import { formatCount } from './formatters';
import { STOP_REASON_TEXTS } from './stopReasons';

export interface TakeFinding {
  severity: 'success' | 'info' | 'warning' | 'error';
  text: string;
}

function describeSync(sync: TakeVerification['sync']): string | null {
  if (!sync) return null;
  if (sync.isInSync) return 'In sync';
  const seconds = Math.round(sync.differenceMs / 10) / 100;
  return `Lengths differ by ${seconds.toLocaleString()} s`;
}

function describeDroppedFrames(droppedFrameCount: number | null): string {
  if (droppedFrameCount === null) return 'Dropped frames not counted';
  if (droppedFrameCount === 0) return 'No dropped frames';
  return formatCount(droppedFrameCount, 'dropped frame');
}

function getSeverity({ sync, droppedFrameCount }: TakeVerification): TakeFinding['severity'] {
  if (sync?.isInSync === false || droppedFrameCount) return 'warning';
  return droppedFrameCount === 0 ? 'success' : 'info';
}

function describeMeasurements(record: TakeRecord): TakeFinding | null {
  const verification = verifyTake(record);
  const { sync, droppedFrameCount } = verification;
  if (sync === null && droppedFrameCount === null) return null;
  const phrases = [describeSync(sync), describeDroppedFrames(droppedFrameCount)];
  return { severity: getSeverity(verification), text: phrases.filter(Boolean).join(' · ') };
}

function describeAbsentOutput(record: TakeRecord): TakeFinding | null {
  const { status, durationMs } = record.take;
  const absentKinds = OUTPUT_KINDS.filter((kind) => listVideos(record, kind).length === 0);
  if (absentKinds.length === 0) return null;
  if (absentKinds.length > 1) {
    const hasRecordedNothing = status === 'failed' && durationMs === 0;
    return hasRecordedNothing ? { severity: 'error', text: 'Neither video could be saved.' } : null;
  }
  // A complete take had both videos, so the user deleted this one.
  const severity = status === 'complete' ? 'info' : 'warning';
  return { severity, text: `This take has no ${absentKinds[0]} video.` };
}

function describeStop({ stopReason }: Take): TakeFinding | null {
  if (stopReason === null || stopReason === 'user') return null;
  const reason = STOP_REASON_TEXTS[stopReason];
  if (stopReason === 'imported') return { severity: 'info', text: reason };
  if (stopReason === 'recovered') return { severity: 'warning', text: reason };
  const severity = stopReason === 'writerError' ? 'error' : 'warning';
  return { severity, text: `Stopped early. ${reason}` };
}

/** Lists how the take ended and what was measured on its files. */
export function listTakeFindings(record: TakeRecord): TakeFinding[] {
  return [
    describeStop(record.take),
    describeAbsentOutput(record),
    describeMeasurements(record),
  ].filter((finding) => finding !== null);
}
