import { flushWork } from './fakeClock';

/** Holds every call of a fake's method until the returned function is called. */
export function suspendCalls(service, methodName: string): () => Promise<void> {
  const method = service[methodName].bind(service);
  let endSuspension: () => void;
  const suspension = new Promise<void>((resolve) => (endSuspension = resolve));
  service[methodName] = (...args) => suspension.then(() => method(...args));
  return () => {
    endSuspension();
    return flushWork();
  };
}
