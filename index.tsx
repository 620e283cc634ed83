import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { createAccessibility } from '@/services/expo/accessibility';
import { createCaptureEngine } from '@/services/expo/captureEngine';
import { createDisplay } from '@/services/expo/display';
import { createFileStore } from '@/services/expo/fileStore';
import { generateUuid } from '@/services/expo/generateUuid';
import { createHaptics } from '@/services/expo/haptics';
import { createKeyValueStore } from '@/services/expo/keyValueStore';
import { createMediaProcessor } from '@/services/expo/mediaProcessor';
import { createMotionSensor } from '@/services/expo/motionSensor';
import { createPermissions } from '@/services/expo/permissions';
import { createPhotoLibrary } from '@/services/expo/photoLibrary';
import { createShareSheet } from '@/services/expo/shareSheet';
import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';

const services: Services = {
  accessibility: createAccessibility(),
  captureEngine: createCaptureEngine(),
  display: createDisplay(),
  fileStore: createFileStore(),
  haptics: createHaptics(),
  keyValueStore: createKeyValueStore(),
  mediaProcessor: createMediaProcessor(),
  motionSensor: createMotionSensor(),
  permissions: createPermissions(),
  photoLibrary: createPhotoLibrary(),
  shareSheet: createShareSheet(),
  generateUuid,
};
const stores = createStores(services);

registerRootComponent(() => <AppRoot services={services} stores={stores} />);
