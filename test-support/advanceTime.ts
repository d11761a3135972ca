import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers, and renders the updates that they cause. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
