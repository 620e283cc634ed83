import type { ComponentType } from 'react';

import type {
  CaptureEvents,
  ControlFunctions,
  PreviewViewProps,
  RecordingFunctions,
  SessionFunctions,
} from '@modules/capture-engine/contract';

import type { Subscription } from './Subscription';

export interface CaptureEngine extends SessionFunctions, RecordingFunctions, ControlFunctions {
  PreviewView: ComponentType<PreviewViewProps>;
  addListener<EventName extends keyof CaptureEvents>(
    eventName: EventName,
    listener: CaptureEvents[EventName],
  ): Subscription;
}
