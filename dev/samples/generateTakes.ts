import { computeBitrateBps } from '@/capture/bitrate';
import { computeOutputSizes } from '@/capture/geometry';
import type { OutputPair } from '@/capture/outputPair';
import { createMediaFile, type MediaProbe } from '@/takes/mediaFile';
import {
  buildTakeDirectoryPath,
  getPhotoPath,
  getThumbnailPath,
  getVideoPath,
} from '@/takes/paths';
import { type MediaFile, SCHEMA_VERSION, type Take, type TakeRecord } from '@/takes/schema';
import { getTakeKey } from '@/takes/takeKey';
import { OUTPUT_KINDS, type PixelSize } from '@modules/capture-engine/contract';

import { CYCLE_HOURS, getSampleTakeId, type Sample, SAMPLES } from './samples';
import type { FakeFile, FakeStorage } from '../fakes/FakeStorage';

/** Every take that is generated from one sample shares these contents. */
export type SampleContentIds = OutputPair<{ video: string; image: string }>;

const HOUR_MS = 3_600_000;
const FPS = 30;
const PHOTO_SIZE_BYTES = 2_100_000;

function getSensorSize({ isDual }: Sample): PixelSize {
  return isDual ? { width: 3840, height: 2160 } : { width: 4032, height: 3024 };
}

function getOutcome({ condition }: Sample): Pick<Take, 'status' | 'stopReason'> {
  const hasFailed = condition === 'partial' || condition === 'failed';
  return hasFailed
    ? { status: condition, stopReason: 'writerError' }
    : { status: 'complete', stopReason: 'user' };
}

function createTake(id: string, createdAt: Date, sample: Sample): Take {
  const lens = sample.isDual ? 'both' : 'wide';
  const { width, height } = getSensorSize(sample);
  return {
    ...getOutcome(sample),
    id,
    createdAt: createdAt.toISOString(),
    directoryPath: buildTakeDirectoryPath(id, createdAt),
    isSavePending: false,
    durationMs: sample.durationSeconds * 1000,
    mode: sample.isDual ? 'dual' : 'single',
    lens,
    formatId: `${lens}-${width}x${height}`,
    orientation: 'portrait',
    fps: FPS,
    codec: 'hevc',
    container: 'mov',
    stabilization: 'off',
    isLog: sample.isLog ?? false,
    logProfile: sample.isLog ? 'appleLog' : null,
    verticalZoom: sample.isDual ? sample.zoom : 1,
  };
}

function listProbes(take: Take, sample: Sample): MediaProbe[] {
  if (sample.condition === 'failed') return [];
  const sizes = computeOutputSizes(getSensorSize(sample), 'portrait', 0);
  const outputKinds = sample.condition === 'partial' ? (['horizontal'] as const) : OUTPUT_KINDS;
  const videos = outputKinds.map((outputKind) => ({
    ...sizes[outputKind],
    sizeBytes: Math.round(
      (computeBitrateBps(sizes[outputKind], FPS, 'hevc') * sample.durationSeconds) / 8,
    ),
    durationMs: take.durationMs,
    localPath: getVideoPath(take, outputKind, 'mov'),
  }));
  const photos = Array.from({ length: sample.photoCount ?? 0 }, (_, index) =>
    OUTPUT_KINDS.map((outputKind) => ({
      ...sizes[outputKind],
      sizeBytes: PHOTO_SIZE_BYTES,
      durationMs: null,
      localPath: getPhotoPath(take, outputKind, index + 1, 'jpeg'),
    })),
  );
  return [...videos, ...photos.flat()];
}

/** Writes one file, its thumbnail and its library copy, as far as the sample's condition has them. */
function writeMedia(
  storage: FakeStorage,
  take: Take,
  probe: MediaProbe,
  { condition }: Sample,
  contentIds?: SampleContentIds,
): MediaFile {
  const file = createMediaFile(storage.generateUuid(), take, probe);
  const { width, height, sizeBytes, durationMs, localPath } = probe;
  const ids = contentIds?.[file.outputKind];
  const image: FakeFile = {
    sizeBytes,
    modifiedAtMs: Date.parse(take.createdAt),
    media: { type: 'image', width, height },
    contentId: ids?.image,
  };
  const storedFile: FakeFile =
    durationMs === null
      ? image
      : { ...image, media: { type: 'video', width, height, durationMs }, contentId: ids?.video };

  if (file.photoNumber) file.capturedAtMs = (file.photoNumber * take.durationMs) / 4;
  else file.droppedFrameCount = 0;
  if (condition !== 'no-thumbnail') {
    file.thumbnailPath = getThumbnailPath(file);
    storage.writeFile(file.thumbnailPath, { ...image, sizeBytes: 0 });
  }
  if (condition === 'also-in-library' || condition === 'only-in-library') {
    file.photoLibraryId = `asset-${file.id}`;
    storage.writeAsset(file.photoLibraryId, storedFile);
  }
  if (condition === 'only-in-library') file.localPath = null;
  else if (condition !== `${file.kind}-missing`) storage.writeFile(localPath, storedFile);
  return file;
}

/** Stores `takeCount` takes with their files. Without `renderSample` the files have no content. */
export async function generateTakes(
  storage: FakeStorage,
  takeCount: number,
  renderSample?: (sample: Sample) => Promise<SampleContentIds>,
): Promise<void> {
  const contentIdsBySample = await Promise.all(
    SAMPLES.slice(0, takeCount).map((sample) =>
      sample.condition === 'failed' ? undefined : renderSample?.(sample),
    ),
  );
  const nowMs = Date.now();
  SAMPLES.forEach((sample, sampleIndex) => {
    for (let takeIndex = sampleIndex; takeIndex < takeCount; takeIndex += SAMPLES.length) {
      const ageHours = Math.floor(takeIndex / SAMPLES.length) * CYCLE_HOURS + sample.ageHours;
      const createdAt = new Date(nowMs - ageHours * HOUR_MS);
      const take = createTake(getSampleTakeId(takeIndex), createdAt, sample);
      const files = listProbes(take, sample).map((probe) =>
        writeMedia(storage, take, probe, sample, contentIdsBySample[sampleIndex]),
      );
      const record: TakeRecord = { schemaVersion: SCHEMA_VERSION, take, files };
      storage.entries.set(getTakeKey(take), JSON.stringify(record));
    }
  });
}
