import * as v from 'valibot';

import { BALANCE_KINDS } from './money';

/** An integer that JSON carries as a decimal string. */
export const bigintSchema = v.pipe(v.string(), v.regex(/^-?\d+$/), v.toBigint());

export const balanceKindSchema = v.picklist(BALANCE_KINDS);

export const moneySchema = v.object({ kind: balanceKindSchema, amountMinor: bigintSchema });

export const unitsByBalanceSchema = v.object({ cash: bigintSchema, bitcoin: bigintSchema });
