import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useCacheResolvedText, useResolveText } from '../../hooks/usePaymentInput';
import { describePaymentError } from '../shared/describePaymentError';

type SubmissionState = { status: 'idle' | 'resolving' } | { status: 'rejected'; message: string };

export interface InputSubmission {
  state: SubmissionState;
  submitText: (rawText: string) => void;
  /** Ignores the frames that repeat a code, until `resetSubmission` or the screen's next focus. */
  submitScan: (rawText: string) => void;
  rejectInput: (message: string) => void;
  resetSubmission: () => void;
}

const IDLE_STATE: SubmissionState = { status: 'idle' };

/**
 * Checks text before Confirm opens, and calls `onResolved` with its canonical form. Only the latest
 * submission counts. It is no mutation, because raw text must not enter React Query's cache.
 */
export function useInputSubmission(onResolved: (text: string) => void): InputSubmission {
  const format = useMoneyFormat();
  const resolveText = useResolveText();
  const cacheResolvedText = useCacheResolvedText();
  const [state, setState] = useState<SubmissionState>(IDLE_STATE);
  const latestSubmissionId = useRef(0);
  const scannedTexts = useRef(new Set<string>());

  const resetSubmission = useCallback(() => {
    latestSubmissionId.current += 1;
    scannedTexts.current.clear();
    setState(IDLE_STATE);
  }, []);
  useFocusEffect(useCallback(() => resetSubmission, [resetSubmission]));

  function rejectInput(message: string): void {
    latestSubmissionId.current += 1;
    playHaptic('failure');
    setState({ status: 'rejected', message });
  }

  async function runSubmission(rawText: string): Promise<void> {
    latestSubmissionId.current += 1;
    const submissionId = latestSubmissionId.current;
    // An invoice resolves at once, and Confirm must not wait for a spinner that it covers.
    startTransition(() => setState({ status: 'resolving' }));
    try {
      const resolved = await resolveText(rawText);
      if (submissionId !== latestSubmissionId.current) return;
      cacheResolvedText(resolved);
      onResolved(resolved.text);
    } catch (error) {
      if (submissionId === latestSubmissionId.current) {
        rejectInput(describePaymentError(error, format));
      }
    }
  }

  function submitScan(rawText: string): void {
    if (state.status === 'resolving' || scannedTexts.current.has(rawText)) return;
    scannedTexts.current.add(rawText);
    playHaptic('impact');
    void runSubmission(rawText);
  }

  return {
    state,
    submitText: (rawText) => void runSubmission(rawText),
    submitScan,
    rejectInput,
    resetSubmission,
  };
}
