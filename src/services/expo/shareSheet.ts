import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../ShareSheet';
import { deleteIfPresent } from './deleteIfPresent';

// The sheet would share a `ph://` URI as a link. Only `copyAsync` can export its file.
async function shareIosAsset(assetUri: string): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, randomUUID());
  exportDirectory.create();
  try {
    const exportedFile = new File(exportDirectory, await new Asset(assetUri).getFilename());
    await copyAsync({ from: assetUri, to: exportedFile.uri });
    await shareAsync(exportedFile.uri);
  } finally {
    deleteIfPresent(exportDirectory);
  }
}

export function createShareSheet(): ShareSheet {
  return {
    shareFile: (uri) => (uri.startsWith('ph://') ? shareIosAsset(uri) : shareAsync(uri)),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
