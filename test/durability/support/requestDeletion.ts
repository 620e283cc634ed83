import type { MediaFile, TakeRecord } from '@/takes/schema';

import type { TestApp } from '../../support/launchStores';

type LibraryCopies = 'keep' | 'delete';

/** Exempts the file from the `TrackingStorage`'s expected contents. */
function allowFileDeletion({ services: { storage } }: TestApp, file: MediaFile): void {
  for (const { contentId } of storage.listCopies(file)) storage.allowDeletion(contentId);
}

export function requestTakeDeletion(
  app: TestApp,
  { take, files }: TakeRecord,
  libraryCopies: LibraryCopies,
): void {
  app.services.storage.allowDeletion(take.directoryPath);
  for (const file of files) allowFileDeletion(app, file);
  void app.mediaActionStore.deleteMedia([{ takeId: take.id }], libraryCopies);
}

export function requestFileDeletion(
  app: TestApp,
  file: MediaFile,
  libraryCopies: LibraryCopies,
): void {
  allowFileDeletion(app, file);
  void app.mediaActionStore.deleteMedia(
    [{ takeId: file.takeId, fileIds: [file.id] }],
    libraryCopies,
  );
}
