import type { OutputPair } from '@/capture/outputPair';
import { isWithinOneFrame } from '@/capture/sync';
import {
  type CapturePlan,
  OUTPUT_KINDS,
  type OutputKind,
  type PixelSize,
  type RecordingResult,
  type VideoProbe,
} from '@modules/capture-engine/contract';

/** What one test recording produced. A null probe or size means an unreadable file. */
export interface ClipObservation {
  result: RecordingResult;
  videoProbes: OutputPair<VideoProbe | null>;
  stillSizes: OutputPair<PixelSize | null>;
  /** From `startRecording` until both writers are open. */
  startLatencyMs: number;
  /** From `stopRecording` until both files are closed. */
  stopLatencyMs: number;
}

export interface Measurement extends ClipObservation {
  /** The lower of the two files' rates. Null unless both files are readable. */
  fps: number | null;
  /** Null unless both files are readable. */
  durationDifferenceMs: number | null;
  /** The higher of the two files' counts. */
  droppedFrameCount: number;
}

/** Ordered from the most serious failure to the least. */
const CHECK_NAMES = [
  'recording',
  'vertical',
  'horizontal',
  'droppedFrames',
  'sync',
  'frameRate',
  'still',
] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

/** Allows for NTSC rates and for one frame of rounding in a short clip. */
const MIN_FPS_RATIO = 0.97;

export function computeMeasurement(observation: ClipObservation): Measurement {
  const { result } = observation;
  const { vertical, horizontal } = observation.videoProbes;
  const droppedFrameCount = Math.max(...OUTPUT_KINDS.map((kind) => result[kind].droppedFrameCount));
  if (!vertical || !horizontal) {
    return { ...observation, droppedFrameCount, fps: null, durationDifferenceMs: null };
  }
  return {
    ...observation,
    droppedFrameCount,
    fps: Math.min(
      (result.vertical.frameCount * 1000) / vertical.durationMs,
      (result.horizontal.frameCount * 1000) / horizontal.durationMs,
    ),
    durationDifferenceMs: Math.abs(vertical.durationMs - horizontal.durationMs),
  };
}

export function listFailedChecks(measurement: Measurement, plan: CapturePlan): CheckName[] {
  const { result, videoProbes, stillSizes, fps, durationDifferenceMs } = measurement;
  const hasPlannedSize = (sizes: OutputPair<PixelSize | null>, outputKind: OutputKind) =>
    sizes[outputKind]?.width === plan[outputKind].outputSize.width &&
    sizes[outputKind]?.height === plan[outputKind].outputSize.height;

  const passes: Record<CheckName, boolean> = {
    recording: result.stopReason === 'user',
    vertical: hasPlannedSize(videoProbes, 'vertical'),
    horizontal: hasPlannedSize(videoProbes, 'horizontal'),
    droppedFrames: measurement.droppedFrameCount === 0,
    sync: durationDifferenceMs !== null && isWithinOneFrame(durationDifferenceMs, plan.fps),
    frameRate: fps !== null && fps >= plan.fps * MIN_FPS_RATIO,
    still: OUTPUT_KINDS.every((outputKind) => hasPlannedSize(stillSizes, outputKind)),
  };
  return CHECK_NAMES.filter((checkName) => !passes[checkName]);
}
