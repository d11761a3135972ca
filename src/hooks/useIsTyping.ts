import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 400;

/** True from a change of `value` until it has stayed the same for a moment. */
export function useIsTyping(value: bigint | string): boolean {
  const [debouncedValue] = useDebounce(value, TYPING_PAUSE_MS);
  return debouncedValue !== value;
}
