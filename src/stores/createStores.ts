import { preferencesSchema } from '@/capture/preferences';
import { settingsSchema, type Settings } from '@/capture/settings';
import type { Services } from '@/services/Services';
import { TEMPORARY_DIRECTORY } from '@/takes/paths';
import { createTakeContext } from '@/takes/TakeContext';

import { createAudioStore } from './audioStore';
import { createConditionStore } from './conditionStore';
import { createControlStore } from './controlStore';
import { createConversionStore } from './conversionStore';
import { createMediaActionStore } from './mediaActionStore';
import { createNoticeStore } from './noticeStore';
import { createPermissionStore } from './permissionStore';
import { createPersistedStore } from './persistedStore';
import { createPreviewStore } from './previewStore';
import { createRecorder } from './recorder';
import { createRecordingStore } from './recordingStore';
import { createSetupStore } from './setupStore';
import { createStoreView } from './storeView';
import { createTakeListStore } from './takeListStore';
import { createTakeSaver } from './takeSaver';
import { watchTakeWarnings } from './takeWarnings';
import { createTriggerStore } from './triggerStore';

/** Creates the app's state from one set of services. Each store depends only on earlier ones. */
export function createStores(services: Services) {
  const { captureEngine, fileStore, keyValueStore } = services;
  const context = createTakeContext(services);

  const noticeStore = createNoticeStore();
  const recordingStore = createRecordingStore();
  const permissionStore = createPermissionStore(services.permissions, noticeStore);
  const settingsStore = createPersistedStore(
    'settings',
    settingsSchema,
    keyValueStore,
    noticeStore,
  );
  const preferenceStore = createPersistedStore(
    'preferences',
    preferencesSchema,
    keyValueStore,
    noticeStore,
  );

  const setupStore = createSetupStore({
    captureEngine,
    noticeStore,
    recordingStore,
    settingsStore,
  });
  const controlStore = createControlStore({ captureEngine, noticeStore, setupStore });
  const previewStore = createPreviewStore({
    captureEngine,
    controlStore,
    permissionStore,
    setupStore,
  });
  const conditionStore = createConditionStore(captureEngine, setupStore);
  const audioStore = createAudioStore(captureEngine, previewStore);

  const conversionStore = createConversionStore(context, recordingStore, noticeStore);
  const takeSaver = createTakeSaver({
    context,
    conditionStore,
    conversionStore,
    noticeStore,
    settingsStore,
  });
  const takeListStore = createTakeListStore({ context, noticeStore, recordingStore, takeSaver });
  const mediaActionStore = createMediaActionStore({
    context,
    conversionStore,
    noticeStore,
    permissionStore,
  });

  const recorder = createRecorder({
    context,
    controlStore,
    conversionStore,
    noticeStore,
    permissionStore,
    previewStore,
    recordingStore,
    setupStore,
    takeSaver,
  });
  const triggerStore = createTriggerStore({
    captureEngine,
    conditionStore,
    preferenceStore,
    previewStore,
    recorder,
    recordingStore,
  });

  watchTakeWarnings({ audioStore, conditionStore, noticeStore, recordingStore });

  // Takes load only after the camera has started, so their number never delays the first shot.
  previewStore.subscribe(({ status }) => {
    if (status === 'stopped' || status === 'starting') return;
    void conditionStore.refreshFreeBytes();
    void takeListStore.loadTakes();
  });

  /** Loads what the first screen depends on. Call once per launch. Never rejects. */
  async function initializeStores(): Promise<void> {
    await Promise.allSettled([
      permissionStore.refreshPermissions(),
      settingsStore.loadState(),
      preferenceStore.loadState(),
      fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
    ]);
  }

  return {
    initializeStores,
    audioStore,
    conditionStore,
    controlStore,
    conversionStore,
    takeListStore,
    mediaActionStore,
    noticeStore,
    permissionStore,
    preferenceStore,
    previewStore,
    recorder,
    recordingStore: createStoreView(recordingStore),
    /** Read-only: `setupStore.changeSettings` fits each change to the format and honors the lock. */
    settingsStore: createStoreView<Settings>(settingsStore),
    setupStore,
    triggerStore,
  };
}

export type Stores = ReturnType<typeof createStores>;
