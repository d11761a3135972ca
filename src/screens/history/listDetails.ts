import { BALANCE_NAMES } from '../../constants/balanceNames';
import { formatDateAndTime } from '../../domain/history/formatDate';
import type { Transaction } from '../../domain/history/transaction';
import {
  getChargedFee,
  getCrossBalanceRefund,
  isVoid,
} from '../../domain/history/transactionAmounts';
import { shortenCounterparty } from '../../domain/history/transactionTitle';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import { getOtherBalanceKind, type BalanceKind } from '../../domain/money/money';

const IDENTIFIER_END_LENGTH = 6;

/** A detail without a `value` does not apply, and is not shown. */
export interface Detail {
  label: string;
  value: string | undefined;
  /** The balance that `value` names. */
  balance?: BalanceKind;
  /** What a press copies, and its name in the toast. */
  copy?: { text: string | undefined; name: string };
}

function buildIdentifierDetail(label: string, identifier: string | undefined): Detail {
  const value =
    identifier &&
    `${identifier.slice(0, IDENTIFIER_END_LENGTH)}…${identifier.slice(-IDENTIFIER_END_LENGTH)}`;
  return { label, value, copy: { text: identifier, name: label } };
}

function buildBalanceDetail(label: string, balance: BalanceKind): Detail {
  return { label, value: BALANCE_NAMES[balance], balance };
}

export function listPartyDetails({ kind, balance, counterparty }: Transaction): Detail[] {
  if (kind === 'send') {
    const payee = counterparty && shortenCounterparty(counterparty);
    return [
      buildBalanceDetail('From', balance),
      { label: 'To', value: payee, copy: { text: counterparty, name: 'Address' } },
    ];
  }
  if (kind === 'convert') {
    return [
      buildBalanceDetail('From', balance),
      buildBalanceDetail('To', getOtherBalanceKind(balance)),
    ];
  }
  return [{ label: 'From', value: counterparty }, buildBalanceDetail('To', balance)];
}

function getOutputLabel({ kind, status }: Transaction): string {
  const receiver = kind === 'convert' ? 'You' : 'They';
  return `${receiver} ${status === 'completed' ? 'got' : 'get'}`;
}

export function listAmountDetails(transaction: Transaction, format: MoneyFormat): Detail[] {
  const { balance: kind, amountMinor, output } = transaction;
  const refund = getCrossBalanceRefund(transaction);
  return [
    { label: 'Amount', value: formatMoney({ kind, amountMinor }, format) },
    { label: 'Fee', value: formatMoney(getChargedFee(transaction), format) },
    {
      label: getOutputLabel(transaction),
      value: output && !isVoid(transaction) ? formatMoney(output, format) : undefined,
    },
    { label: 'Refund', value: refund && formatMoney(refund, format) },
  ];
}

export function listRecordDetails(transaction: Transaction): Detail[] {
  const { createdAt, settledAt, externalRef, preimage } = transaction;
  return [
    { label: 'Started', value: formatDateAndTime(createdAt) },
    { label: 'Finished', value: settledAt && formatDateAndTime(settledAt) },
    buildIdentifierDetail('Reference', externalRef),
    buildIdentifierDetail('Proof of payment', preimage),
  ];
}
