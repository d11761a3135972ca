import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 700;

export function useBreakpoints(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < REGULAR_MIN_WIDTH, isShort: height < REGULAR_MIN_HEIGHT };
}
