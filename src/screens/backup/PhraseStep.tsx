import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useWalletSettings } from '../../contexts/SessionContext';
import { BackupPage, type BackupStepProps } from './BackupPage';
import { PhraseGrid } from './PhraseGrid';
import { PhraseWord } from './PhraseWord';

interface PhraseStepProps extends BackupStepProps {
  onNext: () => void;
}

export function PhraseStep({ words, onNext, ...pageProps }: PhraseStepProps): ReactNode {
  const { backedUp } = useWalletSettings();
  // On a short phone the buttons scroll too, so that Next comes after all 12 words and the warning.
  const { isShort } = useBreakpoints();
  const buttons = backedUp ? (
    <Button label="Done" onPress={pageProps.onFinish} />
  ) : (
    <>
      <Button label="Next" onPress={onNext} />
      <Button label="Skip for now" variant="quiet" onPress={pageProps.onFinish} />
    </>
  );

  return (
    <BackupPage
      {...pageProps}
      stepNumber={1}
      title="Your recovery phrase"
      subtitle="Write these 12 words down in order. They restore your money on any phone."
      footer={isShort ? undefined : buttons}
    >
      <PhraseGrid
        words={words}
        renderWord={(word, index) => <PhraseWord word={word} index={index} />}
      />
      <Banner
        variant="warning"
        icon="camera-off"
        lead="Don't take a screenshot."
        message="Anyone who sees these words can take your money."
      />
      {isShort && buttons}
    </BackupPage>
  );
}
