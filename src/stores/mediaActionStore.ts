import { createStore } from 'zustand/vanilla';

import { hasAccess } from '@/services/Permissions';
import { deleteFromApp, deleteLibraryCopies } from '@/takes/deleteMedia';
import { requireFileUri } from '@/takes/locateFile';
import { adoptUnlistedFiles } from '@/takes/reconcileTake';
import { copyToLibrary, type SaveOutcome } from '@/takes/saveToLibrary';
import type { MediaFile } from '@/takes/schema';
import { listSelectedFiles, type MediaSelection } from '@/takes/selection';
import type { TakeContext } from '@/takes/TakeContext';
import { isOriginalVideo } from '@/takes/takeRecord';
import { createExportNotice, DELETION_DECLINED_NOTICE } from '@/text/notices/libraryNotices';

import type { ConversionStore } from './conversionStore';
import type { NoticeStore } from './noticeStore';
import type { PermissionStore } from './permissionStore';
import { createStoreView } from './storeView';

/** Concurrent deletions let the repository remove their records in one storage call. */
const DELETION_BATCH_SIZE = 25;

interface MediaActionState {
  /** Only one export or deletion runs at a time. */
  runningAction: 'export' | 'delete' | null;
  /** Counted in selections. */
  completedCount: number;
  totalCount: number;
}

export function selectIsBusy({ runningAction }: MediaActionState): boolean {
  return runningAction !== null;
}

interface MediaActionDependencies {
  context: TakeContext;
  conversionStore: ConversionStore;
  noticeStore: NoticeStore;
  permissionStore: PermissionStore;
}

/** Exports, deletes and shares stored media at the user's request. Failures show a notice. */
export function createMediaActionStore({
  context,
  conversionStore,
  noticeStore,
  permissionStore,
}: MediaActionDependencies) {
  const store = createStore<MediaActionState>(() => ({
    runningAction: null,
    completedCount: 0,
    totalCount: 0,
  }));

  function advanceProgress(): void {
    store.setState(({ completedCount }) => ({ completedCount: completedCount + 1 }));
  }

  async function exportToLibrary(selections: MediaSelection[]): Promise<void> {
    if (selectIsBusy(store.getState())) return;
    store.setState({ runningAction: 'export', totalCount: selections.length });
    const { library } = permissionStore.getState();
    if (!hasAccess(library) && library.canAskAgain) {
      await permissionStore.requestPermission('library');
    }

    const outcomes: SaveOutcome[] = [];
    for (const selection of selections) {
      // Finds files that were renamed in Files. After a failure, the copy reports them as missing.
      await adoptUnlistedFiles(context, selection.takeId).catch(() => undefined);
      outcomes.push(...(await copyToLibrary(context, selection)));
      advanceProgress();
    }
    store.setState(store.getInitialState());
    noticeStore.showNotice(createExportNotice(outcomes));
  }

  async function deleteSelection(selection: MediaSelection): Promise<void> {
    const deletesVideo = listSelectedFiles(context.repository, selection).some(isOriginalVideo);
    // Queued before the cancellation, so that an automatic save does not copy the files first.
    const deletion = deleteFromApp(context, selection);
    await Promise.all([
      deletion,
      deletesVideo && conversionStore.cancelConversion(selection.takeId),
    ]);
    advanceProgress();
  }

  /** Lets every deletion of the batch end before it rejects. */
  async function deleteBatch(selections: MediaSelection[]): Promise<void> {
    const deletions = selections.map(deleteSelection);
    await Promise.allSettled(deletions);
    await Promise.all(deletions);
  }

  /** Call after the user has confirmed. Resolves with whether everything was deleted. */
  async function deleteMedia(
    selections: MediaSelection[],
    libraryCopies: 'keep' | 'delete',
  ): Promise<boolean> {
    if (selectIsBusy(store.getState())) return false;
    store.setState({ runningAction: 'delete', totalCount: selections.length });
    try {
      if (
        libraryCopies === 'delete' &&
        (await deleteLibraryCopies(context, selections)) === 'declined'
      ) {
        noticeStore.showNotice(DELETION_DECLINED_NOTICE);
        return false;
      }
      for (let index = 0; index < selections.length; index += DELETION_BATCH_SIZE) {
        await deleteBatch(selections.slice(index, index + DELETION_BATCH_SIZE));
      }
      return true;
    } catch (error) {
      noticeStore.showError('Couldn’t delete', error);
      return false;
    } finally {
      store.setState(store.getInitialState());
    }
  }

  async function shareFile(file: MediaFile): Promise<void> {
    try {
      await context.shareSheet.shareFile(await requireFileUri(context, file));
    } catch (error) {
      noticeStore.showError('Couldn’t share', error);
    }
  }

  return { ...createStoreView(store), exportToLibrary, deleteMedia, shareFile };
}
