import type { Subscription } from '@/services/Subscription';
import type { CaptureEvents } from '@modules/capture-engine/contract';

type EventName = keyof CaptureEvents;

interface Registration {
  eventName: EventName;
  listener: CaptureEvents[EventName];
}

export class CaptureEventEmitter {
  private readonly registrations = new Set<Registration>();

  addListener(eventName: EventName, listener: CaptureEvents[EventName]): Subscription {
    const registration = { eventName, listener };
    this.registrations.add(registration);
    return { remove: () => void this.registrations.delete(registration) };
  }

  removeAllListeners(): void {
    this.registrations.clear();
  }

  emitEvent<Name extends EventName>(name: Name, ...args: Parameters<CaptureEvents[Name]>): void {
    for (const { eventName, listener } of [...this.registrations]) {
      if (eventName === name) Reflect.apply(listener, undefined, args);
    }
  }
}
