import type { CaptureSetup, FittedKey, ResolvedSettings } from '@/capture/resolveSettings';

import { CODEC_LABELS, STABILIZATION_LABELS } from '../labels';
import type { Notice } from './Notice';

export const SETTINGS_NOTICES = {
  switchedToSingleLens: {
    kind: 'info',
    title: 'Switched to Single lens',
    message: 'The front camera has one lens.',
  },
  switchedToRearCameras: {
    kind: 'info',
    title: 'Switched to the rear cameras',
    message: 'Dual lens uses the main and ultra-wide cameras.',
  },
  lockReleased: {
    kind: 'info',
    title: 'Focus and exposure are unlocked',
    message: 'Hold a preview to lock them again.',
  },
  saveFailed: {
    kind: 'error',
    title: 'Couldn’t save your settings',
    message: 'They apply until you close Tallwide.',
  },
} satisfies Record<string, Notice>;

function describeChange(key: FittedKey, settings: ResolvedSettings): string {
  switch (key) {
    case 'logEnabled':
      return 'This format doesn’t record log.';
    case 'fps':
      return `Frame rate is now ${settings.fps} fps.`;
    case 'codec':
      return `Codec is now ${CODEC_LABELS[settings.codec]}.`;
    case 'stabilization':
      return `Stabilization is now ${STABILIZATION_LABELS[settings.stabilization]}.`;
  }
}

export function createSettingsChangeNotice({ changedKeys, settings }: CaptureSetup): Notice | null {
  if (changedKeys.length === 0) return null;
  return {
    kind: 'info',
    title: changedKeys.includes('logEnabled') ? 'Log is off' : 'Settings adjusted',
    message: changedKeys.map((key) => describeChange(key, settings)).join(' '),
  };
}
