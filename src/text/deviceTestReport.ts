import type { ResolvedSettings } from '@/capture/resolveSettings';
import type { CheckName } from '@/deviceTest/measurement';
import {
  type FormatResult,
  hasPassed,
  TestInterruptedError,
  type TestReport,
} from '@/deviceTest/runDeviceTest';

import { listMetrics } from './deviceTestMetrics';
import { describeFormat } from './formatDescriptions';
import { formatCount, formatSize } from './formatters';
import { CODEC_LABELS, MODE_LABELS, STABILIZATION_LABELS } from './labels';
import { describeError } from './notices/errorNotices';
import { STOP_REASON_TEXTS } from './stopReasons';

const FAILURE_TEXTS: Record<CheckName, { summary: string; clause: string }> = {
  recording: { summary: 'Can’t record', clause: 'the recording failed' },
  vertical: { summary: 'Faulty file', clause: 'the vertical video came out wrong' },
  horizontal: { summary: 'Faulty file', clause: 'the horizontal video came out wrong' },
  droppedFrames: { summary: 'Drops frames', clause: 'it dropped frames' },
  sync: { summary: 'Out of sync', clause: 'the two videos drifted apart' },
  frameRate: { summary: 'Too slow', clause: 'it couldn’t hold the frame rate' },
  still: { summary: 'Photo failed', clause: 'the photo didn’t come out' },
};

export function describeSettings({ fps, codec, stabilization, logEnabled }: ResolvedSettings) {
  return [
    `${fps} fps`,
    CODEC_LABELS[codec],
    ...(stabilization === 'off' ? [] : [STABILIZATION_LABELS[stabilization]]),
    ...(logEnabled ? ['Log'] : []),
  ].join(' · ');
}

export function summarizeResult({ failedChecks: [checkName] }: FormatResult): string {
  return checkName ? FAILURE_TEXTS[checkName].summary : 'Keeps up';
}

function describeSuccess(results: FormatResult[]): string {
  if (results.length === 1) {
    return 'Both videos are the listed size, in sync, with no dropped frames.';
  }
  const failedCount = results.filter((result) => !hasPassed(result)).length;
  return failedCount === 0
    ? `All ${results.length} formats recorded in sync, with no dropped frames.`
    : `Your current format is fine, but ${formatCount(failedCount, 'other')} had problems.`;
}

function describeSuggestion({ current, results, suggestion }: TestReport): string {
  if (!suggestion) {
    const advice = 'Let the phone cool, close other apps and test again.';
    return results.length === 1 ? advice : `No smaller format passed. ${advice}`;
  }
  const mode = suggestion.lens === current.setup.format.lens ? '' : ` in ${MODE_LABELS.single}`;
  return `It keeps up at ${formatSize(suggestion.sensorSize)}${mode}.`;
}

export function describeVerdict(report: TestReport): { title: string; message: string } {
  const { setup, failedChecks } = report.current;
  const [checkName] = failedChecks;
  if (!checkName) return { title: 'This phone keeps up', message: describeSuccess(report.results) };
  const problem = `At ${formatSize(setup.format.sensorSize)}, ${FAILURE_TEXTS[checkName].clause}.`;
  return { title: 'This phone can’t keep up', message: `${problem} ${describeSuggestion(report)}` };
}

export function describeTestError(error: unknown): string {
  return error instanceof TestInterruptedError
    ? STOP_REASON_TEXTS[error.stopReason]
    : describeError(error);
}

function formatResult(result: FormatResult): string {
  const { format, settings } = result.setup;
  return [
    `${describeFormat(format)} · ${describeSettings(settings)}: ${summarizeResult(result)}`,
    ...listMetrics(result).map(
      ({ label, value, hasFailed }) => `${label}: ${value}${hasFailed ? ' (failed)' : ''}`,
    ),
  ].join('\n');
}

export function formatReport(report: TestReport, heading: string): string {
  const { title, message } = describeVerdict(report);
  return [heading, `${title}. ${message}`, ...report.results.map(formatResult)].join('\n\n');
}
