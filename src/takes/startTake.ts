import type { Orientation } from '@/capture/orientation';
import { createOutputPair } from '@/capture/outputPair';
import { buildRecordingRequest } from '@/capture/recordingRequest';
import type { CaptureSetup } from '@/capture/resolveSettings';
import { hasSpaceForRecording, START_THRESHOLD_BYTES } from '@/capture/storage';
import type { CapturePlan } from '@modules/capture-engine/contract';

import { deleteFromApp } from './deleteMedia';
import { buildTakeDirectoryPath, getVideoPath } from './paths';
import { SCHEMA_VERSION, type Take } from './schema';
import type { TakeContext } from './TakeContext';
import { TakeError } from './TakeError';

interface TakeParameters {
  takeId: string;
  setup: CaptureSetup;
  plan: CapturePlan;
  orientation: Orientation;
  verticalZoom: number;
}

function createTake({
  takeId,
  setup: { format, settings },
  plan,
  orientation,
  verticalZoom,
}: TakeParameters): Take {
  const createdAt = new Date();
  return {
    id: takeId,
    createdAt: createdAt.toISOString(),
    directoryPath: buildTakeDirectoryPath(takeId, createdAt),
    status: 'recording',
    stopReason: null,
    isSavePending: true,
    durationMs: 0,
    mode: settings.lastMode,
    lens: format.lens,
    formatId: format.id,
    orientation,
    fps: plan.fps,
    codec: settings.codec,
    container: settings.container,
    stabilization: plan.stabilization,
    isLog: plan.logProfile !== null,
    logProfile: plan.logProfile,
    verticalZoom,
  };
}

/** Persists the take before the engine writes anything, so no footage ever lacks a record. */
export async function startTake(context: TakeContext, parameters: TakeParameters): Promise<void> {
  const { captureEngine, fileStore, repository } = context;
  const { takeId, setup, plan } = parameters;

  const freeBytes = await captureEngine.getFreeBytes();
  if (!hasSpaceForRecording(freeBytes)) {
    throw new TakeError(
      'storageTooLowToRecord',
      `freeBytes ${freeBytes} is below ${START_THRESHOLD_BYTES}`,
    );
  }

  const take = createTake(parameters);
  await repository.addRecord({ schemaVersion: SCHEMA_VERSION, take, files: [] });
  try {
    await fileStore.createDirectory(take.directoryPath);
    const uris = createOutputPair((outputKind) =>
      fileStore.getUri(getVideoPath(take, outputKind, setup.settings.container)),
    );
    await captureEngine.startRecording(buildRecordingRequest(takeId, uris, setup, plan));
  } catch (error) {
    // The caller needs the cause of the refusal. A remaining record is recovered as a failed take.
    await deleteFromApp(context, { takeId }).catch(() => undefined);
    throw error;
  }
}
