import * as z from 'zod';

export const SAFE_ZONES = ['tiktok', 'reels', 'shorts'] as const;
export type SafeZone = (typeof SAFE_ZONES)[number];

const COUNTDOWN_SECONDS_OPTIONS = [0, 3, 10] as const;

/** Camera choices that affect no file, and can therefore change during a take. */
export const preferencesSchema = z.object({
  previewLayout: z.enum(['sideBySide', 'stacked']).catch('sideBySide'),
  thirdsEnabled: z.boolean().catch(false),
  levelEnabled: z.boolean().catch(false),
  safeZone: z.enum(SAFE_ZONES).nullable().catch(null),
  countdownSeconds: z.literal(COUNTDOWN_SECONDS_OPTIONS).catch(0),
});

export type Preferences = z.infer<typeof preferencesSchema>;
