import type { MediaFile } from '@/takes/schema';

import { DEFAULT_FREE_BYTES } from '../../../dev/devices/defaultFreeBytes';
import { FakeStorage, type FakeFile } from '../../../dev/fakes/FakeStorage';

/**
 * Records every valid video and still that is written outside the hidden directories. Its first path
 * becomes its `contentId`, which moves and library copies retain.
 */
export class TrackingStorage extends FakeStorage {
  private readonly sizeBytesByContentId = new Map<string, number>();
  private readonly deletedPrefixes: string[] = [];

  constructor() {
    super(DEFAULT_FREE_BYTES);
  }

  writeFile(path: string, file: FakeFile): void {
    if (!file.media || path.includes('/.')) return super.writeFile(path, file);
    const contentId = file.contentId ?? path;
    this.sizeBytesByContentId.set(contentId, file.sizeBytes);
    super.writeFile(path, { ...file, contentId });
  }

  listCopies({ localPath, photoLibraryId }: MediaFile): FakeFile[] {
    return [this.files.get(localPath), this.assets.get(photoLibraryId)].filter(Boolean);
  }

  /** `prefix` is the content id of a file, or the directory of a take, that the user deletes. */
  allowDeletion(prefix: string): void {
    this.deletedPrefixes.push(prefix);
  }

  listExpectedContents(): { contentId: string; sizeBytes: number }[] {
    return [...this.sizeBytesByContentId]
      .filter(([contentId]) => !this.deletedPrefixes.some((prefix) => contentId.startsWith(prefix)))
      .map(([contentId, sizeBytes]) => ({ contentId, sizeBytes }));
  }
}
