import type { DeviceCaps } from '@modules/capture-engine/contract';

import type { FakeFileStore } from './FakeFileStore';
import type { FakePermissions } from './FakePermissions';
import type { FakeStorage } from './FakeStorage';
import type { MediaRenderer } from './MediaRenderer';

export const FAULTS = [
  'writer-error',
  'one-file-invalid',
  'interruption',
  'start-rejected',
  'library-save-error',
  'conversion-error',
  'dropped-frames',
  'drift',
  'hot-phone',
  'camera-unavailable',
  'no-formats',
  'preview-interrupted',
  'microphone-silent',
  'microphone-clipping',
  'microphone-unplugged',
] as const;
export type Fault = (typeof FAULTS)[number];

/** The state that the fakes of one launch share. */
export interface FakePhone {
  caps: DeviceCaps;
  storage: FakeStorage;
  fileStore: FakeFileStore;
  permissions: FakePermissions;
  renderer: MediaRenderer;
  fault: Fault | null;
}
