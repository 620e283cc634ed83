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

async function listUnlistedMedia(context: TakeContext, directoryPath: string): Promise<string[]> {
  const { fileStore, repository } = context;
  const mediaPaths: string[] = [];
  for (const name of await fileStore.listDirectory(directoryPath)) {
    const path = joinPath(directoryPath, name);
    if (name.startsWith('.') || isKnownTakeDirectory(context, path)) continue;
    if (repository.isListedPath(path)) continue;
    const isDirectory = (await fileStore.getFileInfo(path)) === null;
    if (isDirectory) mediaPaths.push(...(await listUnlistedMedia(context, path)));
    else if (getMediaType(path)) mediaPaths.push(path);
  }
  return mediaPaths;
}

/**
 * Lists the media below `directoryPath` that no record refers to. It skips hidden entries and the
 * directories of known takes by name, so a healthy take costs no file system call. A take's own
 * directory is searched when it is passed as `directoryPath`.
 */
export async function findOrphanedPaths(
  context: TakeContext,
  directoryPath: string,
): Promise<string[]> {
  const paths = await listUnlistedMedia(context, directoryPath);
  // An original has a shorter name than its conversion or duplicate, and must be adopted first.
  return paths.sort((left, right) => left.length - right.length);
}
