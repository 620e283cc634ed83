import type { CheckName, Measurement } from '@/deviceTest/measurement';
import type { FormatResult } from '@/deviceTest/runDeviceTest';
import { OUTPUT_KINDS, type PixelSize } from '@modules/capture-engine/contract';

import { formatSize } from './formatters';
import { OUTPUT_KIND_LABELS } from './labels';

/** One line of a format's result, on screen and in the shared report. */
interface Metric {
  label: string;
  value: string;
  hasFailed: boolean;
}

const NOT_MEASURED = 'Not measured';

function formatMilliseconds(durationMs: number | null): string {
  return durationMs === null ? NOT_MEASURED : `${Math.round(durationMs)} ms`;
}

function describeVideo(measuredSize: PixelSize | null, labelledSize: PixelSize): string {
  if (!measuredSize) return 'Doesn’t play';
  const [measured, labelled] = [formatSize(measuredSize), formatSize(labelledSize)];
  return measured === labelled ? `${measured}, as listed` : `${measured}, not ${labelled}`;
}

function describeStill({ stillSizes }: Measurement, hasFailed: boolean): string {
  if (!hasFailed) return 'Both frames';
  return stillSizes.vertical && stillSizes.horizontal ? 'Wrong size' : 'Not saved';
}

export function listMetrics({ measurement, plan, failedChecks }: FormatResult): Metric[] {
  if (!measurement) return [{ label: 'Recording', value: 'Didn’t start', hasFailed: true }];
  const { fps, videoProbes } = measurement;
  const createMetric = (label: string, value: string, checkName?: CheckName): Metric => ({
    label,
    value,
    hasFailed: checkName !== undefined && failedChecks.includes(checkName),
  });

  return [
    ...(failedChecks.includes('recording')
      ? [createMetric('Recording', 'Stopped early', 'recording')]
      : []),
    ...OUTPUT_KINDS.map((outputKind) =>
      createMetric(
        OUTPUT_KIND_LABELS[outputKind],
        describeVideo(videoProbes[outputKind], plan[outputKind].outputSize),
        outputKind,
      ),
    ),
    createMetric('Frame rate', fps === null ? NOT_MEASURED : `${fps.toFixed(1)} fps`, 'frameRate'),
    createMetric('Dropped frames', String(measurement.droppedFrameCount), 'droppedFrames'),
    createMetric('Length difference', formatMilliseconds(measurement.durationDifferenceMs), 'sync'),
    createMetric('Photo', describeStill(measurement, failedChecks.includes('still')), 'still'),
    createMetric('Time to start', formatMilliseconds(measurement.startLatencyMs)),
    createMetric('Time to stop', formatMilliseconds(measurement.stopLatencyMs)),
  ];
}
