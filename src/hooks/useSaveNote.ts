import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '../components/ToastProvider';
import { useWalletServices } from '../contexts/WalletServicesContext';

/** Saves a transaction's private note. The toast reports a failure after the screen has closed. */
export function useSaveNote(transactionId: string): UseMutationResult<void, Error, string> {
  const { saveNote } = useWalletServices();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (text: string) => saveNote(transactionId, text.trim()),
    onError: () => showToast("Couldn't save your note.", 'danger'),
  });
}
