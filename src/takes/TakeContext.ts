import { Mutex } from 'async-mutex';

import type { Services } from '@/services/Services';

import { TakeRepository } from './TakeRepository';

/** What every operation on takes needs. */
export interface TakeContext extends Services {
  repository: TakeRepository;
  /** Serializes the operations that create, move or delete one take's files. Not reentrant. */
  runExclusive<Result>(takeId: string, operation: () => Promise<Result>): Promise<Result>;
}

export function createTakeContext(services: Services): TakeContext {
  const mutexes = new Map<string, Mutex>();
  return {
    ...services,
    repository: new TakeRepository(services.keyValueStore),
    runExclusive(takeId, operation) {
      const mutex = mutexes.get(takeId) ?? new Mutex();
      mutexes.set(takeId, mutex);
      return mutex.runExclusive(operation);
    },
  };
}
