import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { RecoveryPhraseError } from '../../domain/recovery-phrase/recoveryPhrase';
import { suggestWords } from '../../domain/recovery-phrase/wordlist';
import { PhraseFields } from './PhraseFields';
import type { PhraseEntry } from './usePhraseEntry';

interface RestoreFormProps {
  entry: PhraseEntry;
  notice: ReactNode;
  isBusy: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

/** A word is named by its number: the message is announced, and a misspelt word is still secret. */
function describeError(error: RecoveryPhraseError): { lead: string; message: string } {
  switch (error.code) {
    case 'unknown_word':
      return {
        lead: `Word ${error.wordNumber} isn't a recovery word.`,
        message: 'Check its spelling.',
      };
    case 'checksum':
      return {
        lead: "This phrase isn't valid.",
        message: 'A word is wrong or out of order (the checksum fails).',
      };
    case 'word_count':
      return {
        lead: `That's ${error.wordCount} ${error.wordCount === 1 ? 'word' : 'words'}.`,
        message: 'Twofold needs a phrase of 12.',
      };
  }
}

function WordSuggestions({ entry }: { entry: PhraseEntry }): ReactNode {
  const { words, focusedIndex, enterText } = entry;
  if (focusedIndex === null) return null;
  const suggestions = suggestWords(words[focusedIndex] ?? '');
  if (suggestions.length === 0) return null;
  return (
    <ChipRow variant="scroll">
      {suggestions.map((word) => (
        <Chip
          key={word}
          size="medium"
          label={word}
          onPress={() => enterText(focusedIndex, `${word} `)}
        />
      ))}
    </ChipRow>
  );
}

export function RestoreForm({
  entry,
  notice,
  isBusy,
  onSubmit,
  onBack,
}: RestoreFormProps): ReactNode {
  const { clipboard } = useDependencies().device;
  // Above a short phone's keyboard, the full footer would cover the field being typed in.
  const isCompact = useBreakpoints().isShort && entry.focusedIndex !== null && !entry.isValid;
  const errorText = entry.error && describeError(entry.error);

  return (
    <Screen
      title="Restore wallet"
      subtitle="Enter your 12-word recovery phrase in order. It never leaves this phone."
      layout="form"
      onBack={onBack}
      footer={
        <>
          {errorText ? (
            <Banner
              variant="danger"
              lead={errorText.lead}
              message={isCompact ? undefined : errorText.message}
            />
          ) : (
            notice
          )}
          <WordSuggestions entry={entry} />
          {!isCompact && (
            <Button label="Continue" disabled={!entry.isValid} busy={isBusy} onPress={onSubmit} />
          )}
        </>
      }
    >
      <PhraseFields entry={entry} editable={!isBusy} />
      <ChipRow>
        <Chip
          size="medium"
          icon="clipboard"
          label="Paste"
          disabled={isBusy}
          onPress={() => void clipboard.readText().then(entry.pasteText)}
        />
      </ChipRow>
    </Screen>
  );
}
