import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns one value per key, with null for an absent key', async () => {
  const store = createKeyValueStore();
  await store.setItem('first', '1');
  await store.setItem('second', '2');

  expect(await store.getItems(['second', 'absent', 'first'])).toEqual(['2', null, '1']);
});

it('returns the other values of a batch when one is unreadable', async () => {
  const store = createKeyValueStore();
  await store.setItem('readable', '1');
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('row is too big'));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('row is too big'));

  expect(await store.getItems(['unreadable', 'readable'])).toEqual([null, '1']);
});

it('rejects when no value of a batch is readable', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database is locked'));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(createKeyValueStore().getItems(['key'])).rejects.toThrow('database is locked');
});

it('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createKeyValueStore().setItem('key', 'value')).rejects.toThrow('disk is full');
});
