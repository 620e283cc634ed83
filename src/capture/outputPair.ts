import type { OutputKind } from '@modules/capture-engine/contract';

export type OutputPair<Value> = Record<OutputKind, Value>;

export function createOutputPair<Value>(
  getValue: (outputKind: OutputKind) => Value,
): OutputPair<Value> {
  return { vertical: getValue('vertical'), horizontal: getValue('horizontal') };
}
