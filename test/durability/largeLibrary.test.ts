import { FaultInjector } from './support/FaultInjector';
import { flushWork } from '../support/fakeClock';
import {
  getRecord,
  launchWithSamples,
  listRecords,
  recordTake,
  startTake,
} from '../support/launchStores';

// A service call crosses to native code on a phone, so these tests count calls instead of time.

async function launchWithCallLog(takeCount) {
  const callLog = new FaultInjector();
  callLog.enableFault();
  const app = await launchWithSamples(takeCount, { wrapServices: callLog.wrapServices });
  return { app, callNames: callLog.callNames };
}

async function loadTakes(takeCount) {
  const launch = await launchWithCallLog(takeCount);
  while (launch.app.takeListStore.getState().loadStatus === 'loading') await flushWork();
  return launch;
}

async function listCallNames(takeCount, runAction) {
  const { app, callNames } = await loadTakes(takeCount);
  const startIndex = callNames.length;
  await runAction(app);
  return callNames.slice(startIndex);
}

/** Returns a set that collects each listed record whose contents are read from now on. */
function trackRecordReads(app) {
  const readRecords = new Set();
  for (const record of listRecords(app)) {
    for (const [key, value] of Object.entries(record)) {
      Object.defineProperty(record, key, {
        get() {
          readRecords.add(record);
          return value;
        },
      });
    }
  }
  return readRecords;
}

const ACTIONS = [
  { name: 'recording and saving a take', runAction: (app) => recordTake(app) },
  {
    name: 'opening the oldest take',
    runAction: (app) => app.takeListStore.refreshTake(listRecords(app).at(-1).take.id),
  },
  {
    name: 'deleting a take',
    runAction: (app) =>
      app.mediaActionStore.deleteMedia([{ takeId: getRecord(app).take.id }], 'delete'),
  },
];

describe.each(ACTIONS)('$name', ({ runAction }) => {
  it('makes the same service calls among 1,200 takes as among 12', async () => {
    expect(await listCallNames(1200, runAction)).toEqual(await listCallNames(12, runAction));
  });

  it('reads at most 20 of 1,200 records', async () => {
    const { app } = await loadTakes(1200);
    const readRecords = trackRecordReads(app);

    await runAction(app);

    expect(readRecords.size).toBeLessThanOrEqual(20);
  });
});

it('imports a file by reading at most 20 of 1,200 records', async () => {
  const { app } = await loadTakes(1200);
  const { take, files } = getRecord(app);
  const { storage } = app.services;
  const video = { ...storage.files.get(files[0].localPath), sizeBytes: 123 };
  storage.writeFile(`${take.directoryPath}/Tallwide-20200101-120000-vertical.mov`, video);
  const readRecords = trackRecordReads(app);

  await app.takeListStore.refreshTake(take.id);

  expect(listRecords(app)).toHaveLength(1201);
  expect(readRecords.size).toBeLessThanOrEqual(20);
});

it('removes the records of 500 takes in at most 100 storage calls', async () => {
  const { app, callNames } = await loadTakes(500);
  const selections = listRecords(app).map(({ take }) => ({ takeId: take.id }));

  await app.mediaActionStore.deleteMedia(selections, 'keep');

  expect(app.services.storage.entries.size).toBe(0);
  const removalCalls = callNames.filter((name) => name === 'keyValueStore.removeItems');
  expect(removalCalls.length).toBeLessThanOrEqual(100);
});

describe('a launch', () => {
  it('makes the same calls for 5,000 takes as for 12, apart from batch reads', async () => {
    const listOtherCalls = async (takeCount) =>
      (await loadTakes(takeCount)).callNames.filter((name) => name !== 'keyValueStore.getItems');

    expect(await listOtherCalls(5000)).toEqual(await listOtherCalls(12));
  });

  it('starts the camera before it lists any take', async () => {
    const { callNames } = await loadTakes(12);

    expect(callNames.filter((name) => /startPreview|getAllKeys/.test(name))).toEqual([
      'captureEngine.startPreview',
      'keyValueStore.getAllKeys',
    ]);
  });

  it('suspends loading for the duration of a take', async () => {
    const { app } = await launchWithCallLog(1200);
    const loadedCount = listRecords(app).length;

    await startTake(app);

    expect(loadedCount).toBeLessThan(1200);
    expect(listRecords(app)).toHaveLength(loadedCount);
  });
});
