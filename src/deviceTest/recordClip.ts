import { getRec709Lut } from '@/capture/color/lut';
import { createOutputPair, type OutputPair } from '@/capture/outputPair';
import { buildRecordingRequest } from '@/capture/recordingRequest';
import type { CaptureSetup } from '@/capture/resolveSettings';
import type { Services } from '@/services/Services';
import { PHOTO_EXTENSIONS, TEMPORARY_DIRECTORY } from '@/takes/paths';
import type { CapturePlan, RecordingRequest, StillRequest } from '@modules/capture-engine/contract';

import type { ClipObservation } from './measurement';
import { monitorRecording } from './monitorRecording';
import { waitForStep } from './waitForStep';

export const CLIP_DURATION_MS = 3000;
/** A camera delivers its first frames unevenly, and no real take starts that early. */
const WARM_UP_MS = 750;

interface ClipOptions {
  setup: CaptureSetup;
  plan: CapturePlan;
  signal: AbortSignal;
  /** Receives the recorded share of the clip, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

async function runRecording(
  { captureEngine }: Services,
  request: RecordingRequest,
  stillRequest: StillRequest,
  { plan, signal, onProgress }: ClipOptions,
) {
  const lut = plan.logProfile && getRec709Lut(plan.logProfile);
  const monitor = monitorRecording(captureEngine, request.takeId);
  monitor.addDurationListener((durationMs) =>
    onProgress(Math.min(durationMs / CLIP_DURATION_MS, 1)),
  );
  try {
    const startTimeMs = performance.now();
    await waitForStep(captureEngine.startRecording(request), signal);
    const startLatencyMs = performance.now() - startTimeMs;

    await waitForStep(monitor.waitUntilDuration(CLIP_DURATION_MS / 2), signal);
    // A rejected still leaves no file, which the probe reports.
    await waitForStep(
      captureEngine.captureStill(stillRequest, lut).catch(() => undefined),
      signal,
    );
    await waitForStep(monitor.waitUntilDuration(CLIP_DURATION_MS), signal);

    const stopTimeMs = performance.now();
    await waitForStep(captureEngine.stopRecording(), signal);
    const result = await waitForStep(monitor.result, signal);
    return { result, startLatencyMs, stopLatencyMs: performance.now() - stopTimeMs };
  } finally {
    monitor.removeListeners();
  }
}

async function probeFiles<Probe>(
  uris: OutputPair<string>,
  probeFile: (uri: string) => Promise<Probe>,
): Promise<OutputPair<Probe>> {
  return { vertical: await probeFile(uris.vertical), horizontal: await probeFile(uris.horizontal) };
}

/** Records and probes one clip with a still. However it ends, it leaves no file and no preview. */
export async function recordClip(
  services: Services,
  options: ClipOptions,
): Promise<ClipObservation> {
  const { captureEngine, fileStore, mediaProcessor } = services;
  const { setup, plan, signal } = options;
  const { container, photoFormat } = setup.settings;
  const takeId = services.generateUuid();
  const directoryPath = `${TEMPORARY_DIRECTORY}/${takeId}`;
  const buildUris = (extension: string) =>
    createOutputPair((kind) => fileStore.getUri(`${directoryPath}/${kind}.${extension}`));
  const videoUris = buildUris(container);
  const stillUris = buildUris(PHOTO_EXTENSIONS[photoFormat]);

  try {
    await waitForStep(fileStore.createDirectory(directoryPath), signal);
    await waitForStep(captureEngine.startPreview(plan), signal);
    await waitForStep(new Promise((resolve) => setTimeout(resolve, WARM_UP_MS)), signal);
    const recording = await runRecording(
      services,
      buildRecordingRequest(takeId, videoUris, setup, plan),
      { verticalUri: stillUris.vertical, horizontalUri: stillUris.horizontal, photoFormat },
      options,
    );
    const probes = Promise.all([
      probeFiles(videoUris, (uri) => mediaProcessor.probeVideo(uri)),
      probeFiles(stillUris, (uri) => mediaProcessor.probeImage(uri)),
    ]);
    const [videoProbes, stillSizes] = await waitForStep(probes, signal);
    return { ...recording, videoProbes, stillSizes };
  } finally {
    await captureEngine.stopPreview().finally(() => fileStore.deleteDirectory(directoryPath));
  }
}
