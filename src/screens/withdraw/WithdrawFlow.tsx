import type { ReactNode } from 'react';

import type { LnurlWithdrawRequest } from '../../domain/lnurl/lnurl';
import { useWithdrawal } from './useWithdrawal';
import { WithdrawForm } from './WithdrawForm';
import { WithdrawResult } from './WithdrawResult';

/** Redeems an LNURL-withdraw code, such as a voucher or an ATM's, into the Bitcoin balance. */
export function WithdrawFlow({ request }: { request: LnurlWithdrawRequest }): ReactNode {
  const state = useWithdrawal(request);
  if (state.withdrawal) {
    return <WithdrawResult domain={request.domain} withdrawal={state.withdrawal} />;
  }
  return <WithdrawForm request={request} state={state} />;
}
