import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TextField } from '../../components/TextField';
import { isWordInvalid } from '../../domain/recovery-phrase/phraseEntry';
import { PhraseGrid } from '../backup/PhraseGrid';
import { formatWordNumber } from '../backup/PhraseWord';
import type { PhraseEntry } from './usePhraseEntry';

/** Keeps the keyboard and autofill from changing, learning or saving the words. */
const PRIVATE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  // Many Android keyboards ignore `autoCorrect` outside a password field.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  spellCheck: false,
} satisfies TextInputProps;

interface PhraseFieldsProps {
  entry: PhraseEntry;
  editable: boolean;
}

export function PhraseFields({ entry, editable }: PhraseFieldsProps): ReactNode {
  return (
    <PhraseGrid
      words={entry.words}
      renderWord={(word, index) => (
        <TextField
          {...PRIVATE_INPUT_PROPS}
          ref={(field) => entry.registerField(index, field)}
          size="small"
          label={`Word ${index + 1}`}
          labelHidden
          prefix={formatWordNumber(index)}
          value={word}
          editable={editable}
          invalid={isWordInvalid(word, index === entry.focusedIndex)}
          returnKeyType={index === entry.words.length - 1 ? 'done' : 'next'}
          submitBehavior="submit"
          onChangeText={(text) => entry.enterText(index, text)}
          onSubmitEditing={() => entry.focusField(index + 1)}
          onFocus={() => entry.setFocusedIndex(index)}
          onEndEditing={() => entry.releaseFocus(index)}
        />
      )}
    />
  );
}
