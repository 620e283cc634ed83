import type { EngineErrorCode } from '@modules/capture-engine/contract';

/** Throws an error with `code`, as a native rejection has, unless `condition` is truthy. */
export function assertCondition(
  condition: unknown,
  code: EngineErrorCode,
  message: string,
): asserts condition {
  if (!condition) throw Object.assign(new Error(message), { code });
}
