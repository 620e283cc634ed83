import type { PermissionKind, PermissionStatus } from '@/services/Permissions';
import { getParentPath } from '@/takes/paths';
import type { PixelSize, VideoProbe } from '@modules/capture-engine/contract';

export interface FakeFile {
  sizeBytes: number;
  modifiedAtMs: number;
  /** What a probe finds. Null for a damaged file. */
  media: ({ type: 'video' } & VideoProbe) | ({ type: 'image' } & PixelSize) | null;
  /** The file exists but cannot be opened for reading. */
  isInaccessible?: boolean;
  /** Names the file's bytes in the `MediaRenderer`. Absent when nothing was rendered. */
  contentId?: string;
}

interface FakeAsset extends FakeFile {
  isInCloud?: boolean;
}

/**
 * Everything that outlives a launch. Its methods check nothing, so a test can arrange any state.
 * Free space and directory listings are kept incrementally, so the benchmark measures the app alone.
 */
export class FakeStorage {
  readonly entries = new Map<string, string>();
  readonly permissions = new Map<PermissionKind, PermissionStatus>();
  uuidCount = 0;
  private readonly fileByPath = new Map<string, FakeFile>();
  private readonly assetById = new Map<string, FakeAsset>();
  private readonly childPathsByDirectory = new Map([['', new Set<string>()]]);
  private usedBytes = 0;

  constructor(private capacityBytes: number) {}

  get files(): ReadonlyMap<string, FakeFile> {
    return this.fileByPath;
  }

  get assets(): ReadonlyMap<string, FakeAsset> {
    return this.assetById;
  }

  /** Maps the path of each directory to the paths of its children. */
  get directories(): ReadonlyMap<string, ReadonlySet<string>> {
    return this.childPathsByDirectory;
  }

  getFreeBytes(): number {
    return Math.max(this.capacityBytes - this.usedBytes, 0);
  }

  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.usedBytes + freeBytes;
  }

  /** Sequential, so a failing test reproduces. */
  generateUuid(): string {
    this.uuidCount += 1;
    return `${this.uuidCount.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  }

  createDirectory(path: string): void {
    if (this.directories.has(path)) return;
    this.childPathsByDirectory.set(path, new Set());
    this.linkToParent(path);
  }

  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, file: FakeFile): void {
    this.usedBytes += file.sizeBytes - (this.files.get(path)?.sizeBytes ?? 0);
    this.fileByPath.set(path, file);
    this.linkToParent(path);
  }

  /** Deletes a file, or a directory with its contents. */
  deletePath(path: string): void {
    this.directories.get(path)?.forEach((childPath) => this.deletePath(childPath));
    this.usedBytes -= this.files.get(path)?.sizeBytes ?? 0;
    this.fileByPath.delete(path);
    if (path !== '') this.childPathsByDirectory.delete(path);
    this.childPathsByDirectory.get(getParentPath(path))?.delete(path);
  }

  writeAsset(assetId: string, asset: FakeAsset): void {
    this.deleteAsset(assetId);
    this.usedBytes += asset.sizeBytes;
    this.assetById.set(assetId, asset);
  }

  deleteAsset(assetId: string): void {
    this.usedBytes -= this.assets.get(assetId)?.sizeBytes ?? 0;
    this.assetById.delete(assetId);
  }

  private linkToParent(path: string): void {
    const parentPath = getParentPath(path);
    this.createDirectory(parentPath);
    this.childPathsByDirectory.get(parentPath)?.add(path);
  }
}
