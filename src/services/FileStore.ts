export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Every path is relative to the document directory, uses `/`, and is not percent-encoded. */
export interface FileStore {
  /** The URI changes between launches, so it is never stored. */
  getUri(path: string): string;
  /** Resolves with null when `path` is absent or a directory. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Resolves with entry names, and with none for an absent directory. `''` is the root. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Rejects when a file exists at `destinationPath` or its directory is absent. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Accepts a file that is already gone. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the contents too, and accepts a directory that is already gone. */
  deleteDirectory(path: string): Promise<void>;
}
