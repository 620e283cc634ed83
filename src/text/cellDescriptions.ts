import { type GalleryCell, listCellFiles } from '@/takes/galleryCells';

import type { DateFormatter } from './dates';
import { describeLength, getFileTitle } from './mediaDescriptions';

type CellTag = 'Failed' | 'Partial' | 'LOG' | 'Rec.709';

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

/** The length or, for a still, the aspect ratio. */
export function describeCellBadge(cell: GalleryCell): string {
  if (cell.file?.kind !== 'photo') return describeLength(listCellFiles(cell));
  return cell.file.outputKind === 'vertical' ? '9:16' : '16:9';
}

/** The accessible name of a cell. */
export function describeCell(cell: GalleryCell, dateFormatter: DateFormatter): string {
  const { record, file } = cell;
  const subject = file ? getFileTitle(file) : 'Take';
  const date = dateFormatter.formatDayAndTime(record.take.createdAt);
  const length = file?.kind !== 'photo' && describeLength(listCellFiles(cell));
  return [subject, date, length, ...listCellTags(cell)].filter(Boolean).join(', ');
}
