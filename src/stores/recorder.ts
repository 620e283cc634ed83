import type { StoreApi } from 'zustand/vanilla';

import { getOrientation } from '@/capture/orientation';
import { capturePhoto } from '@/takes/capturePhoto';
import { finalizeTake } from '@/takes/finalizeTake';
import { reconcileTake } from '@/takes/reconcileTake';
import { startTake } from '@/takes/startTake';
import type { TakeContext } from '@/takes/TakeContext';
import { createFinishedTakeNotice, RECORDING_NOTICES } from '@/text/notices/recordingNotices';
import type { RecordingResult } from '@modules/capture-engine/contract';

import type { ControlStore } from './controlStore';
import type { ConversionStore } from './conversionStore';
import type { NoticeStore } from './noticeStore';
import type { PermissionStore } from './permissionStore';
import type { PreviewStore } from './previewStore';
import {
  IDLE_RECORDING_STATE,
  selectIsCapturing,
  selectIsTakeActive,
  type RecordingState,
} from './recordingStore';
import type { SetupStore } from './setupStore';
import type { TakeSaver } from './takeSaver';

const FINISH_TIMEOUT_MS = 15_000;
const MIN_PHOTO_INTERVAL_MS = 1000;

interface RecorderDependencies {
  context: TakeContext;
  controlStore: ControlStore;
  conversionStore: ConversionStore;
  noticeStore: NoticeStore;
  permissionStore: PermissionStore;
  previewStore: PreviewStore;
  recordingStore: StoreApi<RecordingState>;
  setupStore: SetupStore;
  takeSaver: TakeSaver;
}

/** Drives a take from start to finalization. A call that does not fit the phase is ignored. */
export function createRecorder({
  context,
  controlStore,
  conversionStore,
  noticeStore,
  permissionStore,
  previewStore,
  recordingStore,
  setupStore,
  takeSaver,
}: RecorderDependencies) {
  const { captureEngine, repository } = context;
  let finishTimeout: ReturnType<typeof setTimeout> | undefined;
  let isPauseChanging = false;
  let isShutterThrottled = false;
  let lastPhotoNumber = 0;
  let pendingPhotos: Promise<unknown> = Promise.resolve();

  /** The engine can end a take at any moment, so each transition names the take that it belongs to. */
  function updateTakeState(takeId: string | null, changes: Partial<RecordingState>): void {
    if (recordingStore.getState().takeId === takeId) recordingStore.setState(changes);
  }

  function changePhase(
    takeId: string | null,
    from: RecordingState['phase'],
    to: RecordingState['phase'],
  ): void {
    if (recordingStore.getState().phase === from) updateTakeState(takeId, { phase: to });
  }

  async function startRecording(): Promise<void> {
    const { setup, plan, deviceOrientation } = setupStore.getState();
    if (selectIsTakeActive(recordingStore.getState()) || !setup || !plan) return;
    const takeId = context.generateUuid();
    recordingStore.setState({ phase: 'starting', takeId });
    lastPhotoNumber = 0;
    pendingPhotos = Promise.resolve();
    try {
      await Promise.all([conversionStore.preemptConversion(), previewStore.waitForPlan()]);
      await startTake(context, {
        takeId,
        setup,
        plan,
        orientation: getOrientation(deviceOrientation),
        verticalZoom: controlStore.getState().zoomFactor,
      });
      changePhase(takeId, 'starting', 'recording');
    } catch (error) {
      updateTakeState(takeId, IDLE_RECORDING_STATE);
      noticeStore.showError('Couldn’t start recording', error);
      await permissionStore.refreshPermissions();
    }
  }

  async function stopRecording(): Promise<void> {
    const { takeId } = recordingStore.getState();
    if (!takeId || !selectIsCapturing(recordingStore.getState())) return;
    recordingStore.setState({ phase: 'finalizing' });
    finishTimeout = setTimeout(() => void recoverUnfinishedTake(takeId), FINISH_TIMEOUT_MS);
    await captureEngine
      .stopRecording()
      .catch((error) => noticeStore.showError('Couldn’t stop recording', error));
  }

  async function togglePause(): Promise<void> {
    const { takeId, phase } = recordingStore.getState();
    if (isPauseChanging || !selectIsCapturing(recordingStore.getState())) return;
    isPauseChanging = true;
    const nextPhase = phase === 'paused' ? 'recording' : 'paused';
    recordingStore.setState({ phase: nextPhase });
    try {
      await (nextPhase === 'paused'
        ? captureEngine.pauseRecording()
        : captureEngine.resumeRecording());
    } catch (error) {
      changePhase(takeId, nextPhase, phase);
      noticeStore.showError(nextPhase === 'paused' ? 'Couldn’t pause' : 'Couldn’t resume', error);
    }
    isPauseChanging = false;
  }

  async function takePhoto(): Promise<void> {
    if (isShutterThrottled || !selectIsCapturing(recordingStore.getState())) return;
    const { takeId, photoCount } = recordingStore.getState();
    const take = takeId && repository.findRecord(takeId)?.take;
    const photoFormat = setupStore.getState().setup?.settings.photoFormat;
    if (!take || !photoFormat) return;
    isShutterThrottled = true;
    setTimeout(() => (isShutterThrottled = false), MIN_PHOTO_INTERVAL_MS);

    recordingStore.setState({ photoCount: photoCount + 1 });
    // A failed photo keeps its number, because its files may exist and be adopted after the take.
    lastPhotoNumber++;
    const photo = capturePhoto(context, take, lastPhotoNumber, photoFormat).catch((error) => {
      updateTakeState(takeId, { photoCount: recordingStore.getState().photoCount - 1 });
      noticeStore.showError('Couldn’t take the photo', error);
    });
    pendingPhotos = Promise.all([pendingPhotos, photo]);
    await photo;
  }

  /**
   * Restarts the preview, which ends any recording that the engine still holds. The save is left to
   * a late `recordingFinished` or the next launch, because the files may still be open.
   */
  async function recoverUnfinishedTake(takeId: string): Promise<void> {
    try {
      await reconcileTake(context, takeId);
      const record = repository.findRecord(takeId);
      if (record) noticeStore.showNotice(createFinishedTakeNotice(record));
    } catch {
      noticeStore.showNotice(RECORDING_NOTICES.finalizationFailed);
    }
    if (recordingStore.getState().takeId !== takeId) return;
    void previewStore.restartPreview();
    recordingStore.setState(IDLE_RECORDING_STATE);
  }

  async function finishTake(result: RecordingResult): Promise<void> {
    const { takeId } = result;
    // The device test records without a take.
    if (!repository.findRecord(takeId)) return;
    const isActiveTake = recordingStore.getState().takeId === takeId;
    if (isActiveTake) clearTimeout(finishTimeout);
    updateTakeState(takeId, { phase: 'finalizing' });
    try {
      const record = await finalizeTake(
        context,
        result,
        isActiveTake ? { verticalZoom: controlStore.getState().zoomFactor } : {},
      );
      noticeStore.showNotice(
        record ? createFinishedTakeNotice(record) : RECORDING_NOTICES.discarded,
      );
      if (record) void pendingPhotos.then(() => takeSaver.saveTake(takeId));
    } catch {
      noticeStore.showNotice(RECORDING_NOTICES.finalizationFailed);
    }
    updateTakeState(takeId, IDLE_RECORDING_STATE);
  }

  captureEngine.addListener('recordingFinished', (result) => void finishTake(result));
  captureEngine.addListener('recordingProgress', ({ takeId, durationMs, droppedFrameCount }) =>
    updateTakeState(takeId, { durationMs, droppedFrameCount }),
  );

  return { startRecording, stopRecording, togglePause, takePhoto };
}

export type Recorder = ReturnType<typeof createRecorder>;
