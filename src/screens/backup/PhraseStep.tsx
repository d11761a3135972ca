import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useWalletSettings } from '../../contexts/SessionContext';
import { BackupPage, type BackupStepProps } from './BackupPage';
import { PhraseGrid } from './PhraseGrid';
import { PhraseWord } from './PhraseWord';

interface PhraseStepProps extends BackupStepProps {
  onNext: () => void;
}

export function PhraseStep({ words, onNext, ...pageProps }: PhraseStepProps): ReactNode {
  const { backedUp } = useWalletSettings();

  return (
    <BackupPage
      {...pageProps}
      stepNumber={1}
      title="Your recovery phrase"
      subtitle="Write these 12 words down in order. They restore your money on any phone."
      footer={
        backedUp ? (
          <Button label="Done" onPress={pageProps.onFinish} />
        ) : (
          <>
            <Button label="Next" onPress={onNext} />
            <Button label="Skip for now" variant="quiet" onPress={pageProps.onFinish} />
          </>
        )
      }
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
    </BackupPage>
  );
}
