export const DEPOSIT_LIFETIME_MS = 30 * 60_000;

function buildCommonFields(createdAtMs: number) {
  return {
    createdAt: new Date(createdAtMs),
    updatedAt: new Date(createdAtMs),
    expiresAt: new Date(createdAtMs + DEPOSIT_LIFETIME_MS),
    creditedAmount: null,
    sparkTransactionId: null,
  };
}

/** An unpaid purchase of $50.00. */
export function buildPurchaseResponse(createdAtMs = Date.now()) {
  return {
    ...buildCommonFields(createdAtMs),
    id: 'purchase',
    kind: 'card_topup',
    status: 'in_provider',
    fiatAmount: '50.00',
    feeFiat: '1.50',
    total: '51.50',
  };
}

/** An unpaid deposit of 10.00 USDT on Tron. */
export function buildDepositResponse(createdAtMs = Date.now()) {
  return {
    ...buildCommonFields(createdAtMs),
    id: 'deposit',
    kind: 'chain_topup',
    status: 'awaiting',
    token: 'USDT',
    chain: 'tron',
    chainName: 'Tron',
    depositAddress: `T${'abc'.repeat(11)}`,
    minAmount: '5.00',
    expectedAmount: '10.00',
    expectedCredit: '9.99',
    feeAmount: '0.01',
  };
}
