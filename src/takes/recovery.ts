import { adoptOrphan } from './adoptOrphan';
import { findOrphanedPaths } from './findOrphans';
import { reconcileTake } from './reconcileTake';
import type { TakeRecord } from './schema';
import type { TakeContext } from './TakeContext';
import { isUnfinished } from './takeRecord';

export interface RecoveryReport {
  /** Interrupted takes with at least one playable video. */
  recoveredCount: number;
  /** Interrupted takes with no playable video. */
  failedCount: number;
  importedCount: number;
  /** Takes and files that could not be examined. The next launch retries them. */
  errorCount: number;
  /** Takes whose save target an earlier launch did not apply. */
  unsavedTakeIds: string[];
}

/**
 * Loads every record, finishes interrupted takes and imports orphaned media. It awaits
 * `yieldControl` between steps, so that the caller can prioritize rendering and recording.
 */
export async function recoverStoredTakes(
  context: TakeContext,
  yieldControl: () => Promise<void>,
): Promise<RecoveryReport> {
  const { repository } = context;
  const report: RecoveryReport = {
    recoveredCount: 0,
    failedCount: 0,
    importedCount: 0,
    errorCount: 0,
    unsavedTakeIds: [],
  };

  function countError(): null {
    report.errorCount++;
    return null;
  }

  async function resumeTake({ take }: TakeRecord): Promise<void> {
    await reconcileTake(context, take.id);
    if (take.isSavePending) report.unsavedTakeIds.push(take.id);
    if (!isUnfinished(take)) return;
    if (repository.findRecord(take.id)?.take.status === 'failed') report.failedCount++;
    else report.recoveredCount++;
  }

  await repository.loadRecords(async (records) => {
    const interruptedRecords = records.filter(
      ({ take }) => isUnfinished(take) || take.isSavePending || take.isScanPending,
    );
    for (const record of interruptedRecords) await resumeTake(record).catch(countError);
    await yieldControl();
  });

  for (const path of (await findOrphanedPaths(context, '').catch(countError)) ?? []) {
    const adoption = await adoptOrphan(context, path).catch(countError);
    if (adoption) await reconcileTake(context, adoption.takeId).catch(countError);
    if (adoption?.isNewTake) report.importedCount++;
    await yieldControl();
  }
  return report;
}
