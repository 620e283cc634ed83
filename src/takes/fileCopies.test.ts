import { findFileCopies } from './fileCopies';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildVideo } from '../../test/support/recordBuilders';

const VIDEO = buildVideo('vertical', { localPath: 'take/vertical.mov', photoLibraryId: 'asset' });

function createServicesWithBothCopies() {
  const services = createFakeServices({ permissions: 'granted' });
  const storedFile = { sizeBytes: 1, modifiedAtMs: 0, media: null };
  services.storage.writeFile('take/vertical.mov', storedFile);
  services.storage.writeAsset('asset', storedFile);
  return services;
}

describe('findFileCopies', () => {
  it('opens the local file when both copies exist', async () => {
    expect(await findFileCopies(createServicesWithBothCopies(), VIDEO)).toEqual({
      location: { state: 'available', uri: 'file:///app/Documents/take/vertical.mov' },
      hasLocalCopy: true,
      hasLibraryCopy: true,
    });
  });

  it('opens the asset when the local file is gone', async () => {
    const services = createServicesWithBothCopies();
    services.storage.deletePath('take/vertical.mov');
    expect(await findFileCopies(services, VIDEO)).toEqual({
      location: { state: 'available', uri: 'ph://asset' },
      hasLocalCopy: false,
      hasLibraryCopy: true,
    });
  });

  it('reports no library copy when the asset is gone', async () => {
    const services = createServicesWithBothCopies();
    services.storage.deleteAsset('asset');
    expect((await findFileCopies(services, VIDEO)).hasLibraryCopy).toBe(false);
  });

  it('opens the local file when the library rejects', async () => {
    const services = createServicesWithBothCopies();
    jest.spyOn(services.photoLibrary, 'locateAsset').mockRejectedValue(new Error('Simulated'));
    expect((await findFileCopies(services, VIDEO)).location.state).toBe('available');
  });

  it('reports a file as unreadable, not missing, when its lookup rejects', async () => {
    const services = createServicesWithBothCopies();
    jest.spyOn(services.fileStore, 'getFileInfo').mockRejectedValue(new Error('Simulated'));
    expect((await findFileCopies(services, VIDEO)).location.state).toBe('unreadable');
  });
});
