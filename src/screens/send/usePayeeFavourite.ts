import { useState } from 'react';

import { useToast } from '../../components/ToastProvider';
import type { Money } from '../../domain/money/money';
import type { Payee } from '../../domain/payments/payee';
import { useFavourites, useRecordFavouritePayment } from '../../hooks/useFavourites';

export interface PayeeFavourite {
  /** The user's own name for the payee, if it is a Favourite. */
  name: string | undefined;
  /** For `ToggleRow`. Unset if the payee cannot be saved, or already is. */
  toggleProps: { value: boolean; onValueChange: (value: boolean) => void } | undefined;
  /** Remembers `amount` if the payee is a Favourite or is to become one. */
  recordPayment: (amount: Money) => void;
}

export function usePayeeFavourite({ details }: Payee): PayeeFavourite {
  const target = details.reusableTarget;
  const favourite = useFavourites().data?.find((candidate) => candidate.target === target);
  const { mutateAsync: writePayment } = useRecordFavouritePayment();
  const { showToast } = useToast();
  const [shouldSave, setShouldSave] = useState(false);

  function recordPayment(amount: Money): void {
    if (target === undefined || !(favourite || shouldSave)) return;
    writePayment({ target, amount }).catch(() =>
      showToast("Couldn't save the Favourite", 'danger'),
    );
  }

  const canSave = target !== undefined && !favourite;
  return {
    name: favourite?.name,
    toggleProps: canSave ? { value: shouldSave, onValueChange: setShouldSave } : undefined,
    recordPayment,
  };
}
