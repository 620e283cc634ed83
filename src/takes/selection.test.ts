import { listSelectedFiles, type MediaSelection } from './selection';
import { TakeRepository } from './TakeRepository';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { buildRecord } from '../../test/support/recordBuilders';

async function listSelectedIds(selection: MediaSelection) {
  const repository = new TakeRepository(new FakeKeyValueStore(new Map()));
  await repository.addRecord(buildRecord());
  return listSelectedFiles(repository, selection).map(({ id }) => id);
}

describe('listSelectedFiles', () => {
  it('lists every file when fileIds is absent', async () => {
    expect(await listSelectedIds({ takeId: 'take' })).toEqual(['vertical', 'horizontal']);
  });

  it('lists no file when fileIds is empty', async () => {
    expect(await listSelectedIds({ takeId: 'take', fileIds: [] })).toEqual([]);
  });

  it('skips a file that the take no longer has', async () => {
    const selection = { takeId: 'take', fileIds: ['deleted', 'horizontal'] };
    expect(await listSelectedIds(selection)).toEqual(['horizontal']);
  });

  it('lists no file of an unknown take', async () => {
    expect(await listSelectedIds({ takeId: 'unknown' })).toEqual([]);
  });
});
