import * as fc from 'fast-check';

import { SAVE_TARGETS } from '@/capture/settings';
import { STOP_REASONS } from '@modules/capture-engine/contract';

import type { RandomSession } from './RandomSession';
import { requestFileDeletion, requestTakeDeletion } from './requestDeletion';
import { flushPromises } from '../../support/fakeClock';
import { listRecords } from '../../support/launchStores';
import { movePath } from '../../support/storedData';

interface Action {
  weight: number;
  argument?: fc.Arbitrary<unknown>;
  /** Returns a promise only for its own work, never for a store's. */
  runAction(session: RandomSession, argument): void | Promise<void>;
}

export const settingsArbitrary = fc.record({
  saveTarget: fc.constantFrom(...SAVE_TARGETS),
  logEnabled: fc.boolean(),
  autoConvertRec709: fc.boolean(),
});

const REJECTABLE_CALL_NAMES = [
  ...['startRecording', 'stopRecording', 'pauseRecording', 'captureStill'].map(
    (name) => `captureEngine.${name}`,
  ),
  ...['probeVideo', 'createThumbnail', 'convertToRec709'].map((name) => `mediaProcessor.${name}`),
  ...['getFileInfo', 'listDirectory', 'moveFile', 'deleteFile'].map((name) => `fileStore.${name}`),
  ...['setItem', 'removeItems'].map((name) => `keyValueStore.${name}`),
  ...['createAsset', 'locateAsset'].map((name) => `photoLibrary.${name}`),
];

/** An action in Gallery or Files. It is skipped during a take, an export or a deletion. */
function createTakeAction(weight: number, runAction): Action {
  return {
    weight,
    argument: fc.record({
      takeIndex: fc.nat(3),
      fileIndex: fc.nat(5),
      libraryCopies: fc.constantFrom('keep', 'delete'),
    }),
    runAction({ app }, { takeIndex, fileIndex, libraryCopies }) {
      const records = listRecords(app);
      const record = records[takeIndex % records.length];
      const isBusy =
        app.recordingStore.getState().takeId || app.mediaActionStore.getState().runningAction;
      if (!record || isBusy) return;
      const file = record.files[fileIndex % record.files.length];
      runAction(app, { record, takeId: record.take.id, file, libraryCopies });
    },
  };
}

const ACTIONS: Record<string, Action> = {
  pressRecord: { weight: 14, runAction: ({ app }) => void app.triggerStore.toggleRecording() },
  pressPause: { weight: 2, runAction: ({ app }) => void app.recorder.togglePause() },
  pressShutter: { weight: 3, runAction: ({ app }) => void app.recorder.takePhoto() },
  changeSettings: {
    weight: 1,
    argument: settingsArbitrary,
    runAction: ({ app }, settings) => app.setupStore.changeSettings(settings),
  },
  reopenCamera: { weight: 1, runAction: ({ app }) => void app.previewStore.restartPreview() },
  openTake: createTakeAction(2, (app, { takeId }) => app.takeListStore.refreshTake(takeId)),
  exportTake: createTakeAction(2, (app, { takeId }) =>
    app.mediaActionStore.exportToLibrary([{ takeId }]),
  ),
  convertTake: createTakeAction(2, (app, { takeId }) => app.conversionStore.convertTake(takeId)),
  cancelConversion: createTakeAction(2, (app, { takeId }) =>
    app.conversionStore.cancelConversion(takeId),
  ),
  deleteTakeAndOlderTakes: createTakeAction(1, (app, { record, libraryCopies }) =>
    requestTakeDeletion(
      app,
      listRecords(app).slice(listRecords(app).indexOf(record)),
      libraryCopies,
    ),
  ),
  deleteFile: createTakeAction(
    3,
    (app, { file, libraryCopies }) => file && requestFileDeletion(app, file, libraryCopies),
  ),
  renameFile: createTakeAction(1, (app, { file }) => {
    if (file?.localPath)
      movePath(
        app,
        file.localPath,
        file.localPath.replace(/\.\w+$/, ` ${app.services.generateUuid()}$&`),
      );
  }),
  renameDirectory: createTakeAction(1, (app, { record }) =>
    movePath(app, record.take.directoryPath, `Takes/${app.services.generateUuid()}`),
  ),
  stopEngine: {
    weight: 3,
    argument: fc.constantFrom(...STOP_REASONS),
    runAction: ({ app }, stopReason) => void app.services.captureEngine.simulateStop(stopReason),
  },
  interruptCamera: {
    weight: 1,
    runAction({ app }) {
      void app.services.captureEngine.simulatePreviewState('interrupted');
      void app.services.captureEngine.simulatePreviewState('running');
    },
  },
  changeThermalState: {
    weight: 1,
    argument: fc.constantFrom('nominal', 'serious', 'critical'),
    runAction: ({ app }, state) => void app.services.captureEngine.simulateThermalState(state),
  },
  changePermission: {
    weight: 2,
    argument: fc.constantFrom(
      ['library', 'granted'],
      ['library', 'limited'],
      ['library', 'addOnly'],
      ['library', 'denied'],
      ['microphone', 'granted'],
      ['microphone', 'denied'],
    ),
    runAction({ app }, [kind, state]) {
      app.services.permissions.setStatus(kind, state);
      void app.permissionStore.refreshPermissions();
    },
  },
  changeFreeBytes: {
    weight: 2,
    argument: fc.constantFrom(10e9, 1e9, 500e6, 201e6, 0),
    runAction: ({ app }, freeBytes) => app.services.storage.setFreeBytes(freeBytes),
  },
  rejectNextCall: {
    weight: 4,
    argument: fc.constantFrom(...REJECTABLE_CALL_NAMES),
    runAction: ({ scheduler }, name) => scheduler.rejectNextCall(name),
  },
  relaunchApp: { weight: 1, runAction: (session) => session.relaunchApp() },
};

/** A step is one action, then the release of `taskCount` delayed tasks, then `elapsedMs` of time. */
export const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([actionName, { weight, argument }]) => ({
    weight,
    arbitrary: fc.record({
      actionName: fc.constant(actionName),
      argument: argument ?? fc.constant(null),
      taskCount: fc.oneof(fc.nat(8), fc.nat(60), fc.nat(200)),
      elapsedMs: fc.constantFrom(1000, 0, 250, 2000, 15_000),
    }),
  })),
);

export async function runStep(
  session: RandomSession,
  { actionName, argument, taskCount, elapsedMs },
): Promise<void> {
  await ACTIONS[actionName].runAction(session, argument);
  await session.scheduler.releaseTasks(taskCount);
  jest.advanceTimersByTime(elapsedMs);
  await flushPromises();
}
