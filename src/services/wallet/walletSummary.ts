import * as v from 'valibot';

import { transactionSchema } from '../../domain/history/transaction';
import { moneySchema } from '../../domain/money/moneySchemas';
import type { RecordDefinition } from '../storage/recordFormat';

const summarySchema = v.object({
  balances: v.optional(v.object({ cash: moneySchema, bitcoin: moneySchema })),
  balancesUpdatedAtMs: v.optional(v.number()),
  recentTransactions: v.optional(v.array(transactionSchema)),
});

/** What Home shows. A field is unset until the network has been read once. */
export type WalletSummary = v.InferOutput<typeof summarySchema>;

/** The one record that unlocking waits for. Its size does not grow with the history. */
export const SUMMARY_RECORD: RecordDefinition<WalletSummary> = {
  name: 'summary',
  parse: v.parser(summarySchema),
};
