import type { Scheduler } from 'fast-check';

import type { Services } from '@/services/Services';

import { createPendingPromise, interceptServices } from './interceptServices';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { flushPromises, flushWork } from '../../support/fakeClock';

/** Native code runs these calls in call order. Only their responses can be reordered. */
const ORDERED_CALL_PATTERN =
  /^(captureEngine|display|keyValueStore)\.|\.(convertToRec709|cancelConversion)$/;

/** Holds service calls, responses and `recordingFinished` until `scheduler` releases them. */
export class ServiceScheduler {
  /** Receives each call's name at the moment when the call takes effect. */
  onCall = (_name: string) => {};
  /** Names of the calls that have taken effect and whose work has not ended. */
  readonly runningCallNames = new Set<string>();
  private readonly rejectedCallNames = new Set<string>();
  private currentServices: FakeServices | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  /** Never resolves when the app is relaunched first. */
  waitForRelease = async (): Promise<void> => {
    const services = this.currentServices;
    await this.scheduler.schedule(Promise.resolve());
    if (this.currentServices !== services) await createPendingPromise();
  };

  /** Terminates the launch that received the previous services. */
  wrapServices = (services: FakeServices): Services => {
    this.currentServices = services;
    this.runningCallNames.clear();
    const { waitForRelease } = this;
    const { captureEngine } = services;
    const addListener = captureEngine.addListener.bind(captureEngine);
    captureEngine.addListener = (eventName, listener) =>
      eventName === 'recordingFinished'
        ? addListener(eventName, (result) => waitForRelease().then(() => listener(result)))
        : addListener(eventName, listener);

    return interceptServices(services, async (name, invokeCall) => {
      if (!ORDERED_CALL_PATTERN.test(name)) await waitForRelease();
      return this.runCall(name, invokeCall).finally(waitForRelease);
    });
  };

  rejectNextCall(name: string): void {
    this.rejectedCallNames.add(name);
  }

  clearRejections(): void {
    this.rejectedCallNames.clear();
  }

  async releaseTasks(maxTaskCount: number): Promise<void> {
    await flushPromises();
    for (let count = 0; count < maxTaskCount && this.scheduler.count() > 0; count++) {
      await this.scheduler.waitNext(1);
      await flushPromises();
    }
  }

  async releaseAllTasks(): Promise<void> {
    do {
      await this.releaseTasks(Infinity);
      await flushWork();
    } while (this.scheduler.count() > 0);
  }

  private async runCall(name: string, invokeCall: () => Promise<unknown>): Promise<unknown> {
    if (this.rejectedCallNames.delete(name)) throw new Error(`Injected rejection of ${name}`);
    this.onCall(name);
    this.runningCallNames.add(name);
    return invokeCall().finally(() => this.runningCallNames.delete(name));
  }
}
