import { OUTPUT_KINDS, type OutputKind } from '@modules/capture-engine/contract';

import { listVideos } from './fileLists';
import type { MediaFile, TakeRecord } from './schema';
import { isVideo } from './takeRecord';

/** Which of a take's videos to play. */
export interface VideoChoice {
  output: OutputKind | 'both';
  variant: 'original' | 'converted';
}

export interface ResolvedVideoChoice extends VideoChoice {
  /** One per displayed output, vertical first. Empty when the take has no video. */
  videos: MediaFile[];
  availableOutputKinds: OutputKind[];
  /** Whether changing `variant` would change `videos`. */
  hasBothVariants: boolean;
}

function getVariant({ kind }: MediaFile): VideoChoice['variant'] {
  return kind === 'converted' ? 'converted' : 'original';
}

/** Chooses `file` when it is a video. */
export function getInitialVideoChoice(file: MediaFile | undefined): VideoChoice {
  return file && isVideo(file)
    ? { output: file.outputKind, variant: getVariant(file) }
    : { output: 'vertical', variant: 'converted' };
}

/** Fits `choice` to the videos that the take has, so that deleting one leaves the others playable. */
export function resolveVideoChoice(record: TakeRecord, choice: VideoChoice): ResolvedVideoChoice {
  const availableOutputKinds = OUTPUT_KINDS.filter((kind) => listVideos(record, kind).length > 0);
  const [firstKind, secondKind] = availableOutputKinds;
  const output = firstKind && !secondKind ? firstKind : choice.output;
  const candidatesByOutput = availableOutputKinds
    .filter((outputKind) => output === 'both' || output === outputKind)
    .map((outputKind) => listVideos(record, outputKind));
  return {
    output,
    variant: choice.variant,
    videos: candidatesByOutput.flatMap(
      (videos) => videos.find((video) => getVariant(video) === choice.variant) ?? videos[0] ?? [],
    ),
    availableOutputKinds,
    hasBothVariants: candidatesByOutput.some((videos) => videos.length > 1),
  };
}
