import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { DirectoryEntry, FileStore } from '../FileStore';
import { deleteIfPresent } from './deleteIfPresent';

/** `Paths.info` is synchronous, so a listing yields to the event loop after this many entries. */
const LISTING_BATCH_SIZE = 200;

// expo-file-system leaves characters such as `[` unencoded, and Android's URI parser rejects them.
function appendPath(directoryUri: string, path: string): string {
  const encodedSegments = path.split('/').map(encodeURIComponent);
  return [directoryUri.replace(/\/$/, ''), ...encodedSegments].join('/');
}

// `Directory.list` parses a URL in JavaScript for each entry, which blocks a large library's launch.
async function readEntries(directoryUri: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for (const name of await readDirectoryAsync(directoryUri)) {
    const { isDirectory } = Paths.info(appendPath(directoryUri, name));
    entries.push({ name, isDirectory: isDirectory === true });
    if (entries.length % LISTING_BATCH_SIZE === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return entries;
}

export function createFileStore(): FileStore {
  const documentUri = Paths.document.uri;
  const getUri = (path: string) => appendPath(documentUri, path);

  return {
    getUri,
    async getFileInfo(path) {
      const file = new File(getUri(path));
      return file.exists ? { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 } : null;
    },
    async listDirectory(path) {
      const directoryUri = getUri(path);
      return new Directory(directoryUri).exists ? readEntries(directoryUri) : [];
    },
    async createDirectory(path) {
      new Directory(getUri(path)).create({ intermediates: true, idempotent: true });
    },
    async moveFile(sourcePath, destinationPath) {
      const destination = new File(getUri(destinationPath));
      await new File(getUri(sourcePath)).move(destination, { overwrite: false });
    },
    deleteFile: async (path) => deleteIfPresent(new File(getUri(path))),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(getUri(path))),
  };
}
