import type { Settings } from '@/capture/settings';
import type { Services } from '@/services/Services';
import { createStores, type Stores } from '@/stores/createStores';
import type { TakeRecord } from '@/takes/schema';
import type { Notice } from '@/text/notices/Notice';

import { advanceTime, flushWork, resetClock } from './fakeClock';
import { storeSettings } from './storedData';
import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { generateTakes } from '../../dev/samples/generateTakes';

export interface LaunchOptions extends FakeOptions {
  /** Stored before the launch. */
  settings?: Partial<Settings>;
  /** Returns the services that the stores receive, for a test that observes or delays calls. */
  wrapServices?: (services: FakeServices) => Services;
  /** Defaults to true, as when Camera is the first screen. Takes load once the preview runs. */
  opensPreview?: boolean;
}

/** The real stores on fake services, without any screen. */
export interface TestApp extends Stores {
  services: FakeServices;
}

async function startStores(
  services: FakeServices,
  { settings, wrapServices, opensPreview = true }: LaunchOptions,
): Promise<TestApp> {
  if (settings) storeSettings(services, settings);
  const stores = createStores(wrapServices?.(services) ?? services);
  void stores.initializeStores().then(() => opensPreview && stores.previewStore.openPreview());
  await flushWork();
  return { ...stores, services };
}

/** Starts on fake timers and, unless `options` says otherwise, with every permission granted. */
export function launchStores(options: LaunchOptions = {}): Promise<TestApp> {
  resetClock();
  return startStores(createFakeServices({ permissions: 'granted', ...options }), options);
}

/** Launches on the first `takeCount` sample takes, with 10 GB free. */
export async function launchWithSamples(
  takeCount: number,
  options?: LaunchOptions,
): Promise<TestApp> {
  resetClock();
  const storage = new FakeStorage(0);
  await generateTakes(storage, takeCount);
  return launchStores({ storage, freeBytes: 10e9, ...options });
}

/** Kills `app` without letting it finish anything, and launches again on the same storage. */
export function relaunchStores(app: TestApp, options: LaunchOptions = {}): Promise<TestApp> {
  resetClock(new Date());
  return startStores(app.services.relaunchApp(options), options);
}

/** Leaves the take recording, and resolves with its id. */
export async function startTake(app: TestApp, durationMs = 2000): Promise<string> {
  await app.recorder.startRecording();
  const { takeId } = app.recordingStore.getState();
  if (takeId === null) throw new Error(`The take did not start: ${listNotices(app)[0]?.message}`);
  await advanceTime(durationMs);
  return takeId;
}

export async function launchWithActiveTake(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchStores(options);
  await startTake(app);
  return app;
}

/** Also waits for the automatic save. */
export async function stopTake(app: TestApp): Promise<void> {
  await app.recorder.stopRecording();
  await flushWork();
}

export async function recordTake(app: TestApp, durationMs = 2000): Promise<TakeRecord> {
  const takeId = await startTake(app, durationMs);
  await stopTake(app);
  return getRecord(app, takeId);
}

/** Lists what Gallery shows, newest first. */
export function listRecords(app: TestApp): readonly TakeRecord[] {
  return app.takeListStore.getState().records;
}

/** Without `takeId`, returns the newest take. */
export function getRecord(app: TestApp, takeId?: string): TakeRecord {
  const record = listRecords(app).find(({ take }) => takeId === undefined || take.id === takeId);
  if (!record) throw new Error(`The library lists no record for takeId ${takeId}`);
  return record;
}

export function listNotices(app: TestApp): Notice[] {
  return app.noticeStore.getState().queue;
}

export function listNoticeMessages(app: TestApp): string[] {
  return listNotices(app).map(({ message }) => message);
}

export function dismissNotices(app: TestApp): void {
  listNotices(app).forEach(app.noticeStore.dismissNotice);
}

export function getPhase(app: TestApp) {
  return app.recordingStore.getState().phase;
}
