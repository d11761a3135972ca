import fc from 'fast-check';

/** The guarantees hold while a send shows in history within 5 minutes, or 1 with a wrong clock. */
const LONG_HISTORY_LAG_MS = 200_000;
const SHORT_HISTORY_LAG_MS = 20_000;

/** A payment passes about 20 checkpoints, and the poll that settles it about 20 more. */
const checkpoint = fc.noBias(fc.oneof(fc.nat(20), fc.nat(44)));
const balance = fc.constantFrom('bitcoin', 'cash');
const count = fc.constantFrom(1, 1, 2, 4);

const payment = fc.record({
  kind: fc.constant('pay'),
  payeeKind: fc.constantFrom(
    'spark_address',
    'spark_invoice',
    'bolt11',
    'bolt11_without_amount',
    'lightning_address',
  ),
  balance,
  // Few distinct amounts, so that transfers often look alike.
  amountSats: fc.constantFrom(2_000n, 2_000n, 2_000n, 3_000n, 60_000n, 'max'),
  outcome: fc.constantFrom('succeed', 'succeed', 'succeed', 'fail', 'hold'),
});

const conversion = fc.record({
  kind: fc.constant('convert'),
  from: balance,
  amountMinor: fc.constantFrom(2_000n, 2_000n, 3_000n, 'max'),
});

const otherAction = fc.record({
  kind: fc.constantFrom(
    'receive_lightning',
    'receive_sats',
    'receive_cash',
    'card_topup',
    'chain_topup',
    'optimize_funds',
  ),
});

const action = fc.oneof(
  { arbitrary: payment, weight: 5 },
  { arbitrary: fc.record({ kind: fc.constant('pay_last_payee') }), weight: 2 },
  { arbitrary: conversion, weight: 2 },
  { arbitrary: otherAction, weight: 2 },
);

/** Affects the SDK call that moves the funds. */
const sendFault = fc.record({
  target: fc.constant('send'),
  kind: fc.constantFrom('response_lost', 'retry_rejected', 'unreachable', 'refused', 'slow'),
  delayMs: fc.constantFrom(3_000, 12_000, 35_000),
  count,
});

const requestFault = fc.record({
  target: fc.constant('network'),
  kind: fc.constantFrom('response_lost', 'unreachable', 'refused', 'slow'),
  operation: fc.constantFrom(
    undefined,
    'getTransfers',
    'queryTokenTransactionsWithFilters',
    'orchestra.quote',
    'orchestra.submit',
    'orchestra.status',
  ),
  delayMs: fc.constantFrom(3_000, 12_000, 35_000),
  count,
});

const deviceFault = fc.record({
  target: fc.constant('device'),
  kind: fc.constantFrom('kill', 'kill', 'lock', 'write_failure'),
  checkpoint,
});

const clockFault = fc.record({
  target: fc.constant('device'),
  kind: fc.constantFrom('clock_forward', 'clock_back'),
  checkpoint,
});

function buildSequence(historyLagMs: number, clockFaultWeight: number) {
  const flowFault = fc.record({
    target: fc.constant('network'),
    kind: fc.constantFrom(
      'late_history',
      'late_history',
      'late_claim',
      'interrupted_send',
      'swap_stall',
      'swap_refund',
      'lookup_unavailable',
    ),
    delayMs: fc.constantFrom(2_000, historyLagMs),
    count,
  });
  const fault = fc.oneof(
    { arbitrary: sendFault, weight: 3 },
    { arbitrary: deviceFault, weight: 3 },
    { arbitrary: flowFault, weight: 3 },
    { arbitrary: requestFault, weight: 1 },
    { arbitrary: clockFault, weight: clockFaultWeight },
  );
  const step = fc.record({
    deviceIndex: fc.constantFrom(0, 0, 0, 1),
    action,
    faults: fc.array(fault, { maxLength: 3 }),
    isPollingAtPress: fc.boolean(),
    tapCount: fc.constantFrom(1, 1, 2),
    /** The time between the polls that follow the action. */
    pollIntervalMs: fc.constantFrom(0, 300, 5_000, 70_000, 310_000),
  });
  return fc.array(step, { minLength: 1, maxLength: 6 });
}

export const sequenceArbitrary = fc.oneof(
  buildSequence(LONG_HISTORY_LAG_MS, 0),
  buildSequence(SHORT_HISTORY_LAG_MS, 2),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Step = ValueOf<typeof sequenceArbitrary>[number];
export type PaymentAction = ValueOf<typeof payment>;
export type ExternalAction = ValueOf<typeof otherAction>;
export type DeviceFault = ValueOf<typeof deviceFault | typeof clockFault>;
