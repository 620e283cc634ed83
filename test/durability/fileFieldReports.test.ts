import { locateFile } from '@/takes/locateFile';
import { formatBytes, formatDuration } from '@/text/formatters';

import { flushWork } from '../support/fakeClock';
import {
  getRecord,
  launchStores,
  launchWithActiveTake,
  listNoticeMessages,
  listRecords,
  recordTake,
  relaunchStores,
  startTake,
  stopTake,
} from '../support/launchStores';
import { rejectNextCall, suspendCalls } from '../support/serviceCalls';
import { listLocalNames, listStoredRecords, ORIGINAL_VIDEO_NAMES } from '../support/storedData';

// Each block names the GitHub issue in which another camera app or library showed the fault.

describe('a relaunch with another document directory (expo/expo#4261)', () => {
  it('plays every file from the new directory', async () => {
    const firstLaunch = await launchStores({ documentDirectory: 'file:///old/Documents/' });
    await recordTake(firstLaunch);

    const app = await relaunchStores(firstLaunch, { documentDirectory: 'file:///new/Documents/' });

    const location = { state: 'available', uri: expect.stringContaining('file:///new/') };
    const locations = getRecord(app).files.map((file) => locateFile(app.services, file));
    expect(await Promise.all(locations)).toEqual([location, location]);
  });

  it('finds no absolute path in any record', async () => {
    const app = await launchWithActiveTake({
      settings: { logEnabled: true, autoConvertRec709: true },
    });
    await app.recorder.takePhoto();

    await stopTake(app);

    const json = JSON.stringify(listStoredRecords(app));
    expect(json).toContain('"localPath":"Takes/');
    expect(json).not.toContain('Documents');
  });
});

describe('a library that rejects only the vertical file (react-native-cameraroll#186)', () => {
  async function launchWithRejectedVertical(saveTarget = 'photos') {
    const app = await launchStores({ settings: { saveTarget } });
    rejectNextCall(app.services.photoLibrary, 'createAsset');
    await recordTake(app);
    return app;
  }

  it('keeps the local copy of that file', async () => {
    expect(listLocalNames(await launchWithRejectedVertical())).toEqual(['vertical.mov']);
  });

  it('is reported in a banner', async () => {
    expect(listNoticeMessages(await launchWithRejectedVertical())).toEqual([
      'Photos didn’t accept 1 file. Try Save to Photos again.',
    ]);
  });

  it.each(['photos', 'both'])(
    'holds each video once after a retry with target %s',
    async (target) => {
      const app = await launchWithRejectedVertical(target);

      await app.mediaActionStore.exportToLibrary([{ takeId: getRecord(app).take.id }]);

      const widths = [...app.services.storage.assets.values()].map(({ media }) => media.width);
      expect(widths).toEqual([3024, 2268]);
    },
  );
});

describe('a truncated file whose thumbnail fails (mirsadm/motioncam#42)', () => {
  /** The damaged take's horizontal file is unplayable, and its vertical file has no thumbnail. */
  async function launchWithDamagedTake() {
    const app = await launchStores({ settings: { saveTarget: 'app' } });
    const intactRecord = await recordTake(app);
    app.services.setFault('one-file-invalid');
    rejectNextCall(app.services.mediaProcessor, 'createThumbnail');
    const damagedId = (await recordTake(app)).take.id;
    return { app: await relaunchStores(app, { freeBytes: 0 }), intactRecord, damagedId };
  }

  it('hides neither its own take nor another', async () => {
    const { app, intactRecord } = await launchWithDamagedTake();

    expect(listRecords(app)).toMatchObject([{ files: [{ thumbnailPath: null }] }, intactRecord]);
  });

  it('is deleted with its take while full storage rejects every write', async () => {
    const { app, intactRecord, damagedId } = await launchWithDamagedTake();
    jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await app.mediaActionStore.deleteMedia([{ takeId: damagedId }], 'keep');

    expect(listStoredRecords(app)).toEqual([intactRecord]);
    expect(listLocalNames(app)).toEqual(ORIGINAL_VIDEO_NAMES);
  });
});

describe('a file above 4 GiB and one hour (anonfaded/FadCam#262)', () => {
  async function launchWithLongTake() {
    const app = await launchWithActiveTake({ settings: { logEnabled: true, saveTarget: 'app' } });
    const releaseFinalization = suspendCalls(app.services.fileStore, 'getFileInfo');
    await stopTake(app);
    const { storage } = app.services;
    for (const [path, file] of storage.files) {
      const media = { ...file.media, durationMs: 3_725_000 };
      storage.writeFile(path, { ...file, sizeBytes: 15_000_000_001, media });
    }
    await releaseFinalization();
    return relaunchStores(app);
  }

  it('keeps and shows its size', async () => {
    const [{ sizeBytes }] = getRecord(await launchWithLongTake()).files;

    expect([sizeBytes, formatBytes(sizeBytes)]).toEqual([15_000_000_001, '15 GB']);
  });

  it('shows its duration with hours', async () => {
    const { take } = getRecord(await launchWithLongTake());

    expect(formatDuration(take.durationMs)).toBe('1:02:05');
  });

  it('converts with progress from 0 to 1, even when the engine overshoots', async () => {
    const app = await launchWithLongTake();
    const takeId = getRecord(app).take.id;
    const fractions = [];
    jest
      .spyOn(app.services.mediaProcessor, 'convertToRec709')
      .mockImplementation(async (_request, _lut, onProgress) => {
        for (const fraction of [-0.4, 1.7]) {
          onProgress(fraction);
          fractions.push(app.conversionStore.getState().progressByTakeId[takeId]);
        }
      });

    await app.conversionStore.convertTake(takeId);

    expect(fractions).toEqual([0, 0.5, 0.5, 1]);
  });
});

// Camera's own lock needs the screen, and is tested in test/screens/keepAwake.test.tsx.
describe('no touches during a long conversion (react-native-vision-camera#1177)', () => {
  async function launchWithRunningConversion() {
    const app = await launchStores({ settings: { logEnabled: true, autoConvertRec709: true } });
    app.services.mediaProcessor.suspendConversion();
    await recordTake(app);
    return app;
  }

  function failConversion({ services }) {
    services.setFault('conversion-error');
    services.mediaProcessor.resumeConversion();
  }

  it('leave the screen awake', async () => {
    const app = await launchWithRunningConversion();

    expect([...app.services.display.keepAwakeTags]).toEqual(['conversion']);
  });

  it.each([
    ['succeeds', (app) => app.services.mediaProcessor.resumeConversion()],
    ['fails', failConversion],
    ['is cancelled', (app) => app.conversionStore.cancelConversion(getRecord(app).take.id)],
    ['is preempted by a take', startTake],
  ])('let the screen sleep once the conversion %s', async (_description, endConversion) => {
    const app = await launchWithRunningConversion();

    await endConversion(app);
    await flushWork();

    expect([...app.services.display.keepAwakeTags]).toEqual([]);
  });
});
