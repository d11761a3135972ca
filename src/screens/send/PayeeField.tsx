import { useState, type ReactNode } from 'react';

import { useBreakpoints } from '../../components/useBreakpoints';
import { useDependencies } from '../../contexts/DependenciesContext';
import { INPUT_ERROR_MESSAGES } from '../shared/describePaymentError';
import { PaymentCodeField } from '../shared/PaymentCodeField';
import type { InputSubmission } from './useInputSubmission';

/** Takes a typed or pasted payment code. Paste never shows the clipboard, which can hold a secret. */
export function PayeeField({ submission }: { submission: InputSubmission }): ReactNode {
  const { clipboard } = useDependencies().device;
  const { isNarrow } = useBreakpoints();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  async function submitClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() !== '') submission.submitText(clipboardText);
    else submission.rejectInput("There's nothing to paste. Copy an invoice or an address first.");
  }

  function submitTypedText(): void {
    if (hasText) submission.submitText(text);
  }

  function rejectRecoveryPhrase(): void {
    setText('');
    submission.rejectInput(INPUT_ERROR_MESSAGES.recovery_phrase);
  }

  return (
    <PaymentCodeField
      label="Invoice or address"
      labelHidden
      placeholder={isNarrow ? 'Enter address' : 'Invoice or address'}
      value={text}
      returnKeyType="go"
      action={
        hasText
          ? { label: 'Next', onPress: submitTypedText }
          : { label: 'Paste', onPress: () => void submitClipboard() }
      }
      onChangeText={setText}
      onRecoveryPhrase={rejectRecoveryPhrase}
      onSubmitEditing={submitTypedText}
    />
  );
}
