import type { TakeRecord } from './schema';
import { getTakeKey } from './takeKey';

// A record list is immutable and sorted newest first. A change costs a binary search and one array
// copy, and reads no other record.

/** Returns the index that the take of `record` has, or would have. */
function findSortedIndex(records: readonly TakeRecord[], record: TakeRecord): number {
  const key = getTakeKey(record.take);
  let startIndex = 0;
  let endIndex = records.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middle = records[middleIndex];
    if (middle && getTakeKey(middle.take) > key) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Inserts each of `changedRecords`, or replaces the record of the same take. */
export function upsertRecords(
  records: readonly TakeRecord[],
  changedRecords: TakeRecord[],
): readonly TakeRecord[] {
  const result = records.slice();
  for (const record of changedRecords) {
    const index = findSortedIndex(result, record);
    result.splice(index, result[index]?.take.id === record.take.id ? 1 : 0, record);
  }
  return result;
}

export function omitRecords(
  records: readonly TakeRecord[],
  omittedRecords: TakeRecord[],
): readonly TakeRecord[] {
  const result = records.slice();
  for (const record of omittedRecords) {
    const index = findSortedIndex(result, record);
    if (result[index]?.take.id === record.take.id) result.splice(index, 1);
  }
  return result;
}
