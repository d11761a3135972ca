import { useEffect, useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { TextField } from '../../components/TextField';
import type { Transaction } from '../../domain/history/transaction';
import { useSaveNote } from '../../hooks/useSaveNote';

const MAX_NOTE_LENGTH = 200;
const SAVE_DELAY_MS = 1_000;

/** Saves on a pause in typing, on blur and on unmount, so that closing the sheet loses no text. */
export function NoteField({ transaction }: { transaction: Transaction }): ReactNode {
  const storedText = transaction.note ?? '';
  const [text, setText] = useState(storedText);
  const { mutate, isError, isSuccess } = useSaveNote(transaction.id);
  const scheduleSave = useDebouncedCallback(mutate, SAVE_DELAY_MS);
  const isSaved = isSuccess && text.trim() === storedText;

  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSave(newText);
  }

  return (
    <TextField
      label="Private note"
      placeholder="What was it for?"
      value={text}
      onChangeText={changeText}
      onBlur={() => scheduleSave.flush()}
      maxLength={MAX_NOTE_LENGTH}
      enterKeyHint="done"
      hint={isSaved ? 'Saved on this phone.' : 'It stays on this phone.'}
      hintColor={isSaved ? 'success' : 'textMuted'}
      error={isError ? 'Not saved yet.' : undefined}
      action={isError ? { label: 'Retry', onPress: () => mutate(text) } : undefined}
    />
  );
}
