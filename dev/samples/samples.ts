import type { SceneName } from '../browser/scenario';

export interface Sample {
  scene: SceneName;
  zoom: number;
  /** Age of the take within its cycle. */
  ageHours: number;
  durationSeconds: number;
  isLog?: boolean;
  isDual?: boolean;
  photoCount?: number;
  condition?:
    | 'partial'
    | 'failed'
    | 'no-thumbnail'
    | 'vertical-missing'
    | 'also-in-library'
    | 'only-in-library';
}

export const CYCLE_HOURS = 14 * 24;

/** Newest first. A larger library repeats them, one cycle earlier each time. */
export const SAMPLES: Sample[] = [
  { scene: 'sunset', zoom: 1, ageHours: 0.3, durationSeconds: 84, photoCount: 2 },
  { scene: 'noon', zoom: 1, ageHours: 3, durationSeconds: 38, isLog: true, photoCount: 1 },
  { scene: 'desert', zoom: 1, ageHours: 24, durationSeconds: 725, condition: 'also-in-library' },
  { scene: 'dusk', zoom: 1, ageHours: 27, durationSeconds: 16, condition: 'partial' },
  { scene: 'noon', zoom: 2, ageHours: 95, durationSeconds: 227, isDual: true },
  { scene: 'sunset', zoom: 1.6, ageHours: 146, durationSeconds: 52, condition: 'only-in-library' },
  { scene: 'dusk', zoom: 1.8, ageHours: 170, durationSeconds: 131, photoCount: 3 },
  { scene: 'desert', zoom: 1.5, ageHours: 199, durationSeconds: 9, isLog: true },
  { scene: 'noon', zoom: 1.3, ageHours: 221, durationSeconds: 64, condition: 'vertical-missing' },
  { scene: 'sunset', zoom: 1.2, ageHours: 250, durationSeconds: 27, condition: 'no-thumbnail' },
  { scene: 'dusk', zoom: 1, ageHours: 275, durationSeconds: 0, condition: 'failed' },
  { scene: 'desert', zoom: 2, ageHours: 310, durationSeconds: 302, isDual: true, photoCount: 1 },
];

/** Index 0 is the newest take. */
export function getSampleTakeId(takeIndex: number): string {
  return `00000000-0000-4000-8000-${String(takeIndex).padStart(12, '0')}`;
}
