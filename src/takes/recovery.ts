import { adoptOrphan } from './adoptOrphan';
import { recoverTake } from './finalizeTake';
import { findOrphanedPaths } from './findOrphans';
import type { TakeRecord } from './schema';
import type { TakeContext } from './TakeContext';
import { isUnfinished } from './takeRecord';
import { createMissingThumbnails } from './thumbnails';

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
 * Brings an inactive take's record in line with its directory: finishes an interrupted recording,
 * adopts files that were written or renamed without a record, and creates missing thumbnails.
 */
export async function reconcileTake(context: TakeContext, takeId: string): Promise<void> {
  await recoverTake(context, takeId);
  const affectedTakeIds = new Set([takeId]);
  await context.runExclusive(takeId, async () => {
    const take = context.repository.findRecord(takeId)?.take;
    if (!take) return;
    for (const path of await findOrphanedPaths(context, take.directoryPath)) {
      const adoption = await adoptOrphan(context, path);
      if (adoption) affectedTakeIds.add(adoption.takeId);
    }
  });
  for (const affectedTakeId of affectedTakeIds)
    await createMissingThumbnails(context, affectedTakeId);
}

/**
 * Loads every record, finishes interrupted takes and imports orphaned media. It awaits
 * `yieldControl` between steps, so that the caller can give way to the interface and to recording.
 */
export async function recoverLibrary(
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
    report.unsavedTakeIds.push(take.id);
    if (!isUnfinished(take)) return;
    if (repository.findRecord(take.id)?.take.status === 'failed') report.failedCount++;
    else report.recoveredCount++;
  }

  await repository.loadRecords(async (records) => {
    const interruptedRecords = records.filter(
      ({ take }) => isUnfinished(take) || take.isSavePending,
    );
    for (const record of interruptedRecords) await resumeTake(record).catch(countError);
    await yieldControl();
  });

  for (const path of (await findOrphanedPaths(context, '').catch(countError)) ?? []) {
    const adoption = await adoptOrphan(context, path).catch(countError);
    if (adoption) await createMissingThumbnails(context, adoption.takeId);
    if (adoption?.isNewTake) report.importedCount++;
    await yieldControl();
  }
  return report;
}
