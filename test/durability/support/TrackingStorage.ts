import type { MediaFile, TakeRecord } from '@/takes/schema';

import { DEFAULT_FREE_BYTES } from '../../../dev/devices/defaultFreeBytes';
import { FakeStorage, type FakeFile } from '../../../dev/fakes/FakeStorage';

/**
 * Records every valid video and still that is written outside the hidden directories. Its first path
 * becomes its `contentId`, which moves and library copies retain.
 */
export class TrackingStorage extends FakeStorage {
  private readonly sizeBytesByContentId = new Map<string, number>();
  /** Retains the paths that a file has been moved from, which a record may still hold. */
  private readonly contentIdByPath = new Map<string, string>();
  private readonly deletedPrefixes: string[] = [];

  constructor() {
    super(DEFAULT_FREE_BYTES);
  }

  writeFile(path: string, file: FakeFile): void {
    if (!file.media || path.includes('/.')) return super.writeFile(path, file);
    const contentId = file.contentId ?? path;
    this.sizeBytesByContentId.set(contentId, file.sizeBytes);
    this.contentIdByPath.set(path, contentId);
    super.writeFile(path, { ...file, contentId });
  }

  listCopies({ localPath, photoLibraryId }: MediaFile): FakeFile[] {
    return [this.files.get(localPath), this.assets.get(photoLibraryId)].filter(Boolean);
  }

  /** Exempts a file that the user deletes from the expected contents. */
  allowFileDeletion({ localPath, photoLibraryId }: MediaFile): void {
    const contentId =
      this.contentIdByPath.get(localPath) ?? this.assets.get(photoLibraryId)?.contentId;
    if (contentId) this.deletedPrefixes.push(contentId);
  }

  allowTakeDeletion({ take, files }: TakeRecord): void {
    this.deletedPrefixes.push(take.directoryPath);
    for (const file of files) this.allowFileDeletion(file);
  }

  listExpectedContents(): { contentId: string; sizeBytes: number }[] {
    return [...this.sizeBytesByContentId]
      .filter(([contentId]) => !this.deletedPrefixes.some((prefix) => contentId.startsWith(prefix)))
      .map(([contentId, sizeBytes]) => ({ contentId, sizeBytes }));
  }
}
