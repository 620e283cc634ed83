import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/KeyValueStore';

import { parseStoredJson } from './parseStoredJson';
import { takeRecordSchema, type TakeRecord } from './schema';
import { getTakeIdFromKey, getTakeKey, isTakeKey } from './takeKey';

export interface TakesState {
  /** Newest first. Includes the take that is being recorded. */
  records: readonly TakeRecord[];
  /** Takes whose record is corrupt or has a newer schema version. Their keys are never written. */
  unreadableTakeIds: readonly string[];
}

const BATCH_SIZE = 50;

function compareNewestFirst({ take: left }: TakeRecord, { take: right }: TakeRecord): number {
  if (left.createdAt === right.createdAt) return 0;
  return left.createdAt < right.createdAt ? 1 : -1;
}

/** Stores one record per key. Memory changes only after the storage write has succeeded. */
export class TakeRepository {
  readonly store = createStore<TakesState>(() => ({ records: [], unreadableTakeIds: [] }));
  /**
   * Every take that has been read or created, so that loading never overwrites a newer state. The
   * value is undefined for a take that is unreadable, deleted or not yet written.
   */
  private readonly recordsByTakeId = new Map<string, TakeRecord | undefined>();
  private readonly writeMutex = new Mutex();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  listRecords(): readonly TakeRecord[] {
    return this.store.getState().records;
  }

  findRecord(takeId: string): TakeRecord | undefined {
    return this.recordsByTakeId.get(takeId);
  }

  /** Covers unreadable and just-deleted takes too. Complete once `loadRecords` has resolved. */
  isKnownTake(takeId: string): boolean {
    return this.recordsByTakeId.has(takeId);
  }

  /** Loads the newest records first, and awaits `onBatchLoaded` between batches. */
  async loadRecords(onBatchLoaded: (records: TakeRecord[]) => Promise<void>): Promise<void> {
    const keys = (await this.keyValueStore.getAllKeys()).filter(isTakeKey).sort().reverse();
    for (let startIndex = 0; startIndex < keys.length; startIndex += BATCH_SIZE) {
      await onBatchLoaded(await this.loadBatch(keys.slice(startIndex, startIndex + BATCH_SIZE)));
    }
  }

  addRecord(record: TakeRecord): Promise<void> {
    this.recordsByTakeId.set(record.take.id, undefined);
    return this.writeMutex.runExclusive(async () => {
      await this.writeRecord(record);
      this.recordsByTakeId.set(record.take.id, record);
      this.store.setState({ records: [record, ...this.listRecords()].sort(compareNewestFirst) });
    });
  }

  /** Applies `update` to the latest state of the record, so concurrent updates lose nothing. */
  updateRecord(takeId: string, update: (record: TakeRecord) => TakeRecord): Promise<TakeRecord> {
    return this.writeMutex.runExclusive(async () => {
      const current = this.findRecord(takeId);
      if (!current) throw new Error(`No record exists for takeId ${takeId}`);
      const updated = update(current);
      await this.writeRecord(updated);
      this.recordsByTakeId.set(takeId, updated);
      this.store.setState({
        records: this.listRecords().map((record) => (record === current ? updated : record)),
      });
      return updated;
    });
  }

  removeRecord({ take }: TakeRecord): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.keyValueStore.removeItem(getTakeKey(take));
      this.recordsByTakeId.set(take.id, undefined);
      this.store.setState({
        records: this.listRecords().filter((record) => record.take.id !== take.id),
      });
    });
  }

  /** Validates first: an invalid record would be unreadable at the next launch. */
  private writeRecord(record: TakeRecord): Promise<void> {
    return this.keyValueStore.setItem(
      getTakeKey(record.take),
      JSON.stringify(takeRecordSchema.parse(record)),
    );
  }

  private async loadBatch(keys: string[]): Promise<TakeRecord[]> {
    const values = await this.keyValueStore.getItems(keys);
    const records: TakeRecord[] = [];
    const unreadableTakeIds: string[] = [];
    keys.forEach((key, index) => {
      const takeId = getTakeIdFromKey(key);
      if (this.isKnownTake(takeId)) return;
      const parsed = parseStoredJson(values[index] ?? '', takeRecordSchema);
      const record = parsed && getTakeKey(parsed.take) === key ? parsed : undefined;
      this.recordsByTakeId.set(takeId, record);
      if (record) records.push(record);
      else unreadableTakeIds.push(takeId);
    });
    this.store.setState((state) => ({
      records: [...state.records, ...records].sort(compareNewestFirst),
      unreadableTakeIds: [...state.unreadableTakeIds, ...unreadableTakeIds],
    }));
    return records;
  }
}
