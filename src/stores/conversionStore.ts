import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { clampValue } from '@/capture/clamp';
import { convertVideo } from '@/takes/convertVideo';
import { reconcileTake } from '@/takes/reconcileTake';
import type { TakeContext } from '@/takes/TakeContext';
import { listConvertibleVideos } from '@/takes/takeRecord';

import type { NoticeStore } from './noticeStore';
import { waitUntilIdle, type RecordingStore } from './recordingStore';
import { createStoreView } from './storeView';

interface ConversionState {
  /** From 0 to 1, for each take that is converting or queued. */
  progressByTakeId: Partial<Record<string, number>>;
}

interface ConversionJob {
  takeId: string;
  /** `preempted`: a recording has stopped the job, which runs again after the take. */
  state: 'queued' | 'running' | 'preempted' | 'cancelled';
  completion: Promise<void>;
}

/** Converts log takes to Rec.709 one at a time, and never during a recording. */
export function createConversionStore(
  context: TakeContext,
  recordingStore: RecordingStore,
  noticeStore: NoticeStore,
) {
  const { display, mediaProcessor, repository } = context;
  const store = createStore<ConversionState>(() => ({ progressByTakeId: {} }));
  const jobMutex = new Mutex();
  const jobsByTakeId = new Map<string, ConversionJob>();
  let codecRelease = Promise.resolve();

  function setProgress(job: ConversionJob, progress: number | undefined): void {
    if (jobsByTakeId.get(job.takeId) !== job) return;
    store.setState(({ progressByTakeId }) => ({
      progressByTakeId: { ...progressByTakeId, [job.takeId]: progress },
    }));
  }

  function removeJob(job: ConversionJob): void {
    setProgress(job, undefined);
    jobsByTakeId.delete(job.takeId);
  }

  async function convertVideos(job: ConversionJob): Promise<void> {
    const isStopped = () => job.state !== 'running';
    const reportError = (error: unknown) => {
      if (!isStopped()) noticeStore.showError('Couldn’t convert to Rec.709', error);
    };
    // An earlier attempt may have moved its file to the take directory without updating the record.
    await reconcileTake(context, job.takeId).catch(reportError);
    const record = repository.findRecord(job.takeId);
    if (!record) return;
    const videos = listConvertibleVideos(record);
    for (const [index, video] of videos.entries()) {
      const onProgress = (fraction: number) =>
        setProgress(job, (index + clampValue(fraction, 0, 1)) / videos.length);
      await convertVideo(context, record.take, video, { isStopped, onProgress }).catch(reportError);
    }
  }

  async function runJob(job: ConversionJob): Promise<void> {
    const isWaiting = () => job.state === 'queued' || job.state === 'preempted';
    while (isWaiting()) {
      await waitUntilIdle(recordingStore);
      if (!isWaiting()) return;
      job.state = 'running';
      await Promise.allSettled([display.activateKeepAwake('conversion'), convertVideos(job)]);
      await display.deactivateKeepAwake('conversion').catch(() => undefined);
    }
    if (job.state !== 'cancelled') removeJob(job);
  }

  async function stopJob(job: ConversionJob, state: 'preempted' | 'cancelled'): Promise<void> {
    const wasRunning = job.state === 'running';
    job.state = state;
    if (!wasRunning) return;
    codecRelease = mediaProcessor
      .cancelConversion()
      .catch((error) => noticeStore.showError('Couldn’t stop converting', error));
    await codecRelease;
  }

  /** Converts each log video of the take that has no Rec.709 copy. Failures show a notice. */
  function convertTake(takeId: string): Promise<void> {
    const existingJob = jobsByTakeId.get(takeId);
    if (existingJob) return existingJob.completion;
    const job: ConversionJob = {
      takeId,
      state: 'queued',
      completion: jobMutex.runExclusive(() => runJob(job)),
    };
    jobsByTakeId.set(takeId, job);
    setProgress(job, 0);
    return job.completion;
  }

  async function cancelConversion(takeId: string): Promise<void> {
    const job = jobsByTakeId.get(takeId);
    if (!job) return;
    removeJob(job);
    await stopJob(job, 'cancelled');
  }

  /** Resolves once the codecs are free for a take, also those of a job that was just cancelled. */
  async function preemptConversion(): Promise<void> {
    const runningJob = [...jobsByTakeId.values()].find(({ state }) => state === 'running');
    await (runningJob ? stopJob(runningJob, 'preempted') : codecRelease);
  }

  return { ...createStoreView(store), convertTake, cancelConversion, preemptConversion };
}

export type ConversionStore = ReturnType<typeof createConversionStore>;
