import storedData from './fixtures/storedDataV1.json';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { getRecord, launchStores, listRecords } from '../support/launchStores';

// The fixture is what format version 1 stores on a phone in UTC+05:45, and every later release must
// open it. Never edit it: a new format version gets a fixture of its own.

const { settings, preferences, ...recordsByKey } = storedData;
const [interruptedRecord, ...finishedRecords] = Object.values(recordsByKey).reverse();

function createStorage() {
  const storage = new FakeStorage(10e9);
  for (const [key, value] of Object.entries(storedData))
    storage.entries.set(key, JSON.stringify(value));
  return storage;
}

it('opens every setting', async () => {
  const app = await launchStores({ storage: createStorage(), opensPreview: false });

  expect(app.settingsStore.getState()).toMatchObject(settings);
});

it('opens every preference', async () => {
  const app = await launchStores({ storage: createStorage() });

  expect(app.preferenceStore.getState()).toMatchObject(preferences);
});

it('opens every field of the four finished takes', async () => {
  const app = await launchStores({ storage: createStorage() });

  expect(finishedRecords).toHaveLength(4);
  expect(listRecords(app).slice(1)).toMatchObject(finishedRecords);
});

it('finds the video of the take that was recording', async () => {
  const storage = createStorage();
  const localPath = `${interruptedRecord.take.directoryPath}/Tallwide-20270108-174517-vertical.mp4`;
  const media = { type: 'video', width: 2040, height: 3628, durationMs: 2000 };
  storage.writeFile(localPath, { sizeBytes: 5_000_000, modifiedAtMs: 0, media });

  const app = await launchStores({ storage });

  expect(getRecord(app, interruptedRecord.take.id)).toMatchObject({
    take: { status: 'partial', stopReason: 'recovered', durationMs: 2000 },
    files: [{ kind: 'vertical', localPath }],
  });
});
