import { type CaptureFormat } from '@/capture/captureFormat';
import { buildCapturePlan } from '@/capture/capturePlan';
import { listAllFormats, type FormatCatalog } from '@/capture/formatCatalog';
import type { DeviceOrientation } from '@/capture/orientation';
import { type CaptureSetup, resolveSettings } from '@/capture/resolveSettings';
import { hasSpaceForRecording, START_THRESHOLD_BYTES } from '@/capture/storage';
import type { Services } from '@/services/Services';
import { TakeError } from '@/takes/TakeError';
import {
  type CapturePlan,
  type DeviceCaps,
  getEngineErrorCode,
  type StopReason,
} from '@modules/capture-engine/contract';

import {
  type CheckName,
  computeMeasurement,
  listFailedChecks,
  type Measurement,
} from './measurement';
import { recordClip } from './recordClip';
import { waitForStep } from './waitForStep';

/** `current` continues through the fallback formats until one passes. */
export type TestScope = 'current' | 'all';

export interface FormatResult {
  setup: CaptureSetup;
  plan: CapturePlan;
  /** Null when the engine refused the format. */
  measurement: Measurement | null;
  failedChecks: CheckName[];
}

export interface TestProgress {
  format: CaptureFormat;
  plan: CapturePlan;
  formatIndex: number;
  /** The recorded share of this format's clip, from 0 to 1. */
  clipFraction: number;
}

export interface TestReport {
  current: FormatResult;
  /** Every tested format, starting with the current one. */
  results: FormatResult[];
  /** The first fallback format that passed. Null when none did, or when the current format did. */
  suggestion: CaptureFormat | null;
}

export interface TestTarget {
  caps: DeviceCaps;
  catalog: FormatCatalog;
  setup: CaptureSetup;
}

interface TestOptions extends TestTarget {
  scope: TestScope;
  deviceOrientation: DeviceOrientation;
  signal: AbortSignal;
  onProgress: (progress: TestProgress) => void;
}

/** A clip stopped for a reason that says nothing about its format. */
export class TestInterruptedError extends Error {
  constructor(readonly stopReason: Exclude<StopReason, 'user' | 'writerError'>) {
    super(`Test recording finished with stopReason ${stopReason}`);
  }
}

export function hasPassed({ failedChecks }: FormatResult): boolean {
  return failedChecks.length === 0;
}

/** Lists the smaller formats of the same camera; dual lens then falls back to single lens. */
function listFallbackFormats({ id, lens }: CaptureFormat, catalog: FormatCatalog): CaptureFormat[] {
  const formats = catalog[lens];
  const smallerFormats = formats.slice(formats.findIndex((format) => format.id === id) + 1);
  return lens === 'both' ? [...smallerFormats, ...catalog.wide] : smallerFormats;
}

async function testFormat(
  services: Services,
  format: CaptureFormat,
  formatIndex: number,
  options: TestOptions,
): Promise<FormatResult> {
  const { signal } = options;
  const freeBytes = await waitForStep(services.captureEngine.getFreeBytes(), signal);
  if (!hasSpaceForRecording(freeBytes)) {
    throw new TakeError(
      'storageTooLowToRecord',
      `freeBytes ${freeBytes} is below ${START_THRESHOLD_BYTES}`,
    );
  }

  const setup = resolveSettings(options.setup.settings, format, options.caps);
  const plan = buildCapturePlan(format, setup.settings, options.deviceOrientation);
  const onProgress = (clipFraction: number) =>
    options.onProgress({ format, plan, formatIndex, clipFraction });
  onProgress(0);

  try {
    const observation = await recordClip(services, { setup, plan, signal, onProgress });
    const { stopReason } = observation.result;
    if (stopReason !== 'user' && stopReason !== 'writerError') {
      throw new TestInterruptedError(stopReason);
    }
    const measurement = computeMeasurement(observation);
    return { setup, plan, measurement, failedChecks: listFailedChecks(measurement, plan) };
  } catch (error) {
    const code = getEngineErrorCode(error);
    if (code !== 'ERR_UNSUPPORTED_PLAN' && code !== 'ERR_ENCODER_UNAVAILABLE') throw error;
    return { setup, plan, measurement: null, failedChecks: ['recording'] };
  }
}

/** Drives the engine directly, so Camera's preview must be closed. Rejects when `signal` aborts. */
export async function runDeviceTest(services: Services, options: TestOptions): Promise<TestReport> {
  const { catalog, scope } = options;
  const currentFormat = options.setup.format;
  const fallbackFormats = listFallbackFormats(currentFormat, catalog);
  const otherFormats =
    scope === 'all'
      ? listAllFormats(catalog).filter(({ id }) => id !== currentFormat.id)
      : fallbackFormats;

  const current = await testFormat(services, currentFormat, 0, options);
  const results = [current];
  for (const format of otherFormats) {
    if (scope === 'current' && results.some(hasPassed)) break;
    results.push(await testFormat(services, format, results.length, options));
  }

  const passedIds = results.filter(hasPassed).map(({ setup }) => setup.format.id);
  const fallback = fallbackFormats.find(({ id }) => passedIds.includes(id)) ?? null;
  return { current, results, suggestion: hasPassed(current) ? null : fallback };
}
