import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { localizeDecimal } from '../../domain/money/locale';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';

export function RestoreProgress(): ReactNode {
  const transferCount = useWalletSnapshot('restoredTransferCount');
  const { separators } = useMoneyFormat();
  if (transferCount === undefined) return null;

  return (
    <Banner
      icon="download-cloud"
      lead="Restoring your history."
      message={`${localizeDecimal(String(transferCount), separators)} payments found so far.`}
    />
  );
}
