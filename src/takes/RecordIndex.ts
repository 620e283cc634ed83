import type { TakeRecord } from './schema';

/** An in-memory secondary index. A record can have several keys, and a key several records. */
export class RecordIndex<Key> {
  private readonly recordsByKey = new Map<Key, TakeRecord[]>();

  constructor(private readonly listKeys: (record: TakeRecord) => Key[]) {}

  findRecords(key: Key): TakeRecord[] {
    return this.recordsByKey.get(key)?.slice() ?? [];
  }

  addRecord(record: TakeRecord): void {
    for (const key of new Set(this.listKeys(record))) {
      const records = this.recordsByKey.get(key);
      if (records) records.push(record);
      else this.recordsByKey.set(key, [record]);
    }
  }

  /** `record` must be an object that `addRecord` has received. */
  removeRecord(record: TakeRecord): void {
    for (const key of new Set(this.listKeys(record))) {
      const records = this.recordsByKey.get(key) ?? [];
      records.splice(records.indexOf(record), 1);
      if (records.length === 0) this.recordsByKey.delete(key);
    }
  }
}
