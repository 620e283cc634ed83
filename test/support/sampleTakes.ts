import { getSampleTakeId } from '../../dev/samples/samples';

/** Indices into `SAMPLES`. */
export const SAMPLE_INDICES = {
  withPhotos: 0,
  log: 1,
  alsoInLibrary: 2,
  partial: 3,
  dual: 4,
  onlyInLibrary: 5,
  verticalMissing: 8,
  noThumbnail: 9,
  failed: 10,
};

export type SampleName = keyof typeof SAMPLE_INDICES;

export function getSamplePath(name: SampleName): string {
  return `/takes/${getSampleTakeId(SAMPLE_INDICES[name])}`;
}
