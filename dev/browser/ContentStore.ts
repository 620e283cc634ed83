import { delMany, entries, set } from 'idb-keyval';

type ChunkKey = [contentId: string, chunkIndex: number];

/** The bytes of the fake files, as append-only chunks, optionally mirrored in IndexedDB. */
export class ContentStore {
  private readonly chunksById = new Map<string, Blob[]>();
  private readonly urlById = new Map<string, string>();

  constructor(private readonly isPersistent: boolean) {}

  /** Loads the stored contents that `contentIds` names, and deletes the others. */
  async restoreContents(contentIds: Set<string | undefined>): Promise<void> {
    const unusedKeys: ChunkKey[] = [];
    for (const [key, chunk] of await entries<ChunkKey, Blob>()) {
      const [contentId] = key;
      if (contentIds.has(contentId)) this.getChunks(contentId).push(chunk);
      else unusedKeys.push(key);
    }
    await delMany(unusedKeys);
  }

  async appendChunk(contentId: string, chunk: Blob): Promise<void> {
    const key: ChunkKey = [contentId, this.getChunks(contentId).push(chunk) - 1];
    this.urlById.delete(contentId);
    if (this.isPersistent) await set(key, chunk);
  }

  async addContent(blob: Blob): Promise<string> {
    const contentId = crypto.randomUUID();
    await this.appendChunk(contentId, blob);
    return contentId;
  }

  getBlob(contentId: string): Blob {
    return new Blob(this.getChunks(contentId));
  }

  getUrl(contentId: string): string {
    const url = this.urlById.get(contentId) ?? URL.createObjectURL(this.getBlob(contentId));
    this.urlById.set(contentId, url);
    return url;
  }

  private getChunks(contentId: string): Blob[] {
    const chunks = this.chunksById.get(contentId) ?? [];
    this.chunksById.set(contentId, chunks);
    return chunks;
  }
}
