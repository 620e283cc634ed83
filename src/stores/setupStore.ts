import { createStore } from 'zustand/vanilla';

import type { CaptureFormat } from '@/capture/captureFormat';
import { buildCapturePlan } from '@/capture/capturePlan';
import { buildFormatCatalog, type FormatCatalog } from '@/capture/formatCatalog';
import { detectDeviceOrientation, type DeviceOrientation } from '@/capture/orientation';
import {
  omitAppliedChanges,
  resolveFormat,
  resolveSettings,
  type CaptureSetup,
} from '@/capture/resolveSettings';
import type { CaptureMode, Settings } from '@/capture/settings';
import type { CaptureEngine } from '@/services/CaptureEngine';
import type { Gravity } from '@/services/MotionSensor';
import { createSettingsChangeNotice, SETTINGS_NOTICES } from '@/text/notices/settingsNotices';
import type { CapturePlan, DeviceCaps } from '@modules/capture-engine/contract';

import type { NoticeStore } from './noticeStore';
import type { PersistedStore } from './persistedStore';
import { selectIsTakeActive, type RecordingStore } from './recordingStore';
import { createStoreView } from './storeView';

interface SetupState {
  /** Null until `loadCaps` has succeeded. */
  device: { caps: DeviceCaps; catalog: FormatCatalog } | null;
  deviceOrientation: DeviceOrientation;
  /** Null while `device` is null or lists no format. */
  setup: CaptureSetup | null;
  /** Its crops are centered; the control store holds the reframed ones. */
  plan: CapturePlan | null;
}

interface SetupDependencies {
  captureEngine: CaptureEngine;
  settingsStore: PersistedStore<Settings>;
  recordingStore: RecordingStore;
  noticeStore: NoticeStore;
}

/** Holds what the next take will record. Every change is ignored while a take is active. */
export function createSetupStore({
  captureEngine,
  settingsStore,
  recordingStore,
  noticeStore,
}: SetupDependencies) {
  const store = createStore<SetupState>(() => ({
    device: null,
    deviceOrientation: 'portrait',
    setup: null,
    plan: null,
  }));
  const isLocked = () => selectIsTakeActive(recordingStore.getState());

  function updateState(changes: Partial<SetupState>): void {
    const { setup, deviceOrientation } = { ...store.getState(), ...changes };
    store.setState({
      ...changes,
      plan: setup && buildCapturePlan(setup.format, setup.settings, deviceOrientation),
    });
  }

  function resolveSetup(settings: Settings, device: SetupState['device']): CaptureSetup | null {
    const format = device && resolveFormat(settings, device.catalog);
    return format ? resolveSettings(settings, format, device.caps) : null;
  }

  /** Reads the device's capabilities, unless a usable format is already known. */
  async function loadCaps(): Promise<void> {
    if (store.getState().setup) return;
    const caps = await captureEngine.getCaps();
    const device = { caps, catalog: buildFormatCatalog(caps) };
    updateState({ device, setup: resolveSetup(settingsStore.getState(), device) });
  }

  /**
   * Saves `changes` and the adjustments that they cause. The adjustments for another lens are not
   * saved, so that switching back restores the frame rate, stabilization and log.
   */
  function changeSettings(changes: Partial<Settings>): void {
    if (isLocked()) return;
    const { device, setup: previous } = store.getState();
    const resolved = resolveSetup({ ...settingsStore.getState(), ...changes }, device);
    if (!previous || !resolved) return settingsStore.updateState(changes);

    const setup = omitAppliedChanges(resolved, previous.settings);
    const savedKeys = setup.format.lens === previous.format.lens ? setup.changedKeys : [];
    const adjustments = Object.fromEntries(savedKeys.map((key) => [key, setup.settings[key]]));
    settingsStore.updateState({ ...changes, ...adjustments });
    updateState({ setup });
    noticeStore.showNotice(createSettingsChangeNotice(setup));
  }

  function selectFormat({ lens, id }: CaptureFormat): void {
    changeSettings({ lastFormatIds: { ...settingsStore.getState().lastFormatIds, [lens]: id } });
  }

  function selectMode(lastMode: CaptureMode): void {
    const settings = store.getState().setup?.settings;
    if (isLocked() || !settings || settings.lastMode === lastMode) return;
    if (settings.cameraFacing === 'front') {
      noticeStore.showNotice(SETTINGS_NOTICES.switchedToRearCameras);
    }
    changeSettings({ lastMode, cameraFacing: 'back' });
  }

  function switchCamera(): void {
    const settings = store.getState().setup?.settings;
    if (isLocked() || !settings) return;
    if (settings.lastMode === 'dual') noticeStore.showNotice(SETTINGS_NOTICES.switchedToSingleLens);
    changeSettings({ cameraFacing: settings.cameraFacing === 'front' ? 'back' : 'front' });
  }

  function applyGravity(gravity: Gravity): void {
    if (isLocked()) return;
    const previous = store.getState().deviceOrientation;
    const deviceOrientation = detectDeviceOrientation(gravity, previous);
    if (deviceOrientation !== previous) updateState({ deviceOrientation });
  }

  return {
    ...createStoreView(store),
    loadCaps,
    changeSettings,
    selectFormat,
    selectMode,
    switchCamera,
    applyGravity,
  };
}

export type SetupStore = ReturnType<typeof createSetupStore>;
