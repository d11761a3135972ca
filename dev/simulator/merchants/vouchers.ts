import { Hono } from 'hono';

import { MSAT_PER_SAT } from '../ledger/arithmetic';
import { getInvoiceSats, resolveInvoice, settleInvoice } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import type { InvoiceRecord } from '../ledger/records';
import type { SimulatorEnv } from '../runtime';
import { rejectRequest, simulateServiceFailure } from './lnurl';
import type { VoucherRecord } from './records';

export const VOUCHER_HOST = 'example.com';

export function getVoucherUrl(id: string): string {
  return `https://${VOUCHER_HOST}/lnurlw/${id}`;
}

/** Pays `encodedInvoice` from the voucher, or returns the reason for refusing it. */
function redeemVoucher(
  ledger: Ledger,
  voucher: VoucherRecord,
  encodedInvoice: string,
): string | undefined {
  let invoice: InvoiceRecord;
  try {
    invoice = resolveInvoice(ledger, encodedInvoice);
  } catch {
    return 'That invoice is not valid.';
  }
  const { maxSats, minSats = maxSats } = voucher.options;
  const amountSats = getInvoiceSats(invoice);
  if (amountSats < minSats || amountSats > maxSats) return 'That amount is out of range.';
  if (!settleInvoice(ledger, invoice, amountSats, ledger.nowMs)) return 'The payment failed.';
  voucher.withdrawnSats = amountSats;
  return undefined;
}

/** LNURL-withdraw (LUD-03). A voucher pays once. */
export const voucherRoutes = new Hono<SimulatorEnv>().get(
  '/lnurlw/:id/:stage?',
  async (context) => {
    const id = context.req.param('id');
    const stage = context.req.param('stage') === 'callback' ? 'callback' : 'lookup';
    const voucher = context.env.syncLedger().vouchersById.get(id);
    if (!voucher) return rejectRequest(context, 'This voucher does not exist.', 404);
    const failure = await simulateServiceFailure(context, voucher.options, stage);
    if (failure) return failure;
    if (voucher.withdrawnSats > 0n) {
      return rejectRequest(context, 'This voucher has already been used.');
    }

    if (stage === 'lookup') {
      const { maxSats, minSats = maxSats, description = 'Voucher' } = voucher.options;
      return context.json({
        tag: 'withdrawRequest',
        callback: `${getVoucherUrl(id)}/callback`,
        k1: voucher.k1,
        defaultDescription: description,
        minWithdrawable: Number(minSats * MSAT_PER_SAT),
        maxWithdrawable: Number(maxSats * MSAT_PER_SAT),
      });
    }
    const { k1, pr = '' } = context.req.query();
    if (k1 !== voucher.k1) return rejectRequest(context, 'The voucher code does not match.', 400);
    const reason = redeemVoucher(context.env.syncLedger(), voucher, pr);
    return reason ? rejectRequest(context, reason, 400) : context.json({ status: 'OK' });
  },
);
