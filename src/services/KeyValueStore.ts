export interface KeyValueStore {
  /** In no defined order. */
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /**
   * Resolves with one value per key, in the order of `keys`, and with null for an absent or
   * unreadable one. Rejects only when no key can be read.
   */
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}
