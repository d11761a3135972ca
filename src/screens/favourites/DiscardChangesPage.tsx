import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { StatusSummary } from '../../components/StatusSummary';

interface DiscardChangesPageProps {
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardChangesPage({
  onKeepEditing,
  onDiscard,
}: DiscardChangesPageProps): ReactNode {
  const footer = (
    <>
      <Button label="Keep editing" onPress={onKeepEditing} />
      <Button variant="outline" label="Discard" onPress={onDiscard} />
    </>
  );

  return (
    <Sheet footer={footer}>
      <StatusSummary
        status="neutral"
        icon="edit-2"
        title="Discard changes?"
        message="What you typed hasn't been saved."
      />
    </Sheet>
  );
}
