import { formatDecimal } from '../../domain/money/decimal';
import { formatFiat } from '../../domain/money/formatMoney';
import { convertMinorToEntry, formatEntry } from '../../domain/money/keypadEntry';
import { localizeDecimal } from '../../domain/money/locale';
import { UNIT_DECIMALS } from '../../domain/money/units';
import type { DepositToken } from '../../domain/top-up/chainDeposit';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';

export interface TopUpFormat {
  /** `$20.00` */
  formatDollars: (amountCents: bigint) => string;
  /** `$20`, or `$20.50` if there are cents. */
  formatShortDollars: (amountCents: bigint) => string;
  /** `20.00 USDT` */
  formatTokens: (amountCents: bigint, token: DepositToken) => string;
}

export function useTopUpFormat(): TopUpFormat {
  const { separators } = useMoneyFormat();
  return {
    formatDollars: (amountCents) => formatFiat(amountCents, 'USD', separators),
    formatShortDollars: (amountCents) =>
      `$${formatEntry(convertMinorToEntry(amountCents, 'usd'), separators)}`,
    formatTokens: (amountCents, token) =>
      `${localizeDecimal(formatDecimal(amountCents, UNIT_DECIMALS.usd), separators)} ${token}`,
  };
}
