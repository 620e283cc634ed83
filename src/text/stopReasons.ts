import type { TakeStopReason } from '@/takes/schema';

/** Why a take ended without the user's Stop, as a full sentence. */
export const STOP_REASON_TEXTS: Record<Exclude<TakeStopReason, 'user'>, string> = {
  lowStorage: 'Storage was almost full.',
  call: 'A call interrupted the take.',
  background: 'Tallwide left the screen.',
  cameraDisconnected: 'Another app took the camera.',
  microphoneLost: 'Tallwide lost access to the microphone.',
  thermal: 'Your phone got too hot.',
  mediaServicesReset: 'The phone restarted its camera.',
  teardown: 'The camera was closed.',
  writerError: 'Your phone couldn’t keep writing the files.',
  recovered: 'The recording ended unexpectedly.',
  imported: 'Tallwide found these files in its folder.',
};
