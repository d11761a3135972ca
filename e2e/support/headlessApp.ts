import { expect } from '@playwright/test';

import { createDevDependencies } from '../../dev/createDevDependencies';
import type { TransactionStatus } from '../../src/domain/history/transaction';
import type { Money } from '../../src/domain/money/money';
import { parsePaymentInput } from '../../src/domain/payment-input/parsePaymentInput';
import type { Quote } from '../../src/domain/payments/quote';
import { unwrapReply } from '../../src/services/api/apiClient';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import { openWallet } from '../../src/services/wallet/openWallet';
import { createMemoryKeyValueStore } from '../../test-support/memoryKeyValueStore';
import type { TestWallet } from '../../test-support/testWallet';
import { unwrapResult } from '../../test-support/unwrapResult';
import { ORIGINS } from './environment';

/** Runs the app's services in Node on `wallet.storage`, to give a wallet a past before its launch. */
export async function openHeadlessApp(wallet: TestWallet) {
  // The whole fake device imports React Native, and the network reads only its connectivity.
  const device = { connectivity: { getValue: () => true } } as DeviceServices;
  const keyValueStore = createMemoryKeyValueStore(wallet.storage.records);
  const services = await openWallet(
    wallet.keys,
    createDevDependencies({ device, keyValueStore }, ORIGINS, fetch),
  );
  const { api, sparkAddress, sync } = services;
  await sync.refreshWallet();

  async function executeQuote(quote: Quote, expectedStatus: TransactionStatus) {
    const id = await services.quoteExecutor.executeQuote(quote);
    const fetchStatus = async () => {
      await sync.refreshWallet();
      return services.snapshot.getValue().transactions?.find((row) => row.id === id)?.status;
    };
    await expect.poll(fetchStatus).toBe(expectedStatus);
  }

  return {
    /** Pays from the balance of `amount`. */
    async sendPayment(
      text: string,
      amount: Money,
      expectedStatus: TransactionStatus = 'completed',
    ) {
      await sync.refreshWallet();
      const input = parsePaymentInput(text, { network: 'regtest', nowMs: Date.now() });
      const resolved = await services.payeeResolver.resolveInput(unwrapResult(input));
      if (resolved.kind !== 'pay') throw new Error(`text=${text} has kind=${resolved.kind}`);
      const quote = await services.paymentQuoter.quotePayment({
        payee: resolved.payee,
        amount,
        balance: amount.kind,
        price: { pair: 'BTC/USD', price: '65000.12', fetchedAt: new Date().toISOString() },
      });
      await executeQuote(quote, expectedStatus);
    },

    async convertFunds(
      { kind, amountMinor }: Money,
      expectedStatus: TransactionStatus = 'completed',
    ) {
      const quote = await services.conversionQuoter.quoteConversion({ from: kind, amountMinor });
      await executeQuote(quote, expectedStatus);
    },

    startCardTopUp: (fiatAmount: string) =>
      unwrapReply(api.POST('/card/session', { body: { country: 'US', fiatAmount, sparkAddress } })),

    startDeposit: (amount: string) =>
      unwrapReply(
        api.POST('/deposits', { body: { token: 'USDT', chain: 'tron', amount, sparkAddress } }),
      ),
  };
}
