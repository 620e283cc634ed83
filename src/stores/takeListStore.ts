import { createStore } from 'zustand/vanilla';

import { reconcileTake } from '@/takes/reconcileTake';
import { omitRecords } from '@/takes/recordList';
import { recoverStoredTakes } from '@/takes/recovery';
import type { TakeRecord } from '@/takes/schema';
import type { TakeContext } from '@/takes/TakeContext';
import { createRecoveryNotice } from '@/text/notices/recoveryNotices';

import type { NoticeStore } from './noticeStore';
import { waitUntilIdle, type RecordingStore } from './recordingStore';
import { createStoreView } from './storeView';
import type { TakeSaver } from './takeSaver';

interface TakeListState {
  /** While `loading`, `records` grows from the newest take to the oldest. */
  loadStatus: 'idle' | 'loading' | 'loaded' | 'failed';
  /** Newest first, without the active take. */
  records: readonly TakeRecord[];
  /** Takes whose record is corrupt or was written by a newer release. Their files are untouched. */
  unreadableCount: number;
}

interface TakeListDependencies {
  context: TakeContext;
  noticeStore: NoticeStore;
  recordingStore: RecordingStore;
  takeSaver: TakeSaver;
}

/** Lists the stored takes, and recovers them from interruptions. */
export function createTakeListStore({
  context,
  noticeStore,
  recordingStore,
  takeSaver,
}: TakeListDependencies) {
  const store = createStore<TakeListState>(() => ({
    loadStatus: 'idle',
    records: [],
    unreadableCount: 0,
  }));

  function publishRecords(): void {
    const { records, unreadableTakeIds } = context.repository.store.getState();
    const { takeId } = recordingStore.getState();
    const activeRecord = takeId && context.repository.findRecord(takeId);
    store.setState({
      records: activeRecord ? omitRecords(records, [activeRecord]) : records,
      unreadableCount: unreadableTakeIds.length,
    });
  }

  async function yieldControl(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    await waitUntilIdle(recordingStore);
  }

  /** Runs once, or again after a failure. */
  async function loadTakes(): Promise<void> {
    if (['loading', 'loaded'].includes(store.getState().loadStatus)) return;
    store.setState({ loadStatus: 'loading' });
    // Lets Camera render as ready before the keys are sorted.
    await yieldControl();
    const report = await recoverStoredTakes(context, yieldControl).catch(() => null);
    store.setState({ loadStatus: report ? 'loaded' : 'failed' });
    if (!report) return;
    noticeStore.showNotice(createRecoveryNotice(report));
    for (const takeId of report.unsavedTakeIds) await takeSaver.resumeSave(takeId);
  }

  /** Call when a take is opened: its files may have been renamed in Files since. */
  async function refreshTake(takeId: string): Promise<void> {
    if (recordingStore.getState().takeId === takeId) return;
    await reconcileTake(context, takeId).catch((error) =>
      noticeStore.showError('Couldn’t check this take’s files', error),
    );
  }

  context.repository.store.subscribe(publishRecords);
  recordingStore.subscribe(({ takeId }, previous) => {
    if (takeId !== previous.takeId) publishRecords();
  });

  return { ...createStoreView(store), loadTakes, refreshTake };
}
