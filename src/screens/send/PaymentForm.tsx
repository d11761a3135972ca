import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { AmountStep } from './AmountStep';
import { ReviewStep } from './ReviewStep';
import { usePayment, type PaymentOptions } from './usePayment';

/** Pay replaces the keypad's button, and the second half of a double tap must not press it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Starts at the review when the amount is known, and otherwise at the keypad. */
export function PaymentForm(options: PaymentOptions): ReactNode {
  const { payee, prefill } = options;
  const navigation = useNavigation();
  const payment = usePayment(options);
  const [step, setStep] = useState<'prefilled_review' | 'amount' | 'review'>(
    payee.fixedAmount || prefill ? 'prefilled_review' : 'amount',
  );
  const [debouncedStep] = useDebounce(step, DOUBLE_TAP_INTERVAL_MS);
  const openKeypad = (): void => setStep('amount');

  usePreventRemove(payment.isPaying || step === 'review', ({ data: { action } }) => {
    // During a payment, only the reset that shows its result may remove this screen.
    if (payment.isPaying && action.type !== 'RESET') return;
    if (action.type === 'GO_BACK') openKeypad();
    else navigation.dispatch(action);
  });

  if (step === 'amount') return <AmountStep payment={payment} onReview={() => setStep('review')} />;
  if (step === 'review') {
    return (
      <ReviewStep payment={payment} isPayDisabled={step !== debouncedStep} onBack={openKeypad} />
    );
  }
  return <ReviewStep payment={payment} onEditAmount={payee.fixedAmount ? undefined : openKeypad} />;
}
