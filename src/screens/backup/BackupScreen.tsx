import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { StatusSummary } from '../../components/StatusSummary';
import { useSession } from '../../contexts/SessionContext';
import { useInitialPrompt } from '../../hooks/useInitialPrompt';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { BackupFlow } from './BackupFlow';

/** The backup flow of an existing wallet, behind a fresh passkey prompt. */
export function BackupScreen(): ReactNode {
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { runAction, isBusy, failure } = useSessionAction();
  const [words, setWords] = useState<string[]>();

  function revealPhrase(): void {
    runAction(async () => setWords(await session.revealPhrase()));
  }

  useInitialPrompt(revealPhrase);

  if (words) return <BackupFlow words={words} presentation="sheet" onFinish={closeSheet} />;
  return (
    <Sheet
      title="Recovery phrase"
      onClose={closeSheet}
      footer={
        <>
          <SessionFailureBanner failure={failure} />
          <Button label="Show phrase" busy={isBusy} onPress={revealPhrase} />
        </>
      }
    >
      <StatusSummary
        status="neutral"
        icon="lock"
        title="Confirm it's you"
        message="Use your fingerprint or face to see your 12 words. Check that nobody can see your screen."
      />
    </Sheet>
  );
}
