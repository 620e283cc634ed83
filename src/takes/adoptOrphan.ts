import { findLocalUri } from './locateFile';
import { createMediaFile, probeMedia, type MediaProbe } from './mediaFile';
import { parseMediaName, parseTimestamp } from './mediaName';
import { buildTakeDirectoryPath, getFileName, getParentPath, parseTakeId } from './paths';
import { SCHEMA_VERSION, type MediaFile, type Take } from './schema';
import type { TakeContext } from './TakeContext';
import {
  addFiles,
  findOriginalVideo,
  getLongestDurationMs,
  isVideo,
  patchFile,
  patchTake,
} from './takeRecord';

interface Adoption {
  takeId: string;
  isNewTake: boolean;
}

function couldBeSameFile({ localPath, sizeBytes }: MediaFile, probe: MediaProbe): boolean {
  if (localPath === null || sizeBytes !== probe.sizeBytes) return false;
  return (
    getFileName(localPath) === getFileName(probe.localPath) ||
    getParentPath(localPath) === getParentPath(probe.localPath)
  );
}

/** Repairs the record of a file that the user renamed or moved. */
async function relinkFile(context: TakeContext, probe: MediaProbe): Promise<Adoption | null> {
  const { repository } = context;
  const candidates = repository
    .findRecordsByFileSize(probe.sizeBytes)
    .flatMap(({ files }) => files.filter((file) => couldBeSameFile(file, probe)));
  for (const file of candidates) {
    if (await findLocalUri(context, file)) continue;
    await repository.updateRecord(file.takeId, (record) =>
      patchFile(record, file.id, { localPath: probe.localPath }),
    );
    return { takeId: file.takeId, isNewTake: false };
  }
  return null;
}

/** Adds the file to the take that its name and directory point to, unless that take has such a video. */
async function appendToTake(
  { generateUuid, repository }: TakeContext,
  probe: MediaProbe,
): Promise<Adoption | null> {
  const name = parseMediaName(probe.localPath);
  if (!name) return null;
  const directoryPath = getParentPath(probe.localPath);
  const isSibling = ({ localPath }: MediaFile) =>
    localPath !== null && getParentPath(localPath) === directoryPath;
  const owner = repository
    .findRecordsByTimestamp(name.timestamp)
    .find(({ take, files }) => take.directoryPath === directoryPath || files.some(isSibling));
  if (!owner) return null;

  const file = createMediaFile(generateUuid(), owner.take, probe);
  const hasSameRole = ({ kind, outputKind }: MediaFile) =>
    kind === file.kind && outputKind === file.outputKind;
  if (isVideo(file) && owner.files.some(hasSameRole)) return null;
  if (file.kind === 'converted') {
    file.sourceFileId = findOriginalVideo(owner, file.outputKind)?.id ?? null;
  }

  await repository.updateRecord(owner.take.id, (record) =>
    patchTake(addFiles(record, [file]), {
      durationMs: record.take.durationMs || getLongestDurationMs([file]),
    }),
  );
  return { takeId: owner.take.id, isNewTake: false };
}

async function estimateCreationDate({ fileStore }: TakeContext, path: string): Promise<Date> {
  const name = parseMediaName(path);
  const namedDate = name && parseTimestamp(name.timestamp);
  return namedDate ?? new Date((await fileStore.getFileInfo(path))?.modifiedAtMs ?? Date.now());
}

/** Creates a partial take for the file, which stays where the user put it. */
async function importAsTake(context: TakeContext, probe: MediaProbe): Promise<Adoption> {
  const { generateUuid, repository } = context;
  const createdAt = await estimateCreationDate(context, probe.localPath);
  const parentPath = getParentPath(probe.localPath);
  const originalId = parseTakeId(parentPath);
  const id = originalId && !repository.isKnownTake(originalId) ? originalId : generateUuid();
  const take: Take = {
    id,
    createdAt: createdAt.toISOString(),
    directoryPath: id === originalId ? parentPath : buildTakeDirectoryPath(id, createdAt),
    status: 'partial',
    stopReason: 'imported',
    isSavePending: false,
    // From now on the search for orphans skips this directory, which may hold more files.
    isScanPending: id === originalId,
    durationMs: probe.durationMs ?? 0,
    mode: null,
    lens: null,
    formatId: null,
    orientation: null,
    fps: null,
    codec: null,
    container: null,
    stabilization: null,
    isLog: null,
    logProfile: null,
    verticalZoom: null,
  };
  const files = [createMediaFile(generateUuid(), take, probe)];
  await repository.addRecord({ schemaVersion: SCHEMA_VERSION, take, files });
  return { takeId: id, isNewTake: true };
}

/** Gives a record to a file. Resolves with null when the file is invalid or already has one. */
export function adoptOrphan(context: TakeContext, path: string): Promise<Adoption | null> {
  return context.adoptionMutex.runExclusive(async () => {
    if (context.repository.isListedPath(path)) return null;
    const probe = await probeMedia(context, path);
    if (!probe) return null;
    return (
      (await relinkFile(context, probe)) ??
      (await appendToTake(context, probe)) ??
      importAsTake(context, probe)
    );
  });
}
