import { Mutex } from 'async-mutex';

import type { Services } from '@/services/Services';

import { TakeRepository } from './TakeRepository';

/** What every operation on takes needs. */
export interface TakeContext extends Services {
  repository: TakeRepository;
  /** Serializes the operations that create, move or delete one take's files. Not reentrant. */
  runExclusive<Result>(takeId: string, operation: () => Promise<Result>): Promise<Result>;
  /** Serializes adoptions, so that no file enters two records. */
  adoptionMutex: Mutex;
  /** Serializes library copies, so that each free-space check accounts for the previous copy. */
  libraryCopyMutex: Mutex;
}

export function createTakeContext(services: Services): TakeContext {
  const mutexes = new Map<string, Mutex>();
  return {
    ...services,
    repository: new TakeRepository(services.keyValueStore),
    adoptionMutex: new Mutex(),
    libraryCopyMutex: new Mutex(),
    runExclusive(takeId, operation) {
      const mutex = mutexes.get(takeId) ?? new Mutex();
      mutexes.set(takeId, mutex);
      return mutex.runExclusive(operation);
    },
  };
}
