import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { StatusSummary } from '../../components/StatusSummary';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { MemoRow } from '../shared/MemoRow';
import { SheetPage } from '../shared/SheetPage';

interface InvoicePaidPageProps {
  amountText: string;
  note: string | undefined;
}

/** Plays no haptic, because `useReceiptToast` plays one for the same payment. */
export function InvoicePaidPage({ amountText, note }: InvoicePaidPageProps): ReactNode {
  const closeSheet = useCloseSheet();

  return (
    <SheetPage onBack={undefined} footer={<Button label="Done" onPress={closeSheet} />}>
      <StatusSummary
        status="success"
        title="Invoice paid"
        message={`${amountText} arrived in Bitcoin.`}
      />
      {note !== undefined && (
        <Group>
          <MemoRow memo={note} />
        </Group>
      )}
    </SheetPage>
  );
}
