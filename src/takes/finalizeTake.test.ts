import {
  getPhase,
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNotices,
  recordTake,
  startTake,
  stopTake,
} from '../../test/support/launchStores';
import { rejectNextCall, suspendCalls } from '../../test/support/serviceCalls';
import {
  listLocalNames,
  listStoredRecords,
  ORIGINAL_VIDEO_NAMES,
} from '../../test/support/storedData';

it('stores a complete take with the probed size of each video', async () => {
  const app = await launchWithActiveTake();

  await stopTake(app);

  expect(listStoredRecords(app)).toMatchObject([
    {
      take: { status: 'complete', stopReason: 'user', durationMs: 2000 },
      files: [
        { kind: 'vertical', width: 2268, height: 4032 },
        { kind: 'horizontal', width: 3024, height: 1700 },
      ],
    },
  ]);
});

it('stays in phase finalizing until the files are probed', async () => {
  const app = await launchWithActiveTake();
  suspendCalls(app.services.mediaProcessor, 'probeVideo');

  await stopTake(app);

  expect(getPhase(app)).toBe('finalizing');
});

it('marks a take partial when only the vertical file is valid', async () => {
  const app = await launchStores({ fault: 'one-file-invalid' });

  expect(await recordTake(app)).toMatchObject({
    take: { status: 'partial' },
    files: [{ kind: 'vertical' }],
  });
});

it('says which video of a partial take is saved', async () => {
  const app = await launchStores({ fault: 'one-file-invalid' });

  await recordTake(app);

  expect(listNotices(app)).toMatchObject([{ message: 'Only the vertical video is saved.' }]);
});

it('keeps both videos of a take that a writer error has failed', async () => {
  const app = await launchWithActiveTake({ fault: 'writer-error' });

  expect(getRecord(app)).toMatchObject({
    take: { status: 'failed' },
    files: [{ kind: 'vertical' }, { kind: 'horizontal' }],
  });
});

it('returns to phase idle with a notice when the record cannot be written', async () => {
  const app = await launchWithActiveTake();
  rejectNextCall(app.services.keyValueStore, 'setItem');

  await stopTake(app);

  expect(getPhase(app)).toBe('idle');
  expect(listNotices(app)).toMatchObject([{ title: 'Couldn’t finish saving' }]);
});

it('recovers a take whose record could not be written when the take is opened', async () => {
  const app = await launchWithActiveTake();
  rejectNextCall(app.services.keyValueStore, 'setItem');
  await stopTake(app);

  await app.takeListStore.refreshTake(getRecord(app).take.id);

  expect(getRecord(app)).toMatchObject({
    take: { status: 'partial' },
    files: [{ kind: 'vertical' }, { kind: 'horizontal' }],
  });
});

it('keeps the files of a take that had frames when no probe finds a video', async () => {
  const app = await launchWithActiveTake();
  jest.spyOn(app.services.mediaProcessor, 'probeVideo').mockResolvedValue(null);

  await stopTake(app);

  expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
});

it('keeps the photo of a take that was stopped before its first frame', async () => {
  const app = await launchStores();
  await startTake(app, 0);
  await app.recorder.takePhoto();

  await stopTake(app);

  expect(listLocalNames(app)).toEqual(['photo1-horizontal.jpg', 'photo1-vertical.jpg']);
});
