import type { AudioInput } from '@modules/capture-engine/contract';

import type { Fault } from '../FakePhone';

export const BUILT_IN_INPUT: AudioInput = { name: 'Built-in microphone', isBuiltIn: true };
export const EXTERNAL_INPUT: AudioInput = { name: 'USB microphone', isBuiltIn: false };

/** Without a fault the level varies between −26 and −10 dBFS, like speech. */
export function computePeakDb(fault: Fault | null, timeMs: number): number {
  if (fault === 'microphone-silent') return -120;
  if (fault === 'microphone-clipping') return 0;
  return -18 + 5 * Math.sin(timeMs / 410) + 3 * Math.sin(timeMs / 130);
}
