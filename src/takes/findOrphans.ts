import { getMediaType } from './mediaName';
import { joinPath, parseTakeId } from './paths';
import type { TakeContext } from './TakeContext';

async function listMediaPaths(context: TakeContext, directoryPath: string): Promise<string[]> {
  const mediaPaths: string[] = [];
  for (const { name, isDirectory } of await context.fileStore.listDirectory(directoryPath)) {
    if (name.startsWith('.')) continue;
    const path = joinPath(directoryPath, name);
    if (isDirectory) {
      const takeId = parseTakeId(path);
      if (takeId && context.repository.isKnownTake(takeId)) continue;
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
  return [...orphanedPaths];
}
