import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { object } from 'yup';

import { normalizeUsername, usernameSchema } from '../../domain/address/username';
import { useClaimAddress } from '../../hooks/useLightningAddress';
import { hasApiErrorCode } from '../../services/api/apiError';
import { useUsernameAvailability, type UsernameAvailability } from './useUsernameAvailability';

const DEBOUNCE_DELAY_MS = 400;

const resolver = yupResolver(object({ username: usernameSchema }));

export type ClaimStatus = UsernameAvailability | 'invalid' | 'rate_limited';

interface ClaimForm {
  /** The field's text. It keeps `@domain`, or typing a whole address would join its two parts. */
  text: string;
  /** The name that Claim submits. */
  username: string;
  status: ClaimStatus;
  validationError: string | undefined;
  isClaiming: boolean;
  changeText: (text: string) => void;
  submitClaim: () => void;
  retryRequest: () => void;
}

function classifyClaimError(error: Error): ClaimStatus {
  if (hasApiErrorCode(error, 'username_taken')) return 'taken';
  return hasApiErrorCode(error, 'rate_limited') ? 'rate_limited' : 'unreachable';
}

export function useClaimForm(): ClaimForm {
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { username: '' },
  });
  const { field, fieldState } = useController({ control, name: 'username' });
  const username = normalizeUsername(field.value);
  const isValid = usernameSchema.isValidSync(field.value);
  const [debouncedUsername] = useDebounce(username, DEBOUNCE_DELAY_MS);
  const isTyping = username !== debouncedUsername;
  const { availability, retryCheck } = useUsernameAvailability(
    isValid && !isTyping ? username : undefined,
  );
  const claim = useClaimAddress();
  const claimError = claim.variables === username ? claim.error : null;
  const backendStatus = claimError ? classifyClaimError(claimError) : availability;
  const isIncomplete = field.value === '' || (isTyping && fieldState.error?.type === 'min');

  function submitClaim(): void {
    void handleSubmit((values) => claim.mutate(values.username))();
  }

  return {
    text: field.value,
    username,
    status: isValid ? backendStatus : 'invalid',
    validationError: isIncomplete ? undefined : fieldState.error?.message,
    isClaiming: claim.isPending,
    changeText: (text) => field.onChange(text.toLowerCase()),
    submitClaim,
    // Claiming again is idempotent, whereas a check would report the user's own claim as taken.
    retryRequest: claimError ? submitClaim : retryCheck,
  };
}
