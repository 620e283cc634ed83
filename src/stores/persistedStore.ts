import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/KeyValueStore';
import { parseStoredJson } from '@/services/parseStoredJson';
import { SETTINGS_NOTICES } from '@/text/notices/settingsNotices';

import type { NoticeStore } from './noticeStore';
import { createStoreView } from './storeView';

/** A store that lives in one storage key. `schema` must supply a default for every field. */
export function createPersistedStore<State>(
  key: string,
  schema: ZodType<State>,
  keyValueStore: KeyValueStore,
  noticeStore: NoticeStore,
) {
  const store = createStore<State>(() => schema.parse({}));

  async function loadState(): Promise<void> {
    try {
      const state = parseStoredJson((await keyValueStore.getItem(key)) ?? '{}', schema);
      if (state) store.setState(state);
    } catch (error) {
      noticeStore.showError('Couldn’t read your settings', error);
    }
  }

  function updateState(changes: Partial<State>): void {
    store.setState(changes);
    keyValueStore
      .setItem(key, JSON.stringify(store.getState()))
      .catch(() => noticeStore.showNotice(SETTINGS_NOTICES.saveFailed));
  }

  return { ...createStoreView(store), loadState, updateState };
}

export type PersistedStore<State> = ReturnType<typeof createPersistedStore<State>>;
