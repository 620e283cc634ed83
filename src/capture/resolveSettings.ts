import {
  STABILIZATION_MODES,
  type Codec,
  type Container,
  type DeviceCaps,
  type PhotoFormat,
  type StabilizationCaps,
} from '@modules/capture-engine/contract';

import { canCarryLog, OFFERED_FPS, type CaptureFormat, type FormatLens } from './captureFormat';
import type { FormatCatalog } from './formatCatalog';
import type { Settings } from './settings';

export type ResolvedSettings = Settings & { container: Container };

const FITTED_KEYS = ['logEnabled', 'fps', 'codec', 'stabilization'] as const;
export type FittedKey = (typeof FITTED_KEYS)[number];

/** Settings that the format can record, with the alternatives that remain valid. */
export interface CaptureSetup {
  format: CaptureFormat;
  settings: ResolvedSettings;
  options: {
    codecs: Codec[];
    containers: Container[];
    fpsOptions: number[];
    stabilizationModes: StabilizationCaps[];
    photoFormats: PhotoFormat[];
  };
  /** The settings that had to change to fit the format. */
  changedKeys: FittedKey[];
}

function getRequestedLens({ cameraFacing, lastMode }: Settings): FormatLens {
  if (cameraFacing === 'front') return 'front';
  return lastMode === 'dual' ? 'both' : 'wide';
}

/** Returns the saved format, or else the largest one; undefined when the device lists none. */
export function resolveFormat(saved: Settings, catalog: FormatCatalog): CaptureFormat | undefined {
  const lensOrder: FormatLens[] = [getRequestedLens(saved), 'wide', 'front'];
  const lens = lensOrder.find((candidate) => catalog[candidate].length > 0);
  if (!lens) return undefined;
  return catalog[lens].find(({ id }) => id === saved.lastFormatIds[lens]) ?? catalog[lens][0];
}

function selectOption<Option>(options: Option[], preferred: Option | null | undefined): Option {
  const selected = options.find((option) => option === preferred) ?? options[0];
  if (selected === undefined) {
    throw new Error(`options is empty; preferred is ${String(preferred)}`);
  }
  return selected;
}

/** Fits log, then frame rate, then codec and stabilization: each step limits the later ones. */
export function resolveSettings(
  saved: Settings,
  format: CaptureFormat,
  { containers, photoFormats }: Pick<DeviceCaps, 'containers' | 'photoFormats'>,
): CaptureSetup {
  const logProfile = saved.logEnabled ? format.logProfile : null;
  const encodings = format.encodings.filter(({ codec }) => canCarryLog(codec, logProfile));
  const listCodecs = (fps: number) =>
    encodings.filter((encoding) => encoding.fpsOptions.includes(fps)).map(({ codec }) => codec);

  const fpsOptions = OFFERED_FPS.filter((option) => listCodecs(option).length > 0);
  const fps = selectOption(
    fpsOptions,
    fpsOptions.findLast((option) => option <= saved.fps),
  );
  const codecs = listCodecs(fps);

  const stabilizationModes = format.stabilizationModes.filter(({ maxFps }) => fps <= maxFps);
  const savedStrength = STABILIZATION_MODES.indexOf(saved.stabilization);
  const stabilization = stabilizationModes.findLast(
    ({ mode }) => STABILIZATION_MODES.indexOf(mode) <= savedStrength,
  );

  const settings: ResolvedSettings = {
    ...saved,
    logEnabled: logProfile !== null,
    fps,
    codec: selectOption(codecs, saved.codec),
    stabilization: stabilization?.mode ?? 'off',
    container: selectOption(containers, saved.container),
    photoFormat: selectOption(photoFormats, saved.photoFormat),
    lastMode: format.lens === 'both' ? 'dual' : 'single',
    cameraFacing: format.lens === 'front' ? 'front' : 'back',
  };
  return {
    format,
    settings,
    options: { codecs, containers, fpsOptions, stabilizationModes, photoFormats },
    changedKeys: FITTED_KEYS.filter((key) => settings[key] !== saved[key]),
  };
}

/** Removes from `changedKeys` each setting that already has its fitted value in `current`. */
export function omitAppliedChanges(setup: CaptureSetup, current: Settings): CaptureSetup {
  const changedKeys = setup.changedKeys.filter((key) => setup.settings[key] !== current[key]);
  return { ...setup, changedKeys };
}
