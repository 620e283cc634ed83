import { generateTakes } from './generateTakes';
import { resetClock } from '../../test/support/fakeClock';
import { launchStores, listNotices, listRecords } from '../../test/support/launchStores';
import { FakeStorage } from '../fakes/FakeStorage';

async function launchWithTakes(takeCount) {
  resetClock();
  const storage = new FakeStorage(1e12);
  await generateTakes(storage, takeCount);
  return launchStores({ storage });
}

it.each([0, 1, 30])('generates %d takes that the app lists', async (takeCount) => {
  expect(listRecords(await launchWithTakes(takeCount))).toHaveLength(takeCount);
});

it('numbers the takes from the newest, across cycles', async () => {
  const records = listRecords(await launchWithTakes(30));
  expect(records[13].take.id).toBe('00000000-0000-4000-8000-000000000013');
});

it('leaves nothing for recovery to report', async () => {
  expect(listNotices(await launchWithTakes(12))).toEqual([]);
});
