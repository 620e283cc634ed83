import type { TakeRecord } from '@/takes/schema';
import { isOriginalVideo } from '@/takes/takeRecord';

import { STOP_REASON_TEXTS } from '../stopReasons';
import type { Notice } from './Notice';

export const RECORDING_NOTICES = {
  discarded: {
    kind: 'info',
    title: 'Nothing was recorded',
    message: 'You stopped before the first frame.',
  },
  finalizationFailed: {
    kind: 'error',
    title: 'Couldn’t finish saving',
    message: 'Your footage is still on this phone. Open the take in Gallery to recover it.',
  },
  storageLow: {
    kind: 'warning',
    title: 'Storage is running out',
    message: 'Less than two minutes of recording are left.',
  },
  thermalWarning: {
    kind: 'warning',
    title: 'Your phone is getting hot',
    message: 'Recording stops if it overheats. Keep it out of the sun.',
  },
  droppedFrames: {
    kind: 'warning',
    title: 'Frames are being dropped',
    message: 'Try a smaller format for the next take.',
  },
  silence: {
    kind: 'warning',
    title: 'No sound is being recorded',
    message: 'Check that your microphone is on and uncovered.',
  },
  microphoneUnplugged: {
    kind: 'warning',
    title: 'Microphone disconnected',
    message: 'Recording continues with the built-in microphone.',
  },
} satisfies Record<string, Notice>;

function describeSavedVideos({ files }: TakeRecord): string {
  const [firstVideo, secondVideo] = files.filter(isOriginalVideo);
  if (!firstVideo) return 'No video could be saved.';
  return secondVideo ? 'Your take is saved.' : `Only the ${firstVideo.outputKind} video is saved.`;
}

/** Returns null for a complete take that the user stopped. */
export function createFinishedTakeNotice(record: TakeRecord): Notice | null {
  const { status, stopReason } = record.take;
  const kind = status === 'failed' ? 'error' : 'warning';
  const outcome = describeSavedVideos(record);
  if (stopReason && stopReason !== 'user') {
    return {
      kind,
      title: 'Recording stopped',
      message: `${STOP_REASON_TEXTS[stopReason]} ${outcome}`,
    };
  }
  return status === 'complete' ? null : { kind, title: 'The take is incomplete', message: outcome };
}
