import * as z from 'zod';

import {
  CODECS,
  CONTAINERS,
  PHOTO_FORMATS,
  STABILIZATION_MODES,
} from '@modules/capture-engine/contract';

import { FORMAT_LENSES } from './captureFormat';

export const CAPTURE_MODES = ['dual', 'single'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

export const SAVE_TARGETS = ['photos', 'app', 'both'] as const;
export type SaveTarget = (typeof SAVE_TARGETS)[number];

/** Each field falls back to its default alone, so one invalid value resets no other. */
export const settingsSchema = z.object({
  codec: z.enum(CODECS).catch('hevc'),
  /** Null selects the first container that the device lists. */
  container: z.enum(CONTAINERS).nullable().catch(null),
  fps: z.number().positive().catch(30),
  stabilization: z.enum(STABILIZATION_MODES).catch('off'),
  logEnabled: z.boolean().catch(false),
  autoConvertRec709: z.boolean().catch(false),
  saveTarget: z.enum(SAVE_TARGETS).catch('both'),
  photoFormat: z.enum(PHOTO_FORMATS).catch('jpeg'),
  lastMode: z.enum(CAPTURE_MODES).catch('single'),
  cameraFacing: z.enum(['back', 'front']).catch('back'),
  /** One id per format list, so switching camera or mode and back restores the format. */
  lastFormatIds: z.partialRecord(z.enum(FORMAT_LENSES), z.string()).catch({}),
});

export type Settings = z.infer<typeof settingsSchema>;
