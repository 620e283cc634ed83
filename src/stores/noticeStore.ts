import { createStore } from 'zustand/vanilla';

import { createErrorNotice } from '@/text/notices/errorNotices';
import type { Notice } from '@/text/notices/Notice';

import { createStoreView } from './storeView';

interface NoticeState {
  /** The banner shows the first notice. */
  queue: Notice[];
}

export function createNoticeStore() {
  const store = createStore<NoticeState>(() => ({ queue: [] }));

  /** Replaces a queued notice of the same title. Null is ignored. */
  function showNotice(notice: Notice | null): void {
    if (!notice) return;
    store.setState(({ queue }) => ({
      queue: [...queue.filter(({ title }) => title !== notice.title), notice],
    }));
  }

  function showError(title: string, error: unknown): void {
    showNotice(createErrorNotice(title, error));
  }

  function dismissNotice(notice: Notice): void {
    store.setState(({ queue }) => ({ queue: queue.filter((queued) => queued !== notice) }));
  }

  return { ...createStoreView(store), showNotice, showError, dismissNotice };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;
