import type { Take, TakeStopReason } from './schema';

export function getFinalStatus(
  stopReason: TakeStopReason,
  validVideoCount: number,
): Take['status'] {
  if (validVideoCount === 0) return 'failed';
  if (validVideoCount === 1 || stopReason === 'recovered') return 'partial';
  return stopReason === 'writerError' ? 'failed' : 'complete';
}
