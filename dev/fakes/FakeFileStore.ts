import type { FileStore } from '@/services/FileStore';
import { getFileName, getParentPath } from '@/takes/paths';

import type { FakeFile, FakeStorage } from './FakeStorage';
import type { MediaRenderer } from './MediaRenderer';

const ASSET_URI_PREFIX = 'ph://';

/** Returns the decoded remainder of `uri`, or null when `uri` lacks `prefix`. */
function parseUri(uri: string, prefix: string): string | null {
  const phoneUri = uri.slice(uri.indexOf('#') + 1);
  return phoneUri.startsWith(prefix) ? decodeURIComponent(phoneUri.slice(prefix.length)) : null;
}

/** Also resolves URIs for the fakes that read and write files. */
export class FakeFileStore implements FileStore {
  private readonly fileUriPrefix: string;

  constructor(
    private readonly storage: FakeStorage,
    private readonly renderer: MediaRenderer,
    documentDirectory: string,
  ) {
    this.fileUriPrefix = documentDirectory.replace(/\/?$/, '/');
  }

  getUri(path: string) {
    const uri = this.fileUriPrefix + path.split('/').map(encodeURIComponent).join('/');
    return this.createLoadableUri(uri, this.storage.files.get(path));
  }

  async getFileInfo(path: string) {
    const file = this.storage.files.get(path);
    return file ? { sizeBytes: file.sizeBytes, modifiedAtMs: file.modifiedAtMs } : null;
  }

  async listDirectory(path: string) {
    return Array.from(this.storage.directories.get(path) ?? [], getFileName);
  }

  async createDirectory(path: string) {
    this.storage.createDirectory(path);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    const file = this.storage.files.get(sourcePath);
    if (!file) throw new Error(`sourcePath ${sourcePath} does not exist`);
    if (this.storage.files.has(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} already exists`);
    }
    if (!this.storage.directories.has(getParentPath(destinationPath))) {
      throw new Error(`The directory of destinationPath ${destinationPath} does not exist`);
    }
    this.storage.deletePath(sourcePath);
    this.storage.writeFile(destinationPath, file);
  }

  async deleteFile(path: string) {
    if (this.storage.files.has(path)) this.storage.deletePath(path);
  }

  async deleteDirectory(path: string) {
    if (this.storage.directories.has(path)) this.storage.deletePath(path);
  }

  getAssetUri(assetId: string): string {
    const uri = ASSET_URI_PREFIX + encodeURIComponent(assetId);
    return this.createLoadableUri(uri, this.storage.assets.get(assetId));
  }

  /** Accepts the URI of a file or of a library asset. */
  readUri(uri: string): FakeFile | undefined {
    const path = parseUri(uri, this.fileUriPrefix);
    if (path !== null) return this.storage.files.get(path);
    const assetId = parseUri(uri, ASSET_URI_PREFIX);
    return assetId === null ? undefined : this.storage.assets.get(assetId);
  }

  /** Returns null unless `uri` lies in an existing directory and `sizeBytes` are free. */
  getWritablePath(uri: string, sizeBytes = 0): string | null {
    const path = parseUri(uri, this.fileUriPrefix);
    const hasDirectory = path !== null && this.storage.directories.has(getParentPath(path));
    return hasDirectory && sizeBytes <= this.storage.getFreeBytes() ? path : null;
  }

  /** A browser cannot load `phoneUri`, so it becomes the fragment of the content's URL. */
  private createLoadableUri(phoneUri: string, file: FakeFile | undefined): string {
    if (!file?.contentId) return phoneUri;
    return `${this.renderer.getContentUrl(file.contentId)}#${phoneUri}`;
  }
}
