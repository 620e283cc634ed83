import { FaultInjector } from './support/FaultInjector';
import { RECOVERY_INVARIANTS } from './support/invariants';
import { OPERATIONS } from './support/operations';
import { SINGLE_FORMAT_DEVICE } from './support/singleFormatDevice';
import { TrackingStorage } from './support/TrackingStorage';
import { flushWork } from '../support/fakeClock';
import { relaunchStores } from '../support/launchStores';

const QUERY_PATTERN = /\.(get|list|locate|probe)/;

const FAULT_CASES = [
  { kind: 'terminateBefore', description: 'is terminated before each side effect' },
  { kind: 'terminateAfter', description: 'is terminated after each side effect' },
  { kind: 'rejectOnce', description: 'has each call rejected once' },
  { kind: 'rejectAlways', description: 'has a method rejected from each call on' },
];

async function runOperation({ settings, prepareApp, startOperation }, fault?) {
  const injector = new FaultInjector(fault);
  const { wrapServices, callNames } = injector;
  const app = await prepareApp({
    device: SINGLE_FORMAT_DEVICE,
    settings,
    storage: new TrackingStorage(),
    wrapServices,
  });
  injector.enableFault();
  await startOperation(app);
  await flushWork();
  return { app, callNames };
}

/** Runs `operation` once per call that it makes, with a fault at that call, and relaunches. */
async function listViolations(operation, kind) {
  const violations = [];
  const { callNames } = await runOperation(operation);
  for (const [callIndex, callName] of callNames.entries()) {
    if (kind.startsWith('terminate') && QUERY_PATTERN.test(callName)) continue;
    const run = await runOperation(operation, { kind, callIndex });
    if (run.callNames[callIndex] !== callName) {
      throw new Error(`The fault missed ${callName} at callIndex ${callIndex}`);
    }
    const app = await relaunchStores(run.app);
    for (const [invariant, checkInvariant] of Object.entries(RECOVERY_INVARIANTS)) {
      const details = await checkInvariant(app);
      if (details.length > 0) violations.push({ invariant, callIndex, callName, details });
    }
  }
  return violations;
}

describe.each(OPERATIONS)('$name', (operation) => {
  it('makes the calls that the faults are meant for', async () => {
    const { callNames } = await runOperation(operation);

    const methodNames = callNames.map((name) => name.split('.')[1]);
    expect(methodNames).toEqual(expect.arrayContaining(operation.expectedMethodNames));
  });

  describe.each(FAULT_CASES)('$description', ({ kind }) => {
    let violations;
    beforeAll(async () => {
      violations = await listViolations(operation, kind);
    });

    it.each(Object.keys(RECOVERY_INVARIANTS))('recovery %s', (invariant) => {
      expect(violations.filter((violation) => violation.invariant === invariant)).toEqual([]);
    });
  });
});
