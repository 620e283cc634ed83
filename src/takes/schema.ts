import * as z from 'zod';

import { FORMAT_LENSES } from '@/capture/captureFormat';
import { ORIENTATIONS } from '@/capture/orientation';
import { CAPTURE_MODES } from '@/capture/settings';
import {
  CODECS,
  CONTAINERS,
  LOG_PROFILES,
  OUTPUT_KINDS,
  STABILIZATION_MODES,
  STOP_REASONS,
} from '@modules/capture-engine/contract';

export const SCHEMA_VERSION = 1;

const countSchema = z.int().nonnegative();

/** Capture fields are null on a take that was imported from files without a record. */
const takeSchema = z.object({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  directoryPath: z.string().min(1),
  status: z.enum(['recording', 'finalizing', 'complete', 'partial', 'failed']),
  /** `recovered`: the engine never reported the end. `imported`: the files had no record. */
  stopReason: z.enum([...STOP_REASONS, 'recovered', 'imported']).nullable(),
  /** True until the save target has been applied, so that a relaunch can finish the save. */
  isSavePending: z.boolean(),
  /** True while the directory may hold a file that `files` lacks, so that a relaunch lists it. */
  isScanPending: z.boolean().optional(),
  durationMs: countSchema,
  mode: z.enum(CAPTURE_MODES).nullable(),
  lens: z.enum(FORMAT_LENSES).nullable(),
  formatId: z.string().nullable(),
  orientation: z.enum(ORIENTATIONS).nullable(),
  fps: z.number().positive().nullable(),
  codec: z.enum(CODECS).nullable(),
  container: z.enum(CONTAINERS).nullable(),
  stabilization: z.enum(STABILIZATION_MODES).nullable(),
  isLog: z.boolean().nullable(),
  logProfile: z.enum(LOG_PROFILES).nullable(),
  verticalZoom: z.number().nullable(),
});

const mediaFileSchema = z.object({
  id: z.string().min(1),
  takeId: z.string().min(1),
  kind: z.enum([...OUTPUT_KINDS, 'photo', 'converted']),
  outputKind: z.enum(OUTPUT_KINDS),
  /** The original of a converted file. It may since have been deleted. */
  sourceFileId: z.string().nullable(),
  width: countSchema,
  height: countSchema,
  sizeBytes: countSchema,
  colorSpace: z.enum(['log', 'rec709', 'srgb']).nullable(),
  /** Null for a photo. */
  durationMs: countSchema.nullable(),
  /** Null unless the engine reported it. */
  droppedFrameCount: countSchema.nullable(),
  /** Media time of a photo. */
  capturedAtMs: countSchema.nullable(),
  /** Counts shutter presses from 1. The two stills of one press share it. */
  photoNumber: countSchema.nullable(),
  /** Null once the file has moved to the photo library. */
  localPath: z.string().nullable(),
  photoLibraryId: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
});

export const takeRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  take: takeSchema,
  files: z.array(mediaFileSchema),
});

export type Take = z.infer<typeof takeSchema>;
export type MediaFile = z.infer<typeof mediaFileSchema>;
export type TakeRecord = z.infer<typeof takeRecordSchema>;
export type TakeStopReason = NonNullable<Take['stopReason']>;
