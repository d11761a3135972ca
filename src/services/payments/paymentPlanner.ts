import type { LnurlPayRequest } from '../../domain/lnurl/lnurl';
import type { LnurlInvoice } from '../../domain/lnurl/parseInvoiceResponse';
import type { BalanceKind, Money } from '../../domain/money/money';
import { roundUnitsUp } from '../../domain/money/networkUnits';
import type { Bolt11Invoice } from '../../domain/payment-input/paymentInput';
import type { TransferPlan } from '../../domain/payments/attempt';
import { assertInvoiceUnexpired } from '../../domain/payments/invoiceChecks';
import type { Payee, SparkDestination } from '../../domain/payments/payee';
import type { PaymentRequest } from '../../domain/payments/quote';
import { sanitizeText } from '../../domain/text/sanitizeText';
import { WalletError } from '../../domain/walletError';
import type { LnurlClient } from '../lnurl/lnurlClient';
import type { SwapQuotes } from '../spark/orchestra/swapQuotes';
import type { SparkConnection } from '../spark/sparkConnection';

export interface PlannedPayment {
  plan: TransferPlan;
  output: Money;
  invoiceExpiresAtMs?: number;
}

function planSparkPayment(
  { details, paymentHash }: Payee,
  destination: SparkDestination,
  balance: BalanceKind,
  amountUnits: bigint,
): PlannedPayment {
  const plan = { balance, amountUnits, maxFeeUnits: 0n, paymentHash, details };
  const output = { kind: balance, amountMinor: roundUnitsUp(balance, amountUnits) };
  if (destination.kind === 'spark_address') {
    return { plan: { ...plan, recipient: destination }, output };
  }

  const { invoice } = destination;
  const invoiceExpiresAtMs = invoice.expiresAtMs ?? undefined;
  assertInvoiceUnexpired(invoiceExpiresAtMs, Date.now());
  const recipient = {
    kind: 'spark_invoice',
    invoice: invoice.encoded,
    publicKey: invoice.receiverPublicKey,
  } as const;
  // An invoice can ask for a fraction of a cent.
  return {
    plan: { ...plan, recipient, amountUnits: invoice.amountUnits ?? amountUnits },
    output,
    invoiceExpiresAtMs,
  };
}

function assertWithinLimits({ minSats, maxSats }: LnurlPayRequest, amountSats: bigint): void {
  const message = `amountSats=${amountSats} is outside minSats=${minSats} to maxSats=${maxSats}`;
  if (amountSats < minSats) {
    throw new WalletError('below_minimum', message, {
      limit: { kind: 'bitcoin', amountMinor: minSats },
    });
  }
  if (amountSats > maxSats) {
    throw new WalletError('above_maximum', message, {
      limit: { kind: 'bitcoin', amountMinor: maxSats },
    });
  }
}

/** Works out the one transfer, and its fee, that delivers an amount to a payee. Moves no funds. */
export class PaymentPlanner {
  constructor(
    private readonly connection: SparkConnection,
    private readonly swapQuotes: SwapQuotes,
    private readonly lnurl: LnurlClient,
  ) {}

  /** `outputUnits` is what the payee receives: sats over Lightning, or units of `balance` on Spark. */
  async planPayment(
    { payee, comment }: PaymentRequest,
    balance: BalanceKind,
    outputUnits: bigint,
  ): Promise<PlannedPayment> {
    const { destination } = payee;
    if (destination.kind === 'spark_address' || destination.kind === 'spark_invoice') {
      return planSparkPayment(payee, destination, balance, outputUnits);
    }
    const { invoice, successAction }: LnurlInvoice =
      destination.kind === 'bolt11'
        ? destination
        : await this.requestInvoice(destination.request, outputUnits, comment);
    assertInvoiceUnexpired(invoice.expiresAtMs, Date.now());
    if (balance === 'cash' && successAction?.tag === 'aes') {
      throw new WalletError('wrong_balance', 'A swap returns no preimage to decrypt tag=aes');
    }

    const plan =
      balance === 'cash'
        ? await this.swapQuotes.planSwap({
            from: 'cash',
            amountUnits: outputUnits,
            invoice: invoice.encoded,
          })
        : await this.planLightningSend(invoice, outputUnits);
    const memo = sanitizeText(comment ?? '') || payee.details.memo;
    return {
      plan: {
        ...plan,
        paymentHash: invoice.paymentHash,
        details: { ...payee.details, memo, successAction },
      },
      output: { kind: 'bitcoin', amountMinor: outputUnits },
      invoiceExpiresAtMs: invoice.expiresAtMs,
    };
  }

  private requestInvoice(
    request: LnurlPayRequest,
    amountSats: bigint,
    comment?: string,
  ): Promise<LnurlInvoice> {
    assertWithinLimits(request, amountSats);
    return this.lnurl.requestInvoice(request, amountSats, comment);
  }

  private async planLightningSend(
    invoice: Bolt11Invoice,
    amountSats: bigint,
  ): Promise<TransferPlan> {
    const hasAmount = invoice.amountMsat !== null;
    const feeSats = await this.connection.request((client) =>
      client.getLightningSendFeeEstimate({
        encodedInvoice: invoice.encoded,
        amountSats: hasAmount ? undefined : Number(amountSats),
      }),
    );
    return {
      balance: 'bitcoin',
      recipient: { kind: 'bolt11', invoice: invoice.encoded, hasAmount },
      amountUnits: amountSats,
      maxFeeUnits: BigInt(feeSats),
      details: {},
    };
  }
}
