import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createShareSheet } from './shareSheet';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn(() => ({ getFilename: async () => 'take.mov' })),
}));

const ASSET_URI = 'ph://4F1A/L0/001';

beforeEach(() => {
  copyAsync.mockImplementation(async ({ to }) => new File(to).create());
});

it('shares a local file directly', async () => {
  await createShareSheet().shareFile('file:///take.mov');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///take.mov');
});

it('shares an iOS asset as an exported file', async () => {
  await createShareSheet().shareFile(ASSET_URI);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/uuid/take.mov');
});

it('deletes the exported file after the sheet closes', async () => {
  await createShareSheet().shareFile(ASSET_URI);

  expect(Paths.cache.list()).toEqual([]);
});

it('deletes the exported file when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('sheet unavailable'));

  await expect(createShareSheet().shareFile(ASSET_URI)).rejects.toThrow('sheet unavailable');

  expect(Paths.cache.list()).toEqual([]);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createShareSheet().shareText('report');

  expect(share).toHaveBeenCalledWith({ message: 'report' });
});
