import type { ZodType } from 'zod';

/** Returns null when `json` is malformed or does not match `schema`. */
export function parseStoredJson<Value>(json: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
