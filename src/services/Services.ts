import type { Accessibility } from './Accessibility';
import type { CaptureEngine } from './CaptureEngine';
import type { Display } from './Display';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaProcessor } from './MediaProcessor';
import type { MotionSensor } from './MotionSensor';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { ShareSheet } from './ShareSheet';

/** Every device boundary. An entry point creates one set and passes it to `AppRoot`. */
export interface Services {
  accessibility: Accessibility;
  captureEngine: CaptureEngine;
  display: Display;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  mediaProcessor: MediaProcessor;
  motionSensor: MotionSensor;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  /** Returns a random version 4 UUID in lower case. */
  generateUuid: () => string;
}
