import type { MediaFile, TakeRecord } from '@/takes/schema';

import type { TestApp } from '../../support/launchStores';

type LibraryCopies = 'keep' | 'delete';

export function requestTakeDeletion(
  app: TestApp,
  records: readonly TakeRecord[],
  libraryCopies: LibraryCopies,
): void {
  for (const record of records) app.services.storage.allowTakeDeletion(record);
  const selections = records.map(({ take }) => ({ takeId: take.id }));
  void app.mediaActionStore.deleteMedia(selections, libraryCopies);
}

export function requestFileDeletion(
  app: TestApp,
  file: MediaFile,
  libraryCopies: LibraryCopies,
): void {
  app.services.storage.allowFileDeletion(file);
  void app.mediaActionStore.deleteMedia(
    [{ takeId: file.takeId, fileIds: [file.id] }],
    libraryCopies,
  );
}
