import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { playHaptic } from '../../components/haptics';
import { useDependencies } from '../../contexts/DependenciesContext';
import { usePreferences } from '../../contexts/PreferencesContext';
import { formatMoney } from '../../domain/money/formatMoney';
import { getPaymentAmounts } from '../../domain/payments/paymentAmounts';
import { requiresAuthentication } from '../../domain/payments/paymentAuthentication';
import type { PaymentQuote } from '../../domain/payments/quote';
import type { Result } from '../../domain/result';
import { useExecuteQuote } from '../../hooks/useExecuteQuote';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePriceTick } from '../../hooks/usePrice';
import type { AuthenticationResult } from '../../services/device/deviceServices';

type AuthenticationFailure = Exclude<AuthenticationResult, 'success'>;

interface SubmissionCallbacks {
  onSubmitted: (transactionId: string) => void;
  /** No funds have moved. */
  onRefused: () => void;
}

export interface PaymentSubmission {
  /** Ignored while an earlier call is running, and after one has succeeded. */
  submitQuote: (quote: PaymentQuote, callbacks: SubmissionCallbacks) => void;
  /** Set from the press of Pay, unless the payment turns out not to have been made. */
  submittedQuote: PaymentQuote | undefined;
  authenticationFailure: AuthenticationFailure | undefined;
  error: Error | null;
}

/** Pays a quote, after the passkey prompt if its total needs one. */
export function usePaymentSubmission(): PaymentSubmission {
  const { authentication } = useDependencies().device;
  const { paymentAuthThresholdCents: thresholdCents } = usePreferences();
  const price = usePriceTick();
  const format = useMoneyFormat();
  const { mutateAsync: executeQuote } = useExecuteQuote();
  // A second press can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function authenticateAndPay(
    quote: PaymentQuote,
  ): Promise<Result<string, AuthenticationFailure>> {
    const { total } = getPaymentAmounts(quote);
    if (requiresAuthentication(total, { thresholdCents, price, nowMs: Date.now() })) {
      const result = await authentication.authenticate(`Pay ${formatMoney(total, format)}`);
      if (result !== 'success') return { ok: false, error: result };
    }
    return { ok: true, value: await executeQuote(quote) };
  }

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: authenticateAndPay,
  });

  function submitQuote(quote: PaymentQuote, { onSubmitted, onRefused }: SubmissionCallbacks): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(quote, {
      onSuccess: (result) => {
        if (result.ok) onSubmitted(result.value);
        else isLocked.current = false;
      },
      onError: () => {
        isLocked.current = false;
        playHaptic('failure');
        onRefused();
      },
    });
  }

  return {
    submitQuote,
    submittedQuote: isPending || data?.ok ? variables : undefined,
    authenticationFailure: data && !data.ok ? data.error : undefined,
    error,
  };
}
