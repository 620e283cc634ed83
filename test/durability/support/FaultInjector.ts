import { createPendingPromise, interceptServices } from './interceptServices';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';

interface InjectedFault {
  /** `rejectAlways` also rejects every later call of the same method. */
  kind: 'terminateBefore' | 'terminateAfter' | 'rejectOnce' | 'rejectAlways';
  callIndex: number;
}

/** Logs the service calls that follow `enableFault`, and applies `fault` to one of them. */
export class FaultInjector {
  readonly callNames: string[] = [];
  private isEnabled = false;
  private isTerminated = false;

  constructor(private readonly fault?: InjectedFault) {}

  enableFault(): void {
    this.isEnabled = true;
  }

  wrapServices = (services: FakeServices) =>
    interceptServices(services, async (name, invokeCall) => {
      if (!this.isEnabled) return invokeCall();
      if (this.isTerminated) return createPendingPromise();

      const faultKind = this.logCall(name);
      if (faultKind === 'terminateBefore') return this.terminateApp(services);
      if (faultKind?.startsWith('reject')) throw new Error(`Injected rejection of ${name}`);
      const result = await invokeCall();
      return faultKind === 'terminateAfter' ? this.terminateApp(services) : result;
    });

  /** Returns the kind of fault that applies to this call. */
  private logCall(name: string): InjectedFault['kind'] | null {
    this.callNames.push(name);
    if (!this.fault) return null;
    const { kind, callIndex } = this.fault;
    const isTarget = callIndex === this.callNames.length - 1;
    const isRepetition = kind === 'rejectAlways' && this.callNames[callIndex] === name;
    return isTarget || isRepetition ? kind : null;
  }

  private terminateApp(services: FakeServices): Promise<never> {
    this.isTerminated = true;
    services.captureEngine.simulateProcessExit();
    return createPendingPromise();
  }
}
