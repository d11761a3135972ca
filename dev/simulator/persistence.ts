import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { DEMO_SPARK_ADDRESS } from '../demoWallet';
import { DEMO_ACTIONS, replayActions } from './control/seedHistory';
import { resolveWallet } from './control/walletCommands';
import { createLedger } from './ledger/ledger';
import type { Ledger } from './ledger/ledger';

/** Reads the ledger at `filePath`, or creates one in which only the demo wallet has funds. */
export function loadLedger(filePath: string): Ledger {
  if (existsSync(filePath)) return deserialize(readFileSync(filePath)) as Ledger;
  const ledger = createLedger(randomUUID(), Date.now());
  replayActions(ledger, resolveWallet(ledger, DEMO_SPARK_ADDRESS), DEMO_ACTIONS);
  return ledger;
}

/** Replaces the file atomically, so an interrupted write keeps the previous ledger. */
export function saveLedger(filePath: string, ledger: Ledger): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, serialize(ledger));
  renameSync(temporaryPath, filePath);
}
