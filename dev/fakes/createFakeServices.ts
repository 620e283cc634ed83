import type { PermissionKind } from '@/services/Permissions';
import type { Services } from '@/services/Services';
import type { DeviceCaps } from '@modules/capture-engine/contract';

import { DEVICE_PROFILES, type DeviceName } from '../devices';
import { FakeCaptureEngine } from './engine/FakeCaptureEngine';
import { FakeAccessibility } from './FakeAccessibility';
import { FakeDisplay } from './FakeDisplay';
import { FakeFileStore } from './FakeFileStore';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMediaProcessor } from './FakeMediaProcessor';
import { FakeMotionSensor } from './FakeMotionSensor';
import { FakePermissions, type PermissionScenario } from './FakePermissions';
import type { FakePhone, Fault } from './FakePhone';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeStorage } from './FakeStorage';
import { type MediaRenderer, metadataOnlyRenderer } from './MediaRenderer';

export interface FakeOptions {
  device?: DeviceName | DeviceCaps;
  /** By default nothing has been requested yet. */
  permissions?: PermissionScenario;
  /** The permission whose request the user denies. Any other request is granted. */
  deniedRequest?: PermissionKind;
  freeBytes?: number;
  fault?: Fault;
  /** A `file://` URI. */
  documentDirectory?: string;
  storage?: FakeStorage;
  renderer?: MediaRenderer;
}

export interface FakeServices extends Services {
  accessibility: FakeAccessibility;
  captureEngine: FakeCaptureEngine;
  display: FakeDisplay;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  mediaProcessor: FakeMediaProcessor;
  motionSensor: FakeMotionSensor;
  permissions: FakePermissions;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  storage: FakeStorage;
  renderer: MediaRenderer;
  setFault(fault: Fault | null): void;
  /** Kills this launch's engine and returns new services on the same device and storage. */
  relaunchApp(options?: FakeOptions): FakeServices;
}

export function createFakeServices(options: FakeOptions = {}): FakeServices {
  const {
    device = 'all-capabilities',
    documentDirectory = 'file:///app/Documents/',
    fault = null,
    renderer = metadataOnlyRenderer,
  } = options;
  const caps = typeof device === 'string' ? DEVICE_PROFILES[device] : device;
  const storage = options.storage ?? new FakeStorage(caps.freeBytes);
  if (options.freeBytes !== undefined) storage.setFreeBytes(options.freeBytes);
  const permissions = new FakePermissions(storage.permissions, options.deniedRequest);
  if (options.permissions) permissions.applyScenario(options.permissions);
  const fileStore = new FakeFileStore(storage, renderer, documentDirectory);
  const phone: FakePhone = { caps, storage, fileStore, permissions, renderer, fault };
  const captureEngine = new FakeCaptureEngine(phone);

  return {
    accessibility: new FakeAccessibility(),
    captureEngine,
    display: new FakeDisplay(),
    fileStore,
    haptics: new FakeHaptics(),
    keyValueStore: new FakeKeyValueStore(storage.entries),
    mediaProcessor: new FakeMediaProcessor(phone),
    motionSensor: new FakeMotionSensor(),
    permissions,
    photoLibrary: new FakePhotoLibrary(phone),
    shareSheet: new FakeShareSheet(fileStore),
    generateUuid: () => storage.generateUuid(),
    storage,
    renderer,
    setFault(nextFault) {
      phone.fault = nextFault;
    },
    relaunchApp(nextOptions) {
      captureEngine.simulateProcessExit();
      return createFakeServices({ device, documentDirectory, renderer, storage, ...nextOptions });
    },
  };
}
