import { Device } from './device';
import { createNetwork } from './network';
import { createPayee } from './payees';
import type { Step } from './steps';
import { shouldRetry, attemptIntent, type Intent } from './user';
import { waitForDuration } from './virtualTime';

const SEND_OPERATIONS = ['payLightningInvoice', 'transfer', 'transferTokens'] as const;
/** When a poll overlaps a send that is still running. */
const CONCURRENT_POLL_DELAY_MS = 1_000;

/** One wallet on two devices, and a user who tries again whenever the app says that it is safe. */
export class Scenario {
  readonly network = createNetwork();
  readonly devices = new Map<number, Device>();
  readonly intents: Intent[] = [];

  constructor(readonly recordEvent: (name: string) => void) {}

  async runStep(step: Step): Promise<void> {
    const device = this.devices.get(step.deviceIndex) ?? new Device(this.network, this.recordEvent);
    this.devices.set(step.deviceIndex, device);
    await this.injectNetworkFaults(step);
    const scheduleDeviceFaults = () => {
      for (const fault of step.faults) if (fault.target === 'device') device.scheduleFault(fault);
    };

    const target = await this.startAction(step.action, device);
    if (target) {
      const intent = {
        device,
        target,
        tapCount: step.tapCount,
        attemptCount: 0,
        confirmations: [],
      };
      this.intents.push(intent);
      const pollTimer = setTimeout(() => void device.pollWallet(), CONCURRENT_POLL_DELAY_MS);
      await attemptIntent(intent, () => {
        scheduleDeviceFaults();
        if (step.isPollingAtPress) void device.pollWallet();
      });
      clearTimeout(pollTimer);
    } else {
      scheduleDeviceFaults();
    }

    await device.pollWallet();
    if (step.pollIntervalMs > 0) {
      await waitForDuration(step.pollIntervalMs);
      await device.pollWallet();
    }
    await this.retryIntents();
  }

  private async retryIntents(): Promise<void> {
    for (const intent of this.intents) {
      if (!(await shouldRetry(intent))) continue;
      this.recordEvent('retry');
      await attemptIntent(intent);
    }
  }

  private async injectNetworkFaults({ faults }: Step): Promise<void> {
    const { control, wallet } = this.network;
    for (const fault of faults) {
      if (fault.target === 'network') await control.injectFault({ ...fault, wallet });
      if (fault.target !== 'send') continue;
      for (const operation of SEND_OPERATIONS) {
        await control.injectFault({ ...fault, wallet, operation });
      }
    }
  }

  /** Returns what the user sets out to pay, or `undefined` if the action needs no press. */
  private async startAction(
    action: Step['action'],
    device: Device,
  ): Promise<Intent['target'] | undefined> {
    switch (action.kind) {
      case 'pay':
        return { payee: await createPayee(this.network, action) };
      case 'convert':
        return { conversion: action };
      case 'pay_last_payee':
        // Nothing on the network tells apart identical transfers to one address from two devices.
        return this.intents.findLast(
          (intent) =>
            'payee' in intent.target &&
            (intent.device === device || !intent.target.payee.isReusable),
        )?.target;
      default:
        await this.network.runAction(action);
        return undefined;
    }
  }
}
