import type { KeyValueStore } from '@/services/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  constructor(private readonly entries: Map<string, string>) {}

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async getItems(keys: string[]) {
    return keys.map((key) => this.entries.get(key) ?? null);
  }

  async setItem(key: string, value: string) {
    this.entries.set(key, value);
  }

  async removeItems(keys: string[]) {
    for (const key of keys) this.entries.delete(key);
  }
}
