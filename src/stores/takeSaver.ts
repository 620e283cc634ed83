import type { Settings } from '@/capture/settings';
import { reconcileTake } from '@/takes/reconcileTake';
import { applySaveTarget } from '@/takes/saveToLibrary';
import type { TakeContext } from '@/takes/TakeContext';
import { listConvertibleVideos, patchTake } from '@/takes/takeRecord';
import { createAutomaticSaveNotice, SAVE_INCOMPLETE_NOTICE } from '@/text/notices/libraryNotices';

import type { ConditionStore } from './conditionStore';
import type { ConversionStore } from './conversionStore';
import type { NoticeStore } from './noticeStore';
import type { StoreView } from './storeView';

interface SaverDependencies {
  context: TakeContext;
  conditionStore: ConditionStore;
  conversionStore: ConversionStore;
  noticeStore: NoticeStore;
  settingsStore: StoreView<Settings>;
}

/** Runs what follows a take, in order: thumbnails, automatic conversion, library copy, local deletion. */
export function createTakeSaver({
  context,
  conditionStore,
  conversionStore,
  noticeStore,
  settingsStore,
}: SaverDependencies) {
  const { repository } = context;

  function clearPendingFlag(takeId: string): Promise<void> {
    return context.runExclusive(takeId, async () => {
      if (!repository.findRecord(takeId)?.take.isSavePending) return;
      await repository.updateRecord(takeId, (record) =>
        patchTake(record, { isSavePending: false }),
      );
    });
  }

  async function saveTake(takeId: string): Promise<void> {
    const { autoConvertRec709, saveTarget } = settingsStore.getState();
    try {
      // Also lists any still whose record could not be written during the take.
      await reconcileTake(context, takeId);
      const record = repository.findRecord(takeId);
      if (autoConvertRec709 && record && listConvertibleVideos(record).length > 0) {
        await conversionStore.convertTake(takeId);
      }
      noticeStore.showNotice(
        createAutomaticSaveNotice(await applySaveTarget(context, takeId, saveTarget)),
      );
      await clearPendingFlag(takeId);
    } catch {
      noticeStore.showNotice(SAVE_INCOMPLETE_NOTICE);
    }
    await conditionStore.refreshFreeBytes();
  }

  /** Clears the flag first, so a save that crashes the app is not repeated at every launch. */
  async function resumeSave(takeId: string): Promise<void> {
    try {
      await clearPendingFlag(takeId);
    } catch {
      return noticeStore.showNotice(SAVE_INCOMPLETE_NOTICE);
    }
    await saveTake(takeId);
  }

  return { saveTake, resumeSave };
}

export type TakeSaver = ReturnType<typeof createTakeSaver>;
