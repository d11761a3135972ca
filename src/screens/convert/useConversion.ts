import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { playHaptic } from '../../components/haptics';
import type { ConversionRequest } from '../../domain/payments/quote';
import { hasErrorCode } from '../../domain/walletError';
import { useConversionQuote, type DisplayedQuote } from '../../hooks/useConversionQuote';
import { useExecuteQuote } from '../../hooks/useExecuteQuote';
import { useIsTyping } from '../../hooks/useIsTyping';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { describeConversionProblem, type ConversionProblem } from './describeConversionProblem';
import { useConversionToasts } from './useConversionToasts';

export interface Conversion {
  quote: DisplayedQuote | undefined;
  problem: ConversionProblem | undefined;
  isQuoting: boolean;
  isExecuting: boolean;
  confirmQuote: () => void;
  retryQuote: () => void;
}

/** Quotes `request`, executes the quote that the user confirms, and then closes the sheet. */
export function useConversion(request: ConversionRequest): Conversion {
  const { from, amountMinor } = request;
  const format = useMoneyFormat();
  const isOffline = useIsOffline();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const showConversionToasts = useConversionToasts();
  const execution = useExecuteQuote();
  const [confirmed, setConfirmed] = useState<ConversionRequest & { quote: DisplayedQuote }>();

  const isExecuting = execution.isPending || execution.isSuccess;
  const isTyping = useIsTyping(amountMinor) && amountMinor !== 'max';
  const hasAmount = amountMinor !== 0n;
  const latest = useConversionQuote(request, hasAmount && !isTyping && !isOffline && !isExecuting);
  const quote = isExecuting ? confirmed?.quote : latest.quote;
  const isConfirmedRequest = confirmed?.from === from && confirmed.amountMinor === amountMinor;
  const error = (isConfirmedRequest ? execution.error : null) ?? latest.error;
  const problem = isExecuting
    ? undefined
    : describeConversionProblem({ isOffline, error, quote }, format);

  usePreventRemove(execution.isPending, ({ data: { action } }) => {
    // Close is hidden during a conversion, so only its success dispatches this action.
    if (action.type === 'POP_TO') navigation.dispatch(action);
  });

  function retryQuote(): void {
    execution.reset();
    latest.refetchQuote();
  }

  function confirmQuote(): void {
    if (!quote) return;
    setConfirmed({ ...request, quote });
    execution.mutate(quote, {
      onSuccess: (transactionId) => {
        // An effect would run after a queued payment link has opened, and would close that too.
        closeSheet();
        showConversionToasts(transactionId, quote);
      },
      onError: (failure) => {
        playHaptic('failure');
        if (hasErrorCode(failure, 'quote_expired')) retryQuote();
      },
    });
  }

  const isQuoting = hasAmount && !quote && !problem;
  return { quote, problem, isQuoting, isExecuting, confirmQuote, retryQuote };
}
