import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useToast } from '../../components/ToastProvider';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Transaction } from '../../domain/history/transaction';
import { decryptSuccessAction } from '../../domain/lnurl/successAction';

const BANNER_PROPS = { icon: 'message-circle', lead: 'From the payee:' } as const;
const SECRET_UNAVAILABLE = "(Its code can't be shown. Ask the payee for it.)";

/** What an LNURL payee asked to show once the payment has completed. */
export function SuccessActionBanner({ transaction }: { transaction: Transaction }): ReactNode {
  const { links } = useDependencies().device;
  const { showToast } = useToast();
  const { successAction: action, status, preimage } = transaction;
  if (!action || status !== 'completed') return null;

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast("Couldn't open that link.", 'danger'));
  }

  if (action.tag === 'message') return <Banner {...BANNER_PROPS} message={action.message} />;
  if (action.tag === 'url') {
    const { host } = new URL(action.url);
    const message = `${action.description} (opens ${host})`;
    return <Banner {...BANNER_PROPS} message={message} onPress={() => openUrl(action.url)} />;
  }
  const secret = preimage === undefined ? undefined : decryptSuccessAction(action, preimage);
  const message = `${action.description} ${secret?.ok ? secret.value : SECRET_UNAVAILABLE}`;
  return <Banner {...BANNER_PROPS} message={message} />;
}
