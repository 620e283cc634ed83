import { patchTake } from './takeRecord';
import { TakeRepository } from './TakeRepository';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { buildRecord } from '../../test/support/recordBuilders';
import { rejectNextCall } from '../../test/support/serviceCalls';

/** The take's id is `minute`, so a larger id is a newer take. */
function buildRecordAt(minute) {
  const createdAt = new Date(Date.UTC(2027, 0, 8, 0, minute)).toISOString();
  return buildRecord([], { id: String(minute), createdAt });
}

/** Stores one take per minute, and returns a second repository that has loaded none of them. */
async function createRepository(minutes = []) {
  const entries = new Map();
  const keyValueStore = new FakeKeyValueStore(entries);
  const writer = new TakeRepository(keyValueStore);
  for (const minute of minutes) await writer.addRecord(buildRecordAt(minute));
  return { entries, keyValueStore, repository: new TakeRepository(keyValueStore) };
}

const listIds = (repository) => repository.store.getState().records.map(({ take }) => take.id);
const ignoreBatch = async () => {};

describe('loading', () => {
  it('reads batches of 50, newest first', async () => {
    const { repository } = await createRepository([...Array(120).keys()]);
    const batches = [];

    await repository.loadRecords(async (records) => {
      batches.push(`${records[0].take.id} to ${records.at(-1).take.id}`);
    });

    expect(batches).toEqual(['119 to 70', '69 to 20', '19 to 0']);
  });

  it('publishes each batch before it reads the next', async () => {
    const { repository } = await createRepository([...Array(120).keys()]);
    const publishedCounts = [];

    await repository.loadRecords(async () => {
      publishedCounts.push(listIds(repository).length);
    });

    expect(publishedCounts).toEqual([50, 100, 120]);
  });

  it('ignores keys that belong to no take', async () => {
    const { entries, repository } = await createRepository();
    entries.set('settings', '{}');

    await repository.loadRecords(ignoreBatch);

    expect(repository.store.getState()).toEqual({ records: [], unreadableTakeIds: [] });
  });

  it('does not report a take that this launch created', async () => {
    const { repository } = await createRepository([1]);
    await repository.addRecord(buildRecordAt(2));
    const onBatchLoaded = jest.fn();

    await repository.loadRecords(onBatchLoaded);

    expect(onBatchLoaded.mock.calls).toEqual([[[buildRecordAt(1)]]]);
  });

  it('sorts loaded takes around one that was created with the clock set back', async () => {
    const { repository } = await createRepository([3, 1]);
    await repository.addRecord(buildRecordAt(2));

    await repository.loadRecords(ignoreBatch);

    expect(listIds(repository)).toEqual(['3', '2', '1']);
  });
});

describe('writing', () => {
  async function loadRepository(minutes) {
    const fixture = await createRepository(minutes);
    await fixture.repository.loadRecords(ignoreBatch);
    return fixture;
  }

  it('uses one key per take, made of its UTC creation time and its id', async () => {
    const { entries } = await createRepository([1, 2]);

    expect([...entries.keys()]).toEqual([
      'take/2027-01-08T00:01:00.000Z/1',
      'take/2027-01-08T00:02:00.000Z/2',
    ]);
  });

  it('lists two takes with the same creation time', async () => {
    const { repository } = await loadRepository([1]);

    await repository.addRecord(patchTake(buildRecordAt(1), { id: 'other' }));

    expect(listIds(repository)).toEqual(['other', '1']);
  });

  it('applies both of two concurrent updates', async () => {
    const { repository } = await loadRepository([1]);

    await Promise.all([
      repository.updateRecord('1', (record) => patchTake(record, { fps: 24 })),
      repository.updateRecord('1', (record) => patchTake(record, { codec: 'h264' })),
    ]);

    expect(repository.findRecord('1').take).toMatchObject({ fps: 24, codec: 'h264' });
  });

  it('keeps the earlier record in memory when the write fails', async () => {
    const { keyValueStore, repository } = await loadRepository([1]);
    rejectNextCall(keyValueStore, 'setItem');

    const update = repository.updateRecord('1', (record) => patchTake(record, { fps: 24 }));

    await expect(update).rejects.toThrow('Injected rejection');
    expect(repository.findRecord('1').take.fps).toBe(30);
  });

  it('refuses a record that could not be read back', async () => {
    const { entries, repository } = await createRepository();

    const addition = repository.addRecord(patchTake(buildRecordAt(1), { durationMs: NaN }));

    await expect(addition).rejects.toThrow('durationMs');
    expect(entries.size).toBe(0);
  });

  it.each([
    [3, ['2', '1']],
    [2, ['3', '1']],
    [1, ['3', '2']],
  ])('removes take %i and no other', async (minute, expectedIds) => {
    const { repository } = await loadRepository([1, 2, 3]);

    await repository.removeRecord(buildRecordAt(minute));

    expect(listIds(repository)).toEqual(expectedIds);
  });

  it('rejects every removal that shares a failed storage call', async () => {
    const { keyValueStore, repository } = await loadRepository([1, 2]);
    rejectNextCall(keyValueStore, 'removeItems');

    const removals = [1, 2].map((minute) => repository.removeRecord(buildRecordAt(minute)));

    expect(await Promise.allSettled(removals)).toMatchObject([
      { status: 'rejected' },
      { status: 'rejected' },
    ]);
  });

  it('refuses to update a removed take', async () => {
    const { repository } = await loadRepository([1]);
    await repository.removeRecord(buildRecordAt(1));

    await expect(repository.updateRecord('1', (record) => record)).rejects.toThrow(
      'No record exists for takeId 1',
    );
  });
});
