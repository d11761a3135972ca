import { useToast } from '../../components/ToastProvider';
import { useDependencies } from '../../contexts/DependenciesContext';
import { parsePastedAmount } from '../../domain/money/keypadEntry';
import type { AmountErrorCode } from '../../domain/money/parseAmount';
import type { AmountEntry } from '../../hooks/useAmountEntry';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';

const ERROR_MESSAGES: Record<AmountErrorCode, string> = {
  malformed: 'To paste, copy an amount in dollars, sats or BTC.',
  ambiguous: 'That point or comma could mean two amounts. Type it instead.',
  too_many_decimals: 'That amount has too many decimal places.',
  too_large: 'That amount is too large.',
  not_positive: 'The amount must be more than 0.',
};

/** Returns a function that sets `entry` to the amount on the clipboard, or says why it cannot. */
export function usePasteAmount(entry: AmountEntry): () => Promise<void> {
  const { clipboard } = useDependencies().device;
  const { separators } = useMoneyFormat();
  const { showToast } = useToast();

  return async () => {
    const text = await clipboard.readText().catch(() => '');
    const amount = parsePastedAmount(text, entry.unit, separators);
    if (amount.ok) entry.setAmount(amount.value);
    else showToast(ERROR_MESSAGES[amount.error], 'danger');
  };
}
