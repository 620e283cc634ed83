import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../FileStore';
import { deleteIfPresent } from './deleteIfPresent';

// expo-file-system leaves characters such as `[` unencoded, and Android's URI parser rejects them.
function appendPath(directoryUri: string, path: string): string {
  const encodedSegments = path.split('/').map(encodeURIComponent);
  return [directoryUri.replace(/\/$/, ''), ...encodedSegments].join('/');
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
      // `Directory.list` blocks the JavaScript thread, and parses a URL for each entry.
      return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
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
