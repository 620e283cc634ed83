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

export function rejectNextCall(service, methodName: string): void {
  jest
    .spyOn(service, methodName)
    .mockRejectedValueOnce(new Error(`Injected rejection of ${methodName}`));
}

/** Returns an array that receives the name of each listed method when it is called. */
export function logCalls(services, methodNamesByService: Record<string, string[]>): string[] {
  const calledNames: string[] = [];
  for (const [serviceName, methodNames] of Object.entries(methodNamesByService)) {
    const service = services[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName].bind(service);
      service[methodName] = (...args) => {
        calledNames.push(methodName);
        return method(...args);
      };
    }
  }
  return calledNames;
}
