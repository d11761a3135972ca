import { Mutex } from 'async-mutex';

import type { Transaction } from '../../src/domain/history/transaction';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import { startProcess, type AppProcess } from './appProcess';
import type { Network } from './network';
import type { DeviceFault } from './steps';

const CLOCK_CHANGE_MS = 20 * 60_000;

/** One phone: its storage, and the app, which starts again whenever it is needed. */
export class Device {
  private readonly storage = createMemoryKeyValueStore();
  private readonly startMutex = new Mutex();
  private process: AppProcess | undefined;
  private scheduledFaults: DeviceFault[] = [];
  private checkpointCount = 0;
  private failingWriteCount = 0;

  constructor(
    private readonly network: Network,
    private readonly recordEvent: (name: string) => void,
  ) {}

  openApp(): Promise<AppProcess> {
    const { setItem, multiRemove } = this.storage;
    const storage = {
      ...this.storage,
      setItem: (key: string, value: string) => this.runWrite(() => setItem(key, value)),
      multiRemove: (keys: readonly string[]) => this.runWrite(() => multiRemove(keys)),
    };
    return this.startMutex.runExclusive(async () => {
      this.process ??= await startProcess(this.network, storage, () => this.runDueFaults());
      return this.process;
    });
  }

  scheduleFault(fault: DeviceFault): void {
    this.scheduledFaults.push({ ...fault, checkpoint: this.checkpointCount + fault.checkpoint });
  }

  clearFaults(): void {
    this.scheduledFaults = [];
    this.failingWriteCount = 0;
  }

  /** Runs the app's polling tasks once. As in the app, their errors reach nobody. */
  async pollWallet(): Promise<void> {
    const { services, raceKill } = await this.openApp();
    const { sync } = services;
    await raceKill(Promise.allSettled([sync.loadStoredHistory(), sync.refreshWallet()]));
    await raceKill(Promise.allSettled([sync.refreshHistoryDetails()]));
  }

  /** Returns what History shows, or `undefined` while it shows a placeholder. */
  async readHistory(): Promise<Transaction[] | undefined> {
    const { services } = await this.openApp();
    await services.sync.loadStoredHistory();
    return services.snapshot.getValue().transactions;
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.failingWriteCount === 0) return write();
    this.failingWriteCount -= 1;
    throw new Error('Injected write failure');
  }

  private runDueFaults(): void {
    for (const { kind, checkpoint } of this.scheduledFaults) {
      if (checkpoint === this.checkpointCount) this.runFault(kind);
    }
    this.checkpointCount += 1;
  }

  private runFault(kind: DeviceFault['kind']): void {
    this.recordEvent(`fault:${kind}`);
    if (kind === 'write_failure') this.failingWriteCount += 1;
    else if (kind === 'clock_forward') jest.setSystemTime(Date.now() + CLOCK_CHANGE_MS);
    else if (kind === 'clock_back') jest.setSystemTime(Date.now() - CLOCK_CHANGE_MS);
    else {
      // After a lock, the calls that the closed services had started run on.
      if (kind === 'lock') void this.process?.services.close();
      else this.process?.kill();
      this.process = undefined;
    }
  }
}
