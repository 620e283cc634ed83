import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';

/** One unreadable value rejects a whole `multiGet`, which would hide every take in its batch. */
async function getItemsSeparately(keys: string[], batchError: unknown): Promise<(string | null)[]> {
  const results = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
  if (results.every(({ status }) => status === 'rejected')) throw batchError;
  return results.map((result) => (result.status === 'fulfilled' ? result.value : null));
}

export function createKeyValueStore(): KeyValueStore {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    getItems: (keys) =>
      AsyncStorage.multiGet(keys).then(
        (pairs) => pairs.map(([, value]) => value ?? null),
        (error) => getItemsSeparately(keys, error),
      ),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
