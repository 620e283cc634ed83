import { START_THRESHOLD_BYTES } from '@/capture/storage';
import { TakeError, type TakeErrorCode } from '@/takes/TakeError';
import { getEngineErrorCode, type EngineErrorCode } from '@modules/capture-engine/contract';

import type { Notice } from './Notice';

type ErrorCode = EngineErrorCode | TakeErrorCode;

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  ERR_CAMERA_PERMISSION: 'Camera access is off.',
  ERR_MICROPHONE_PERMISSION: 'Microphone access is off.',
  ERR_CAMERA_UNAVAILABLE: 'Another app may be using the camera. Close it and try again.',
  ERR_MICROPHONE_UNAVAILABLE: 'A call or another app is using the microphone.',
  ERR_ENCODER_UNAVAILABLE: 'This phone can’t record this format right now. Try a smaller one.',
  ERR_UNSUPPORTED_PLAN: 'The camera can’t run this format. Choose another one.',
  ERR_INVALID_STATE: 'The camera wasn’t ready. Try again.',
  ERR_INVALID_ARGUMENT: 'The camera didn’t accept that. Try again.',
  ERR_THERMAL_CRITICAL: 'Your phone is too hot. Let it cool down first.',
  ERR_FILE_ACCESS: 'The file couldn’t be opened. Check your storage and try again.',
  ERR_STILL_FAILED: 'Your video isn’t affected.',
  ERR_CONVERSION_FAILED: 'Your original is safe. Keep Tallwide open and try again.',
  ERR_CONVERSION_CANCELLED: 'The conversion was stopped. Your original is safe.',
  storageTooLowToRecord: `Storage is almost full. Recording needs ${START_THRESHOLD_BYTES / 1e6}\u00A0MB free.`,
  storageTooLowToCopy: 'There isn’t room for another copy. Free up some storage.',
  missing: 'The file is no longer on this phone.',
  inCloud: 'The file is only in iCloud. Download it in Photos first.',
  noAccess: 'Tallwide needs full Photos access for this.',
};

const PERMISSION_ERROR_CODES: ErrorCode[] = [
  'ERR_CAMERA_PERMISSION',
  'ERR_MICROPHONE_PERMISSION',
  'noAccess',
];

function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof TakeError ? error.code : getEngineErrorCode(error);
}

export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  return code ? ERROR_MESSAGES[code] : 'Something went wrong. Please try again.';
}

/** `title` names the action that failed; the message gives the cause. */
export function createErrorNotice(title: string, error: unknown): Notice {
  const code = getErrorCode(error);
  const notice: Notice = { kind: 'error', title, message: describeError(error) };
  return code && PERMISSION_ERROR_CODES.includes(code)
    ? { ...notice, action: 'openSystemSettings' }
    : notice;
}
