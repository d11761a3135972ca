import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../components/ThemeProvider';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { radii, spacing } from '../../constants/theme';
import { formatMoneyParts } from '../../domain/money/formatMoney';
import { getOtherBalanceKind } from '../../domain/money/money';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { AmountCard } from './AmountCard';
import type { Conversion } from './useConversion';
import type { ConversionForm } from './useConversionForm';
import { useIsCompactLayout } from './useIsCompactLayout';

interface ConversionCardsProps {
  form: ConversionForm;
  conversion: Conversion;
  balanceText: string | undefined;
}

export function ConversionCards({
  form,
  conversion,
  balanceText,
}: ConversionCardsProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const format = useMoneyFormat();
  const { quote, isQuoting, isExecuting } = conversion;
  const { from, amountMinor } = form.request;
  const to = getOtherBalanceKind(from);
  const input =
    amountMinor === 'max' && quote
      ? formatMoneyParts({ kind: from, amountMinor: quote.inMinor }, format)
      : form.display;
  const output = formatMoneyParts({ kind: to, amountMinor: quote?.outMinor ?? 0n }, format);
  const directionButton = (
    <IconButton
      icon="swap-direction"
      label="Switch direction"
      variant="primary"
      disabled={isExecuting}
      onPress={form.switchDirection}
    />
  );

  return (
    <View style={styles.cards}>
      <AmountCard
        kind={from}
        title={`From ${BALANCE_NAMES[from]}`}
        detail={balanceText}
        amount={input}
        isMuted={amountMinor === 0n}
      >
        <Chip
          label="Max"
          variant="background"
          disabled={isExecuting || !form.sourceBalance?.amountMinor}
          onPress={form.selectMax}
        />
      </AmountCard>
      {!isCompact && (
        <View style={[styles.directionRing, { backgroundColor: colors.background }]}>
          {directionButton}
        </View>
      )}
      <AmountCard
        kind={to}
        title={`To ${BALANCE_NAMES[to]}`}
        amount={isQuoting ? undefined : output}
        isMuted={!quote}
      >
        {isCompact && directionButton}
      </AmountCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.xs },
  directionRing: {
    zIndex: 1,
    marginVertical: -spacing.xl,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
  },
});
