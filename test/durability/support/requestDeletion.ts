import type { MediaFile, TakeRecord } from '@/takes/schema';

import type { TestApp } from '../../support/launchStores';

type LibraryCopies = 'keep' | 'delete';

// Both exempt what the user deletes from the `TrackingStorage`'s expected contents.

export function requestTakeDeletion(
  app: TestApp,
  { take }: TakeRecord,
  libraryCopies: LibraryCopies,
): void {
  app.services.storage.allowDeletion(take.directoryPath);
  void app.mediaActionStore.deleteMedia([{ takeId: take.id }], libraryCopies);
}

export function requestFileDeletion(
  app: TestApp,
  file: MediaFile,
  libraryCopies: LibraryCopies,
): void {
  const { storage } = app.services;
  for (const { contentId } of storage.listCopies(file)) storage.allowDeletion(contentId);
  void app.mediaActionStore.deleteMedia(
    [{ takeId: file.takeId, fileIds: [file.id] }],
    libraryCopies,
  );
}
