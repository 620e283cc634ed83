import { adoptOrphan } from './adoptOrphan';
import { recoverTake } from './finalizeTake';
import { findOrphanedPaths } from './findOrphans';
import type { TakeContext } from './TakeContext';
import { patchTake } from './takeRecord';
import { createMissingThumbnails } from './thumbnails';

/** Resolves with the ids of the takes that received a file. Tries every file before it rejects. */
export function adoptUnlistedFiles(context: TakeContext, takeId: string): Promise<string[]> {
  const { repository } = context;
  return context.runExclusive(takeId, async () => {
    const take = repository.findRecord(takeId)?.take;
    if (!take) return [];

    const paths = await findOrphanedPaths(context, take.directoryPath);
    const results = await Promise.allSettled(paths.map((path) => adoptOrphan(context, path)));
    const ownerIds: string[] = [];
    for (const result of results) {
      if (result.status === 'rejected') throw result.reason;
      if (result.value) ownerIds.push(result.value.takeId);
    }
    if (take.isScanPending) {
      await repository.updateRecord(takeId, (record) =>
        patchTake(record, { isScanPending: false }),
      );
    }
    return ownerIds;
  });
}

/**
 * Brings an inactive take's record in line with its directory: adopts files that were written or
 * renamed without a record, finishes an interrupted recording, and creates missing thumbnails.
 * Adoption is first, so that a video which cannot be read does not hide the other one.
 */
export async function reconcileTake(context: TakeContext, takeId: string): Promise<void> {
  const ownerIds = await adoptUnlistedFiles(context, takeId);
  await recoverTake(context, takeId);
  for (const id of new Set([takeId, ...ownerIds])) await createMissingThumbnails(context, id);
}
