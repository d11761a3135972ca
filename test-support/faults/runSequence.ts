import { Device } from './device';
import {
  assertBalancesMatch,
  assertHistoryMatches,
  assertRestoreMatches,
} from './historyInvariants';
import { listLedgerRows } from './ledgerRows';
import {
  assertDebitsConfirmed,
  assertInvoiceNotResent,
  assertNotPaidTwice,
  assertResultsTrue,
} from './paymentInvariants';
import { Scenario } from './scenario';
import type { Step } from './steps';
import { runUntilSettled, waitForDuration } from './virtualTime';

const START_TIME = new Date('2027-01-01T12:00:00Z');
const FUNDS = { sats: 100_000n, usdbBaseUnits: 65_004_321n };
/** Longer than any injected delay, and than the deadline of an attempt. */
const RECOVERY_POLL_INTERVAL_MS = 310_000;
/** Reached only if the ledger itself has a pending send. */
const MAX_RECOVERY_POLL_COUNT = 6;

async function readSnapshot(device: Device) {
  return (await device.openApp()).services.snapshot.getValue();
}

/** Ends every fault, and lets the devices poll until nothing is pending. */
async function recoverDevices({ network, devices }: Scenario): Promise<void> {
  const { control, ledger } = network;
  for (const device of devices.values()) device.clearFaults();
  await control.clearFaults();
  for (const { outcome, encodedInvoice: invoice } of ledger.invoicesByHash.values()) {
    if (outcome === 'hold') await control.releaseInvoice({ invoice });
  }
  for (let pollIndex = 0; pollIndex < MAX_RECOVERY_POLL_COUNT; pollIndex += 1) {
    await waitForDuration(RECOVERY_POLL_INTERVAL_MS);
    for (const device of devices.values()) await device.pollWallet();
    const histories = await Promise.all([...devices.values()].map((each) => each.readHistory()));
    if (histories.flat().every((row) => row?.status !== 'pending')) return;
  }
}

async function assertInvariants({ network, devices, intents, recordEvent }: Scenario) {
  const rows = listLedgerRows(network);
  const snapshots = await Promise.all([...devices.values()].map(readSnapshot));
  const history = snapshots.flatMap(({ transactions = [] }) => transactions);

  assertDebitsConfirmed(intents, rows);
  for (const target of new Set(intents.map((intent) => intent.target))) {
    const targetIntents = intents.filter((intent) => intent.target === target);
    assertNotPaidTwice(targetIntents, rows);
    for (const device of devices.values()) {
      const deviceIntents = targetIntents.filter((intent) => intent.device === device);
      if (deviceIntents.length > 0) assertInvoiceNotResent(deviceIntents, rows);
    }
    assertResultsTrue(targetIntents, rows, history);
  }

  const restoredDevice = new Device(network, recordEvent);
  await restoredDevice.pollWallet();
  for (const snapshot of snapshots) {
    assertBalancesMatch(snapshot, network);
    assertHistoryMatches(snapshot, rows);
    assertRestoreMatches(snapshot, await readSnapshot(restoredDevice));
  }

  for (const { quote, result } of intents.flatMap(({ confirmations }) => confirmations)) {
    recordEvent(`${result}:${history.find(({ id }) => id === quote.id)?.status ?? 'no_row'}`);
  }
}

/** Runs `steps` on a new wallet and throws if an invariant is broken. Needs fake timers. */
export function runSequence(steps: Step[], recordEvent: (name: string) => void): Promise<void> {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const scenario = new Scenario(recordEvent);
  const { control, wallet } = scenario.network;

  async function runScenario() {
    await control.fundWallet({ wallet, ...FUNDS });
    for (const step of steps) await scenario.runStep(step);
    await recoverDevices(scenario);
    await assertInvariants(scenario);
  }
  return runUntilSettled(runScenario());
}
