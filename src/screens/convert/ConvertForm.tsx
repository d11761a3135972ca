import type { ReactNode } from 'react';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Keypad } from '../../components/Keypad';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { usePreferences } from '../../contexts/PreferencesContext';
import { formatMoney } from '../../domain/money/formatMoney';
import { getOtherBalanceKind, type BalanceKind } from '../../domain/money/money';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { KeypadError } from '../shared/KeypadError';
import { SheetPage } from '../shared/SheetPage';
import { ConversionCards } from './ConversionCards';
import { QuoteDetails } from './QuoteDetails';
import { useConversion, type Conversion } from './useConversion';
import { useConversionForm } from './useConversionForm';
import { useIsCompactLayout } from './useIsCompactLayout';

function ConfirmButton({ conversion }: { conversion: Conversion }): ReactNode {
  const { quote, problem, isExecuting, confirmQuote, retryQuote } = conversion;
  if (problem?.kind === 'transient') return <Button label="Retry" onPress={retryQuote} />;
  return (
    <Button
      label={quote?.replacesExpiredQuote ? 'Confirm new quote' : 'Confirm'}
      disabled={!quote || problem !== undefined}
      busy={isExecuting}
      onPress={confirmQuote}
    />
  );
}

export function ConvertForm({ initialSource }: { initialSource: BalanceKind }): ReactNode {
  const format = useMoneyFormat();
  const isCompact = useIsCompactLayout();
  const { isBalanceHidden } = usePreferences();
  const form = useConversionForm(initialSource);
  const conversion = useConversion(form.request);
  const { request, sourceBalance } = form;
  const { quote, problem, isExecuting } = conversion;
  const balanceText =
    sourceBalance && !isBalanceHidden ? formatMoney(sourceBalance, format) : undefined;

  function renderDetails(): ReactNode {
    if (problem?.kind === 'offline') return <ConnectionBanner pausedActivity="Converting" />;
    if (problem) return <KeypadError message={problem.message} />;
    if (request.amountMinor !== 0n) {
      // The first key press mounts these rows, and its digit must not wait for them.
      return (
        <AfterFirstFrame>
          <QuoteDetails quote={quote} sourceBalance={sourceBalance} />
        </AfterFirstFrame>
      );
    }
    if (!isCompact || !balanceText) return null;
    return <DetailRow size="small" label={BALANCE_NAMES[request.from]} value={balanceText} />;
  }

  return (
    <SheetPage
      title={
        isCompact ? `Convert to ${BALANCE_NAMES[getOtherBalanceKind(request.from)]}` : 'Convert'
      }
      gap={isCompact ? 'sm' : 'md'}
      isBusy={isExecuting}
      footer={
        <>
          <Keypad {...form.keypadProps} disabled={isExecuting} />
          <ConfirmButton conversion={conversion} />
        </>
      }
    >
      <ConversionCards form={form} conversion={conversion} balanceText={balanceText} />
      {renderDetails()}
    </SheetPage>
  );
}
