import type { Ledger } from '../ledger/ledger';
import { merchantCommands } from './merchantCommands';
import { networkCommands } from './networkCommands';
import { walletCommands } from './walletCommands';

const commands = { ...walletCommands, ...merchantCommands, ...networkCommands };

type Commands = typeof commands;

/** Each command without its `ledger` parameter, as an asynchronous function. */
export type SimulatorControl = {
  [Name in keyof Commands]: Commands[Name] extends (
    ledger: Ledger,
    ...params: infer Params
  ) => infer Result
    ? (...params: Params) => Promise<Result>
    : never;
};

export function executeCommand(ledger: Ledger, name: string, params: unknown): unknown {
  if (!Object.hasOwn(commands, name)) throw new Error(`command=${name} does not exist`);
  return commands[name as keyof Commands](ledger, params as never);
}
