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

it('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createKeyValueStore().setItem('key', 'value')).rejects.toThrow('disk is full');
});
