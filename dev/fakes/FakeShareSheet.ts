import type { ShareSheet } from '@/services/ShareSheet';

import type { FakeFileStore } from './FakeFileStore';

export class FakeShareSheet implements ShareSheet {
  readonly sharedUris: string[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async shareFile(uri: string) {
    if (!this.fileStore.readUri(uri)) throw new Error(`uri ${uri} does not exist`);
    this.sharedUris.push(uri);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}
