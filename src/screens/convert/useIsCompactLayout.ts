import { useWindowDimensions } from 'react-native';

/** The least window height that fits two full cards, the quote and the keypad. */
const FULL_LAYOUT_MIN_HEIGHT = 800;

export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
}
