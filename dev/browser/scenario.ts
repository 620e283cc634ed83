import * as z from 'zod';

import { PERMISSION_KINDS } from '@/services/Permissions';

import { DEVICE_PROFILES, type DeviceName } from '../devices';
import { PERMISSION_SCENARIOS } from '../fakes/FakePermissions';
import { FAULTS } from '../fakes/FakePhone';

const scenarioSchema = z
  .object({
    device: z.enum(Object.keys(DEVICE_PROFILES) as DeviceName[]),
    permissions: z.enum(PERMISSION_SCENARIOS),
    deniedRequest: z.enum(PERMISSION_KINDS),
    takeCount: z.coerce.number().int().nonnegative(),
    freeMb: z.coerce.number().nonnegative(),
    fault: z.enum(FAULTS),
    scene: z.enum(['sunset', 'noon', 'desert', 'dusk']),
  })
  .partial();

export type Scenario = z.infer<typeof scenarioSchema>;
export type SceneName = NonNullable<Scenario['scene']>;

export function parseScenario(queryString: string): Scenario {
  const result = scenarioSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}
