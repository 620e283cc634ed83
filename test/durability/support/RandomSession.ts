import type { Scheduler } from 'fast-check';

import { ServiceScheduler } from './ServiceScheduler';
import { SINGLE_FORMAT_DEVICE } from './singleFormatDevice';
import { TrackingStorage } from './TrackingStorage';
import { metadataOnlyRenderer, type MediaRenderer } from '../../../dev/fakes/MediaRenderer';
import { advanceTime } from '../../support/fakeClock';
import {
  launchStores,
  relaunchStores,
  type LaunchOptions,
  type TestApp,
} from '../../support/launchStores';

const FINISH_TIMEOUT_MS = 15_000;

/** Makes closing a take's files, and each stage of a conversion, a scheduled task. */
function createScheduledRenderer({ waitForRelease }: ServiceScheduler): MediaRenderer {
  return {
    ...metadataOnlyRenderer,
    createTakeEncoder: () => ({ contentIds: {}, finishFiles: waitForRelease }),
    convertVideo: (_source, _container, reportProgress) =>
      waitForRelease()
        .then(() => reportProgress(0.5))
        .then(waitForRelease),
  };
}

/** One phone on which the app is launched, used and relaunched with delayed services. */
export class RandomSession {
  app: TestApp;
  readonly scheduler: ServiceScheduler;
  /** Counts the times when a take and a conversion held the codecs together. */
  codecConflictCount = 0;

  constructor(scheduler: Scheduler) {
    this.scheduler = new ServiceScheduler(scheduler);
    this.scheduler.onCall = (name) => {
      if (this.isCodecConflict(name)) this.codecConflictCount++;
    };
  }

  async launchApp(settings: LaunchOptions['settings']): Promise<void> {
    this.app = await launchStores({
      device: SINGLE_FORMAT_DEVICE,
      renderer: createScheduledRenderer(this.scheduler),
      settings,
      storage: new TrackingStorage(),
      wrapServices: this.scheduler.wrapServices,
    });
    await this.scheduler.releaseAllTasks();
  }

  async relaunchApp(): Promise<void> {
    this.app = await relaunchStores(this.app, { wrapServices: this.scheduler.wrapServices });
  }

  /** Stops any active take, and waits until all work has ended. */
  async finishWork(): Promise<void> {
    this.scheduler.clearRejections();
    await this.scheduler.releaseAllTasks();
    void this.app.recorder.stopRecording();
    await this.scheduler.releaseAllTasks();
    jest.advanceTimersByTime(FINISH_TIMEOUT_MS);
    await this.scheduler.releaseAllTasks();
  }

  /** Restores permissions, free space and thermal state, then records for one second. */
  async recordTakeInNominalState(): Promise<void> {
    const { captureEngine, permissions, storage } = this.app.services;
    permissions.applyScenario('granted');
    storage.setFreeBytes(10e9);
    void captureEngine.simulateThermalState('nominal');
    void this.app.previewStore.openPreview();
    await this.scheduler.releaseAllTasks();
    void this.app.triggerStore.toggleRecording();
    await this.scheduler.releaseAllTasks();
    await advanceTime(1000);
    await this.finishWork();
  }

  private isCodecConflict(callName: string): boolean {
    const conversionCallName = 'mediaProcessor.convertToRec709';
    if (callName === conversionCallName) return this.app.services.captureEngine.recorder !== null;
    return (
      callName === 'captureEngine.startRecording' &&
      this.scheduler.runningCallNames.has(conversionCallName)
    );
  }
}
