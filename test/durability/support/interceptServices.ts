import type { Services } from '@/services/Services';

/** `name` is `service.method`. The call reaches the fake only through `invokeCall`. */
type Interceptor = (name: string, invokeCall: () => Promise<unknown>) => Promise<unknown>;

const SERVICE_NAMES = [
  'captureEngine',
  'display',
  'fileStore',
  'keyValueStore',
  'mediaProcessor',
  'permissions',
  'photoLibrary',
];
const SYNCHRONOUS_METHOD_NAMES = ['addListener', 'getUri'];

/** Routes every asynchronous service call through `interceptCall`. */
export function interceptServices(services: Services, interceptCall: Interceptor): Services {
  const createProxy = (serviceName: string) =>
    new Proxy(services[serviceName], {
      get:
        (service, methodName: string) =>
        (...args) => {
          const invokeCall = () => service[methodName](...args);
          if (SYNCHRONOUS_METHOD_NAMES.includes(methodName)) return invokeCall();
          return interceptCall(`${serviceName}.${methodName}`, invokeCall);
        },
    });
  return {
    ...services,
    ...Object.fromEntries(SERVICE_NAMES.map((name) => [name, createProxy(name)])),
  };
}

/** The response to a terminated process: no code that awaits it ever runs. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
