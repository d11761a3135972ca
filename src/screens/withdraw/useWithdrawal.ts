import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { playHaptic } from '../../components/haptics';
import { useWalletServices } from '../../contexts/WalletServicesContext';
import type { LnurlWithdrawRequest } from '../../domain/lnurl/lnurl';
import { LnurlError } from '../../services/lnurl/lnurlError';
import type { WalletInvoice } from '../../services/spark/invoiceService';

export interface Withdrawal {
  invoice: WalletInvoice;
  /** False if the service's reply was lost or unreadable, in which case it may still pay. */
  isAccepted: boolean;
}

export interface WithdrawalState {
  withdrawal: Withdrawal | undefined;
  error: Error | null;
  isSubmitting: boolean;
  submitWithdrawal: (amountSats: bigint) => void;
}

/** Creates an invoice and asks the service of `request` to pay it. */
export function useWithdrawal(request: LnurlWithdrawRequest): WithdrawalState {
  const { invoices, lnurl } = useWalletServices();
  // A second press would be refused, and its error would hide the first one's success.
  const isLocked = useRef(false);

  async function requestWithdrawal(amountSats: bigint): Promise<Withdrawal> {
    const invoice = await invoices.createInvoice(amountSats, `From ${request.domain}`);
    try {
      await lnurl.submitWithdrawal(request, invoice.encoded);
      return { invoice, isAccepted: true };
    } catch (error) {
      if (error instanceof LnurlError && error.code === 'service_error') throw error;
      return { invoice, isAccepted: false };
    }
  }

  const { mutate, data, error, isPending } = useMutation({
    mutationFn: requestWithdrawal,
    onError: () => {
      isLocked.current = false;
      playHaptic('failure');
    },
  });

  function submitWithdrawal(amountSats: bigint): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(amountSats);
  }

  return { withdrawal: data, error, isSubmitting: isPending, submitWithdrawal };
}
