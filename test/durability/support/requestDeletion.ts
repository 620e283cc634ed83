import type { MediaFile, TakeRecord } from '@/takes/schema';

import type { TestApp } from '../../support/launchStores';

type LibraryCopies = 'keep' | 'delete';

/** Exempts the file from the `TrackingStorage`'s expected contents. */
function allowFileDeletion({ services: { storage } }: TestApp, file: MediaFile): void {
  for (const { contentId } of storage.listCopies(file)) storage.allowDeletion(contentId);
}

export function requestTakeDeletion(
  app: TestApp,
  records: readonly TakeRecord[],
  libraryCopies: LibraryCopies,
): void {
  for (const { take, files } of records) {
    app.services.storage.allowDeletion(take.directoryPath);
    for (const file of files) allowFileDeletion(app, file);
  }
  const selections = records.map(({ take }) => ({ takeId: take.id }));
  void app.mediaActionStore.deleteMedia(selections, libraryCopies);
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
