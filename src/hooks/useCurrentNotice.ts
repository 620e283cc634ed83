import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Notice } from '@/text/notices/Notice';

import { useAnnouncement } from './useAnnouncement';
import { useServices } from './useServices';
import { useStores } from './useStores';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;

function getTimeoutMs({ kind }: Notice, hasSuccessor: boolean): number {
  return hasSuccessor || kind === 'info' || kind === 'success' ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS;
}

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/**
 * Returns the first queued notice, announces it and dismisses it after a timeout. Both wait for the
 * foreground, so the user learns of a take that stopped because they left the app.
 */
export function useCurrentNotice(): Notice | undefined {
  const { accessibility } = useServices();
  const { noticeStore } = useStores();
  const notice = useStore(noticeStore, ({ queue }) => queue[0]);
  const hasSuccessor = useStore(noticeStore, ({ queue }) => queue.length > 1);
  const visibleNotice = useIsAppActive() ? notice : undefined;

  useAnnouncement(visibleNotice && `${visibleNotice.title}. ${visibleNotice.message}`);

  useEffect(() => {
    if (!visibleNotice) return;
    const timeout = accessibility
      .getRecommendedTimeoutMs(getTimeoutMs(visibleNotice, hasSuccessor))
      .then((timeoutMs) => setTimeout(() => noticeStore.dismissNotice(visibleNotice), timeoutMs));
    return () => void timeout.then(clearTimeout);
  }, [accessibility, hasSuccessor, noticeStore, visibleNotice]);

  return notice;
}
