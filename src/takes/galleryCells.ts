import type { OutputKind } from '@modules/capture-engine/contract';

import { listStills, listVideos } from './fileLists';
import type { MediaFile, TakeRecord } from './schema';
import type { MediaSelection } from './selection';
import { isVideo } from './takeRecord';

export const GALLERY_FILTERS = ['all', 'vertical', 'horizontal', 'photos'] as const;
export type GalleryFilter = (typeof GALLERY_FILTERS)[number];

/** One file of a take or, when `file` is null, the whole take. */
export interface GalleryCell {
  record: TakeRecord;
  file: MediaFile | null;
}

/** Keeps the order of `records`. */
export function listGalleryCells(
  records: readonly TakeRecord[],
  filter: GalleryFilter,
): GalleryCell[] {
  if (filter === 'all') return records.map((record) => ({ record, file: null }));
  return records.flatMap((record) => {
    const files = filter === 'photos' ? listStills(record) : listVideos(record, filter);
    return files.map((file) => ({ record, file }));
  });
}

export function getCellId({ record, file }: GalleryCell): string {
  return (file ?? record.take).id;
}

export function listCellFiles({ record, file }: GalleryCell): MediaFile[] {
  return file ? [file] : record.files;
}

export function getCellSelection({ record, file }: GalleryCell): MediaSelection {
  const takeId = record.take.id;
  return file ? { takeId, fileIds: [file.id] } : { takeId };
}

/** Returns the thumbnail source for `outputKind`: a still only when the take has no video. */
export function findCoverFile(record: TakeRecord, outputKind: OutputKind): MediaFile | undefined {
  return record.files.some(isVideo)
    ? listVideos(record, outputKind).at(-1)
    : listStills(record).find((still) => still.outputKind === outputKind);
}
