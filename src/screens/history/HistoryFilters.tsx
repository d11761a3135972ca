import { memo, useState, type ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceMenu } from '../../components/ChoiceMenu';
import { joinLabels } from '../../components/joinLabels';
import type { HistoryFilter } from '../../domain/history/filterHistory';

const BALANCE_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'cash', label: 'Cash' },
  { value: 'bitcoin', label: 'Bitcoin' },
] as const;

const KIND_OPTIONS = [
  { value: 'send', label: 'Sent' },
  { value: 'receive', label: 'Received' },
  { value: 'convert', label: 'Converted' },
  { value: 'card_topup', label: 'Card top-ups' },
  { value: 'chain_topup', label: 'USDC or USDT top-ups' },
] as const;

interface HistoryFiltersProps extends Pick<HistoryFilter, 'balance' | 'kind'> {
  onChange: (changes: Partial<HistoryFilter>) => void;
}

/** Memoized, because History renders twice for each key press in the search field. */
export const HistoryFilters = memo(function HistoryFilters({
  balance,
  kind,
  onChange,
}: HistoryFiltersProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const kindLabel = KIND_OPTIONS.find(({ value }) => value === kind)?.label;

  return (
    <>
      <ChipRow variant="scroll">
        {BALANCE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === balance}
            onPress={() => onChange({ balance: value })}
          />
        ))}
        <Chip
          label={kindLabel ?? 'Type'}
          aria-label={joinLabels('Type', kindLabel)}
          selected={kindLabel !== undefined}
          opensMenu
          onPress={() => setIsMenuOpen(true)}
        />
      </ChipRow>
      <ChoiceMenu
        visible={isMenuOpen}
        title="Type"
        options={[{ value: undefined, label: 'All types' }, ...KIND_OPTIONS]}
        selectedValue={kind}
        onSelect={(value) => onChange({ kind: value })}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
});
