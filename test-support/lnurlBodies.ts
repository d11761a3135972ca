export const PAY_REQUEST_BODY = {
  tag: 'payRequest',
  callback: 'https://example.com/callback',
  minSendable: 1_000,
  maxSendable: 1_000_000,
  metadata: JSON.stringify([['text/plain', 'Pay Alice']]),
  commentAllowed: 20,
};

export const WITHDRAW_REQUEST_BODY = {
  tag: 'withdrawRequest',
  callback: 'https://example.com/callback',
  k1: 'secret',
  minWithdrawable: 1_000,
  maxWithdrawable: 21_000,
  defaultDescription: 'Voucher',
};
