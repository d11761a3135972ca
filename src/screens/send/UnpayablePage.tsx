import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusSummary } from '../../components/StatusSummary';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { SheetPage } from '../shared/SheetPage';

interface UnpayablePageProps {
  message: string;
  onRetry?: () => void;
}

/** Takes the place of Confirm for a link or a Favourite that cannot be paid. */
export function UnpayablePage({ message, onRetry }: UnpayablePageProps): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <SheetPage
      footer={
        onRetry ? (
          <Button label="Retry" onPress={onRetry} />
        ) : (
          <Button label="Done" onPress={closeSheet} />
        )
      }
    >
      <StatusSummary
        status="neutral"
        icon="alert-circle"
        title="Can't pay this"
        message={message}
      />
    </SheetPage>
  );
}
