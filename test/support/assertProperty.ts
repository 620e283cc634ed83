import * as fc from 'fast-check';

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 916, numRuns: 400 });
}
