import type { Notice } from '@/text/notices/Notice';
import { RECORDING_NOTICES } from '@/text/notices/recordingNotices';

import type { AudioStore } from './audioStore';
import { selectIsStorageLow, type ConditionStore } from './conditionStore';
import type { NoticeStore } from './noticeStore';
import { selectIsCapturing, type RecordingStore } from './recordingStore';

/** Fewer dropped frames are not visible in the video. */
const DROPPED_FRAME_WARNING_COUNT = 3;

interface WarningDependencies {
  audioStore: AudioStore;
  conditionStore: ConditionStore;
  noticeStore: NoticeStore;
  recordingStore: RecordingStore;
}

/** Shows a notice, once per take, for each condition that can stop or degrade the recording. */
export function watchTakeWarnings({
  audioStore,
  conditionStore,
  noticeStore,
  recordingStore,
}: WarningDependencies): void {
  const shownNotices = new Set<Notice>();

  function showNoticeOnce(notice: Notice): void {
    if (!shownNotices.has(notice)) noticeStore.showNotice(notice);
    shownNotices.add(notice);
  }

  /** A warning that outlived its take would delay the notice that says why the take stopped. */
  function dismissShownNotices(): void {
    shownNotices.forEach(noticeStore.dismissNotice);
    shownNotices.clear();
  }

  function checkConditions(): void {
    const recording = recordingStore.getState();
    const conditions = conditionStore.getState();
    if (!selectIsCapturing(recording)) return dismissShownNotices();
    if (selectIsStorageLow(conditions)) showNoticeOnce(RECORDING_NOTICES.storageLow);
    if (conditions.thermalState !== 'nominal') showNoticeOnce(RECORDING_NOTICES.thermalWarning);
    if (recording.droppedFrameCount >= DROPPED_FRAME_WARNING_COUNT) {
      showNoticeOnce(RECORDING_NOTICES.droppedFrames);
    }
    if (audioStore.getState().warning === 'silence') showNoticeOnce(RECORDING_NOTICES.silence);
  }

  recordingStore.subscribe(checkConditions);
  conditionStore.subscribe(checkConditions);
  audioStore.subscribe(checkConditions);
  audioStore.subscribe(({ input }, previous) => {
    const wasUnplugged = input?.isBuiltIn && previous.input?.isBuiltIn === false;
    if (wasUnplugged && selectIsCapturing(recordingStore.getState())) {
      noticeStore.showNotice(RECORDING_NOTICES.microphoneUnplugged);
    }
  });
}
