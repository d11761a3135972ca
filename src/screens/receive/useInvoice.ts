import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { useWalletServices } from '../../contexts/WalletServicesContext';
import { useRefreshWallet } from '../../hooks/useWalletSync';
import type { WalletInvoice } from '../../services/spark/invoiceService';

const POLL_INTERVAL_MS = 1_500;

/** Creates an invoice for the calling component alone. `refetch` replaces it with a new one. */
export function useNewInvoice(amountSats: bigint, note?: string): UseQueryResult<WalletInvoice> {
  const { invoices } = useWalletServices();
  const componentId = useId();
  return useQuery({
    queryKey: ['new-invoice', componentId, String(amountSats), note],
    queryFn: () => invoices.createInvoice(amountSats, note),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Polls until the invoice is paid, also past its expiry, since a payment may be in flight then. */
export function useIsInvoicePaid(invoiceId: string | undefined): boolean {
  const { invoices } = useWalletServices();
  const refreshWallet = useRefreshWallet();
  const { data: isPaid = false } = useQuery({
    queryKey: ['invoice-paid', invoiceId],
    queryFn: invoiceId ? () => invoices.isInvoicePaid(invoiceId) : skipToken,
    refetchInterval: ({ state }) => (state.data ? false : POLL_INTERVAL_MS),
    gcTime: 0,
  });

  useEffect(() => {
    if (isPaid) void refreshWallet();
  }, [isPaid, refreshWallet]);

  return isPaid;
}
