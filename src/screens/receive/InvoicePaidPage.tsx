import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { playHaptic } from '../../components/haptics';
import { StatusSummary } from '../../components/StatusSummary';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { SheetPage } from '../shared/SheetPage';

interface InvoicePaidPageProps {
  amountText: string;
  note: string | undefined;
}

export function InvoicePaidPage({ amountText, note }: InvoicePaidPageProps): ReactNode {
  const closeSheet = useCloseSheet();
  useEffect(() => playHaptic('success'), []);

  return (
    <SheetPage onBack={undefined} footer={<Button label="Done" onPress={closeSheet} />}>
      <StatusSummary
        status="success"
        title={`Received ${amountText}`}
        message="It's in your Bitcoin balance."
      />
      {note !== undefined && (
        <Group>
          <DetailRow label="Note" value={note} />
        </Group>
      )}
    </SheetPage>
  );
}
