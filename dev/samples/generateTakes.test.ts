import { launchWithSamples, listNotices, listRecords } from '../../test/support/launchStores';

it.each([0, 1, 30])('generates %d takes that the app lists', async (takeCount) => {
  expect(listRecords(await launchWithSamples(takeCount))).toHaveLength(takeCount);
});

it('numbers the takes from the newest, across cycles', async () => {
  const records = listRecords(await launchWithSamples(30));
  expect(records[13].take.id).toBe('00000000-0000-4000-8000-000000000013');
});

it('leaves nothing for recovery to report', async () => {
  expect(listNotices(await launchWithSamples(12))).toEqual([]);
});
