import * as fc from 'fast-check';

import { RECOVERY_INVARIANTS } from './support/invariants';
import { RandomSession } from './support/RandomSession';
import { runStep, settingsArbitrary, stepArbitrary } from './support/randomSteps';
import { getRecord, listRecords, relaunchStores } from '../support/launchStores';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const SEED = 916;

jest.setTimeout(60_000 + SEQUENCE_COUNT * 1000);

/** Calls `checkSession` after each random sequence of steps, while work may still be in flight. */
function assertForSessions(checkSession, numRuns = SEQUENCE_COUNT) {
  const property = fc.asyncProperty(
    settingsArbitrary,
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    fc.scheduler(),
    async (settings, steps, scheduler) => {
      const session = new RandomSession(scheduler);
      await session.launchApp(settings);
      for (const step of steps) await runStep(session, step);
      await checkSession(session, steps);
    },
  );
  return fc.assert(property, { seed: SEED, numRuns });
}

const isRename = ({ actionName }) => actionName.startsWith('rename');

async function openEveryTake(app) {
  for (const { take } of listRecords(app)) await app.takeListStore.refreshTake(take.id);
}

describe('after random use', () => {
  it.each(Object.entries(RECOVERY_INVARIANTS))('recovery %s', (_invariant, listViolations) =>
    assertForSessions(async (session, steps) => {
      const app = await relaunchStores(session.app, { freeBytes: 10e9, renderer: undefined });
      // A launch does not look for renamed files in the directory of a finished take.
      if (steps.some(isRename)) await openEveryTake(app);
      expect(await listViolations(app)).toEqual([]);
    }),
  );

  it('the app shows a running take exactly when the engine records', () =>
    assertForSessions(async ({ app, scheduler }) => {
      await scheduler.releaseAllTasks();
      const engineTakeId = app.services.captureEngine.recorder?.request.takeId ?? null;
      expect(app.recordingStore.getState().takeId).toBe(engineTakeId);
    }));

  it('no conversion has run during a take', () =>
    assertForSessions(async (session) => {
      await session.finishWork();
      expect(session.codecConflictCount).toBe(0);
    }));

  it('every conversion ends', () =>
    assertForSessions(async (session) => {
      await session.finishWork();
      expect(session.app.conversionStore.getState().progressByTakeId).toEqual({});
    }));

  it('the library holds no file twice, unless a save was cut off before its record', () =>
    assertForSessions(async (session, steps) => {
      fc.pre(
        !steps.some(
          ({ actionName, argument }) =>
            actionName === 'relaunchApp' || argument === 'keyValueStore.setItem',
        ),
      );
      await session.finishWork();
      const assets = [...session.app.services.storage.assets.values()];
      const contents = assets.map(({ contentId, sizeBytes }) => `${contentId} ${sizeBytes}`);
      expect(contents).toEqual([...new Set(contents)]);
    }));

  it('the next take is complete', () =>
    assertForSessions(async (session) => {
      await session.finishWork();
      const createdAt = new Date().toISOString();
      await session.recordTakeInNominalState();
      expect(getRecord(session.app).take).toMatchObject({ createdAt, status: 'complete' });
    }));
});

it('generates sequences that reach every status and every kind of file', async () => {
  const values = new Set();

  await assertForSessions(async (session) => {
    await session.finishWork();
    for (const { take, files } of listRecords(session.app)) {
      values.add(take.status);
      for (const { kind, localPath } of files) values.add(localPath ? kind : 'libraryOnly');
    }
  }, 60);

  expect([...values]).toEqual(
    expect.arrayContaining(['complete', 'partial', 'failed', 'photo', 'converted', 'libraryOnly']),
  );
});
