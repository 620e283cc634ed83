import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { selectIsBusy } from '@/stores/mediaActionStore';

import { useStores } from './useStores';

/** A link can open a screen before Camera has started the load. */
function useLoadStatus() {
  const { takeListStore } = useStores();
  useEffect(() => {
    void takeListStore.loadTakes();
  }, [takeListStore]);
  return useStore(takeListStore, (state) => state.loadStatus);
}

/** An export or deletion changes one record at a time. `records` updates once, when it ends. */
export function useTakeRecords() {
  const { takeListStore, mediaActionStore } = useStores();
  const loadStatus = useLoadStatus();
  const isBusy = useStore(mediaActionStore, selectIsBusy);
  const latestRecords = useStore(takeListStore, (state) => (isBusy ? null : state.records));
  const [records, setRecords] = useState(() => takeListStore.getState().records);
  if (latestRecords && latestRecords !== records) setRecords(latestRecords);
  return { records, loadStatus, isBusy };
}

/** Also reconciles the take with its directory, once its record has loaded. */
export function useTakeRecord(takeId: string) {
  const { takeListStore } = useStores();
  const loadStatus = useLoadStatus();
  const record = useStore(takeListStore, ({ records }) =>
    records.find(({ take }) => take.id === takeId),
  );
  const [foundTakeId, setFoundTakeId] = useState<string | null>(null);
  if (record && foundTakeId !== takeId) setFoundTakeId(takeId);

  useEffect(() => {
    if (foundTakeId !== null) void takeListStore.refreshTake(foundTakeId);
  }, [foundTakeId, takeListStore]);

  return { record, loadStatus, wasDeleted: !record && foundTakeId === takeId };
}
