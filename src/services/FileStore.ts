export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Every path is relative to the document directory, uses `/`, and is not percent-encoded. */
export interface FileStore {
  /** The URI changes between launches, so it is never stored. */
  getUri(path: string): string;
  /** Resolves with null when no file exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Resolves with an empty list when the directory is absent. `''` is the document directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Rejects when a file exists at `destinationPath` or its directory is absent. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Accepts a file that is already gone. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the contents too, and accepts a directory that is already gone. */
  deleteDirectory(path: string): Promise<void>;
}
