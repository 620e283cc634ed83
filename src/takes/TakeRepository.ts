import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/KeyValueStore';
import { parseStoredJson } from '@/services/parseStoredJson';

import { getTakeTimestamp } from './paths';
import { RecordIndex } from './RecordIndex';
import { omitRecords, upsertRecords } from './recordList';
import { takeRecordSchema, type TakeRecord } from './schema';
import { getTakeIdFromKey, getTakeKey, isTakeKey } from './takeKey';

interface TakesState {
  /** Newest first. Includes the take that is being recorded. */
  records: readonly TakeRecord[];
  /** Takes whose record is corrupt or has a newer schema version. Their keys are never written. */
  unreadableTakeIds: readonly string[];
}

const BATCH_SIZE = 50;

/** Stores one record per key. Memory changes only after the storage write has succeeded. */
export class TakeRepository {
  readonly store = createStore<TakesState>(() => ({ records: [], unreadableTakeIds: [] }));
  /**
   * Every take that has been read or created, so that loading never overwrites a newer state. The
   * value is undefined for a take that is unreadable, deleted or not yet written.
   */
  private readonly recordsByTakeId = new Map<string, TakeRecord | undefined>();
  private readonly indexes = {
    byPath: new RecordIndex(({ files }) => files.flatMap((file) => file.localPath ?? [])),
    bySize: new RecordIndex(({ files }) => files.map((file) => file.sizeBytes)),
    byTimestamp: new RecordIndex(({ take }) => [getTakeTimestamp(take)]),
  };
  private readonly writeMutex = new Mutex();
  private readonly queuedRemovals: TakeRecord[] = [];
  private nextRemoval: Promise<void> | null = null;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  findRecord(takeId: string): TakeRecord | undefined {
    return this.recordsByTakeId.get(takeId);
  }

  findRecordsByFileSize(sizeBytes: number): TakeRecord[] {
    return this.indexes.bySize.findRecords(sizeBytes);
  }

  /** `timestamp` is the `YYYYMMDD-hhmmss` part of a take's file names. */
  findRecordsByTimestamp(timestamp: string): TakeRecord[] {
    return this.indexes.byTimestamp.findRecords(timestamp);
  }

  isListedPath(localPath: string): boolean {
    return this.indexes.byPath.findRecords(localPath).length > 0;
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
    return this.writeMutex.runExclusive(() => this.writeRecord(record));
  }

  /** Applies `update` to the latest state of the record, so concurrent updates lose nothing. */
  updateRecord(takeId: string, update: (record: TakeRecord) => TakeRecord): Promise<TakeRecord> {
    return this.writeMutex.runExclusive(async () => {
      const current = this.findRecord(takeId);
      if (!current) throw new Error(`No record exists for takeId ${takeId}`);
      const updated = update(current);
      await this.writeRecord(updated);
      return updated;
    });
  }

  /** Removals that wait together share one call, because each call rewrites every key on iOS. */
  removeRecord(record: TakeRecord): Promise<void> {
    this.queuedRemovals.push(record);
    this.nextRemoval ??= this.writeMutex.runExclusive(() => this.removeQueuedRecords());
    return this.nextRemoval;
  }

  private async removeQueuedRecords(): Promise<void> {
    const removedRecords = this.queuedRemovals.splice(0);
    this.nextRemoval = null;
    await this.keyValueStore.removeItems(removedRecords.map(({ take }) => getTakeKey(take)));
    for (const { take } of removedRecords) this.cacheRecord(take.id, undefined);
    this.store.setState(({ records }) => ({ records: omitRecords(records, removedRecords) }));
  }

  /** Validates first: an invalid record would be unreadable at the next launch. */
  private async writeRecord(record: TakeRecord): Promise<void> {
    await this.keyValueStore.setItem(
      getTakeKey(record.take),
      JSON.stringify(takeRecordSchema.parse(record)),
    );
    this.cacheRecord(record.take.id, record);
    this.store.setState(({ records }) => ({ records: upsertRecords(records, [record]) }));
  }

  private cacheRecord(takeId: string, record: TakeRecord | undefined): void {
    const previous = this.findRecord(takeId);
    this.recordsByTakeId.set(takeId, record);
    for (const index of Object.values(this.indexes)) {
      if (previous) index.removeRecord(previous);
      if (record) index.addRecord(record);
    }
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
      this.cacheRecord(takeId, record);
      if (record) records.push(record);
      else unreadableTakeIds.push(takeId);
    });
    this.store.setState((state) => ({
      records: upsertRecords(state.records, records),
      unreadableTakeIds: [...state.unreadableTakeIds, ...unreadableTakeIds],
    }));
    return records;
  }
}
