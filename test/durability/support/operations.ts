import { requestFileDeletion, requestTakeDeletion } from './requestDeletion';
import { advanceTime } from '../../support/fakeClock';
import {
  getRecord,
  type LaunchOptions,
  launchStores,
  launchWithActiveTake,
  listRecords,
  recordTake,
  relaunchStores,
  type TestApp,
} from '../../support/launchStores';

interface Operation {
  name: string;
  settings: LaunchOptions['settings'];
  prepareApp(options: LaunchOptions): Promise<TestApp>;
  /** Awaits no store, because a terminated app never answers. */
  startOperation(app: TestApp): void | Promise<void>;
  /** Methods that the operation must call, so that the matrix cannot pass by doing nothing. */
  expectedMethodNames: string[];
}

async function prepareActiveTake(options: LaunchOptions): Promise<TestApp> {
  const app = await launchWithActiveTake(options);
  await app.recorder.takePhoto();
  await advanceTime(1000);
  return app;
}

async function prepareFinishedTakes(options: LaunchOptions): Promise<TestApp> {
  const app = await launchStores(options);
  await recordTake(app);
  await recordTake(app);
  return app;
}

const stopRecording = (app: TestApp) => void app.recorder.stopRecording();
const openPreview = (app: TestApp) => void app.previewStore.openPreview();

export const OPERATIONS: Operation[] = [
  {
    name: 'recording',
    settings: { saveTarget: 'app' },
    prepareApp: launchStores,
    async startOperation(app) {
      void app.recorder.startRecording();
      await advanceTime(2500);
      stopRecording(app);
    },
    expectedMethodNames: ['setItem', 'createDirectory', 'startRecording', 'stopRecording'],
  },
  {
    name: 'taking a still',
    settings: { saveTarget: 'app' },
    prepareApp: prepareActiveTake,
    async startOperation(app) {
      void app.recorder.takePhoto();
      await advanceTime(500);
      stopRecording(app);
    },
    expectedMethodNames: ['captureStill', 'setItem'],
  },
  {
    name: 'finalizing an interrupted take',
    settings: { saveTarget: 'app' },
    prepareApp: prepareActiveTake,
    startOperation: (app) => app.services.captureEngine.simulateStop('call'),
    expectedMethodNames: ['probeVideo', 'setItem'],
  },
  {
    name: 'saving with target app',
    settings: { saveTarget: 'app' },
    prepareApp: prepareActiveTake,
    startOperation: stopRecording,
    expectedMethodNames: ['createThumbnail', 'setItem'],
  },
  {
    name: 'saving with target both',
    settings: { saveTarget: 'both' },
    prepareApp: prepareActiveTake,
    startOperation: stopRecording,
    expectedMethodNames: ['createAsset', 'setItem'],
  },
  {
    name: 'saving with target photos',
    settings: { saveTarget: 'photos' },
    prepareApp: prepareActiveTake,
    startOperation: stopRecording,
    expectedMethodNames: ['createAsset', 'locateAsset', 'deleteFile', 'setItem'],
  },
  {
    name: 'converting',
    settings: { saveTarget: 'app', logEnabled: true },
    prepareApp: prepareFinishedTakes,
    startOperation: (app) => void app.conversionStore.convertTake(getRecord(app).take.id),
    expectedMethodNames: ['convertToRec709', 'moveFile', 'setItem'],
  },
  {
    name: 'converting automatically with target photos',
    settings: { saveTarget: 'photos', logEnabled: true, autoConvertRec709: true },
    prepareApp: prepareActiveTake,
    startOperation: stopRecording,
    expectedMethodNames: ['convertToRec709', 'moveFile', 'createAsset', 'locateAsset'],
  },
  {
    name: 'deleting two of three takes',
    settings: { saveTarget: 'both' },
    async prepareApp(options) {
      const app = await prepareFinishedTakes(options);
      await recordTake(app);
      return app;
    },
    startOperation: (app) => requestTakeDeletion(app, listRecords(app).slice(0, 2), 'delete'),
    expectedMethodNames: ['deleteAssets', 'deleteFile', 'deleteDirectory', 'removeItems'],
  },
  {
    name: 'deleting one file',
    settings: { saveTarget: 'both' },
    prepareApp: prepareFinishedTakes,
    startOperation: (app) => requestFileDeletion(app, getRecord(app).files[0], 'delete'),
    expectedMethodNames: ['deleteAssets', 'deleteFile', 'setItem'],
  },
  {
    name: 'recovering an interrupted take',
    settings: { saveTarget: 'photos' },
    prepareApp: async (options) =>
      relaunchStores(await prepareActiveTake(options), { ...options, opensPreview: false }),
    startOperation: openPreview,
    expectedMethodNames: ['probeVideo', 'createAsset', 'deleteFile', 'setItem'],
  },
  {
    name: 'importing orphaned media',
    settings: { saveTarget: 'app' },
    async prepareApp(options) {
      const app = await prepareFinishedTakes(options);
      app.services.storage.entries.clear();
      return relaunchStores(app, { ...options, opensPreview: false });
    },
    startOperation: openPreview,
    expectedMethodNames: ['listDirectory', 'probeVideo', 'createThumbnail', 'setItem'],
  },
];
