import { type GalleryCell, listCellFiles } from '@/takes/galleryCells';

import type { DateFormatter } from './dates';
import { describeLength, getFileTitle } from './mediaDescriptions';

export type CellTag = 'Failed' | 'Partial' | 'LOG' | 'Rec.709';

/** The status describes the take, so the cell of a single file omits it. */
export function listCellTags(cell: GalleryCell): CellTag[] {
  const status = cell.file ? null : cell.record.take.status;
  const tags: CellTag[] = [];
  if (status === 'failed') tags.push('Failed');
  if (status === 'partial') tags.push('Partial');
  if (listCellFiles(cell).some((file) => file.colorSpace === 'log')) tags.push('LOG');
  if (cell.file?.kind === 'converted') tags.push('Rec.709');
  return tags;
}

/** Null for a still. */
export function describeCellLength(cell: GalleryCell): string | null {
  return cell.file?.kind === 'photo' ? null : describeLength(listCellFiles(cell));
}

/** The accessible name of a cell. */
export function describeCell(cell: GalleryCell, dateFormatter: DateFormatter): string {
  const { record, file } = cell;
  const subject = file ? getFileTitle(file) : 'Take';
  const date = dateFormatter.formatDayAndTime(record.take.createdAt);
  return [subject, date, describeCellLength(cell), ...listCellTags(cell)]
    .filter(Boolean)
    .join(', ');
}
