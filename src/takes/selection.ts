import type { MediaFile } from './schema';
import type { TakeRepository } from './TakeRepository';

/** The target of a save or a deletion: some files of a take or, without `fileIds`, the whole take. */
export interface MediaSelection {
  takeId: string;
  fileIds?: string[];
}

export function listSelectedFiles(
  repository: TakeRepository,
  { takeId, fileIds }: MediaSelection,
): MediaFile[] {
  const files = repository.findRecord(takeId)?.files ?? [];
  return fileIds ? files.filter(({ id }) => fileIds.includes(id)) : files;
}
