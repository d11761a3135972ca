import fc from 'fast-check';

import { installFakeClock } from '../../../../test-support/fakeClock';
import { runSequence } from '../../../../test-support/faults/runSequence';
import { sequenceArbitrary } from '../../../../test-support/faults/steps';

/** `npm run test:faults` sets `faultRun`. */
const { faultRun } = globalThis as { faultRun?: { seed: number; numRuns: number } };
const RUN = faultRun ?? { seed: 0, numRuns: 200 };
const SEQUENCE_TIMEOUT_MS = 2_000;

/** Without these, a run could pass by never reaching the hard cases. */
const REQUIRED_EVENTS = [
  'fault:kill',
  'fault:lock',
  'fault:write_failure',
  'fault:clock_forward',
  'fault:clock_back',
  'transaction:completed',
  'transaction:failed',
  'transaction:expired',
  'killed:completed',
  'killed:expired',
  'killed:no_row',
  'error:no_row',
  'retry',
];

installFakeClock();

test(
  `none of ${RUN.numRuns} sequences of actions and faults loses, repeats or misreports a payment`,
  async () => {
    const eventCounts: Record<string, number> = {};
    function recordEvent(name: string) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    }

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(steps, recordEvent)),
      { ...RUN, includeErrorInReport: true },
    );

    // eslint-disable-next-line no-console -- The long run reports what its sequences reached.
    if (faultRun) console.table(eventCounts);
    expect(Object.keys(eventCounts)).toEqual(expect.arrayContaining(REQUIRED_EVENTS));
  },
  RUN.numRuns * SEQUENCE_TIMEOUT_MS,
);
