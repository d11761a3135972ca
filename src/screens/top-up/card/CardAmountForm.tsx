import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Keypad } from '../../../components/Keypad';
import { useBreakpoints } from '../../../components/useBreakpoints';
import { sizes } from '../../../constants/theme';
import type { AmountLimits } from '../../../domain/top-up/amountLimits';
import { listPresetAmounts, type CardQuote } from '../../../domain/top-up/cardPurchase';
import { useAmountEntry } from '../../../hooks/useAmountEntry';
import { KeypadError } from '../../shared/KeypadError';
import { SheetPage } from '../../shared/SheetPage';
import { TopUpAmount } from '../TopUpAmount';
import { useTopUpFormat } from '../useTopUpFormat';
import { CardQuoteRows } from './CardQuoteRows';
import { useCardOrder } from './useCardOrder';

const ZERO_QUOTE: CardQuote = { feeCents: 0n, totalCents: 0n };

interface CardAmountFormProps {
  countryCode: string;
  limits: AmountLimits;
}

export function CardAmountForm({ countryCode, limits }: CardAmountFormProps): ReactNode {
  const { formatShortDollars } = useTopUpFormat();
  const { isShort, isNarrow } = useBreakpoints();
  const entry = useAmountEntry({ kind: 'cash', amountMinor: 0n });
  const amountCents = entry.amount.amountMinor;
  const { quote, errorMessage, hasQuoteFailed, isSubmitting, retryQuote, submitOrder } =
    useCardOrder({ countryCode, amountCents }, limits);
  const hasRoomForPresets = !isShort || errorMessage === undefined;

  return (
    <SheetPage
      title="Top up by card"
      gap={isShort ? 'xs' : 'md'}
      isBusy={isSubmitting}
      footer={
        <>
          <Keypad {...entry.keypadProps} disabled={isSubmitting} />
          {hasQuoteFailed ? (
            <Button label="Retry" onPress={retryQuote} />
          ) : (
            <Button label="Continue" disabled={!quote} busy={isSubmitting} onPress={submitOrder} />
          )}
        </>
      }
    >
      <TopUpAmount {...entry.display} isZero={amountCents === 0n} limits={limits} />
      {hasRoomForPresets && (
        <ChipRow variant={isNarrow ? 'scroll' : 'wrap'}>
          {listPresetAmounts(limits).map((presetCents) => (
            <Chip
              key={presetCents}
              label={formatShortDollars(presetCents)}
              selected={presetCents === amountCents}
              disabled={isSubmitting}
              onPress={() => entry.setAmount({ kind: 'cash', amountMinor: presetCents })}
            />
          ))}
        </ChipRow>
      )}
      <View style={!isShort && styles.details}>
        {errorMessage ? (
          <KeypadError message={errorMessage} />
        ) : (
          <CardQuoteRows quote={amountCents === 0n ? ZERO_QUOTE : quote} />
        )}
      </View>
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  // As high as the quote's two rows and divider, so that an error does not move the presets.
  details: { minHeight: 2 * sizes.row + 1 },
});
