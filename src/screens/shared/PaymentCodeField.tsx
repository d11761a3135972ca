import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '../../components/TextField';
import { resemblesRecoveryPhrase } from '../../domain/recovery-phrase/recoveryPhrase';

interface PaymentCodeFieldProps extends ComponentProps<typeof TextField> {
  onChangeText: (text: string) => void;
  /** Called instead of `onChangeText`, so that a phrase is neither shown nor kept. */
  onRecoveryPhrase: () => void;
}

/** A field for an address or an invoice, which the keyboard must not capitalize or correct. */
export function PaymentCodeField({
  onChangeText,
  onRecoveryPhrase,
  ...fieldProps
}: PaymentCodeFieldProps): ReactNode {
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      inputMode="email"
      onChangeText={(text) =>
        resemblesRecoveryPhrase(text) ? onRecoveryPhrase() : onChangeText(text)
      }
    />
  );
}
