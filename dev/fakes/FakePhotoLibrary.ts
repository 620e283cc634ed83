import { hasAccess, hasReadAccess } from '@/services/Permissions';
import type { AssetLocation, PhotoLibrary } from '@/services/PhotoLibrary';

import type { FakePhone } from './FakePhone';

export class FakePhotoLibrary implements PhotoLibrary {
  /** The user's answer to the system's deletion prompt. */
  isDeletionDeclined = false;

  constructor(private readonly phone: FakePhone) {}

  async createAsset(uri: string) {
    const { fault, fileStore, permissions, storage } = this.phone;
    const file = fileStore.readUri(uri);
    if (!hasAccess(permissions.getStatus('library'))) throw new Error('Library access is missing');
    if (!file?.media) throw new Error(`uri ${uri} is not a readable video or image`);
    if (file.sizeBytes > storage.getFreeBytes()) {
      throw new Error(`sizeBytes ${file.sizeBytes} exceeds freeBytes ${storage.getFreeBytes()}`);
    }
    if (fault === 'library-save-error') throw new Error(`Simulated fault ${fault}`);

    const assetId = `asset-${storage.generateUuid()}`;
    storage.writeAsset(assetId, { ...file });
    return assetId;
  }

  async locateAsset(assetId: string): Promise<AssetLocation> {
    this.assertReadAccess();
    const asset = this.phone.storage.assets.get(assetId);
    if (!asset) return { state: 'missing' };
    if (asset.isInCloud) return { state: 'inCloud' };
    return { state: 'available', uri: this.phone.fileStore.getAssetUri(assetId) };
  }

  async deleteAssets(assetIds: string[]) {
    this.assertReadAccess();
    if (this.isDeletionDeclined) return 'declined';
    assetIds.forEach((assetId) => this.phone.storage.deleteAsset(assetId));
    return 'deleted';
  }

  private assertReadAccess(): void {
    const status = this.phone.permissions.getStatus('library');
    if (!hasReadAccess(status)) throw new Error(`Library access ${status.state} forbids reading`);
  }
}
