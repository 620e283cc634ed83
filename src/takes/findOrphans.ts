import { getMediaType } from './mediaName';
import { joinPath, parseTakeId } from './paths';
import type { TakeContext } from './TakeContext';

/** The directory of an unreadable record counts too: its files are left to that record. */
function isKnownTakeDirectory({ repository }: TakeContext, path: string): boolean {
  const takeId = parseTakeId(path);
  if (!takeId || !repository.isKnownTake(takeId)) return false;
  const record = repository.findRecord(takeId);
  return !record || record.take.directoryPath === path;
}

async function listMediaPaths(context: TakeContext, directoryPath: string): Promise<string[]> {
  const mediaPaths: string[] = [];
  for (const { name, isDirectory } of await context.fileStore.listDirectory(directoryPath)) {
    if (name.startsWith('.')) continue;
    const path = joinPath(directoryPath, name);
    if (isDirectory) {
      if (isKnownTakeDirectory(context, path)) continue;
      mediaPaths.push(...(await listMediaPaths(context, path)));
    } else if (getMediaType(path)) {
      mediaPaths.push(path);
    }
  }
  return mediaPaths;
}

/**
 * Lists the media below `directoryPath` that no record refers to. It skips hidden entries and the
 * directories of known takes, so its cost does not grow with a healthy library. A take's own
 * directory is searched when it is passed as `directoryPath`.
 */
export async function findOrphanedPaths(
  context: TakeContext,
  directoryPath: string,
): Promise<string[]> {
  const orphanedPaths = new Set(await listMediaPaths(context, directoryPath));
  for (const { files } of context.repository.listRecords()) {
    if (orphanedPaths.size === 0) break;
    for (const { localPath } of files) if (localPath) orphanedPaths.delete(localPath);
  }
  // An original has a shorter name than its conversion or duplicate, and must be adopted first.
  return [...orphanedPaths].sort((left, right) => left.length - right.length);
}
