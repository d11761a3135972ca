import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { calculateTextWidth } from './textMetrics';
import { TextSpan } from './TextSpan';
import { useTheme } from './ThemeProvider';

const GROUP_LENGTH = 4;
const GROUPS_PER_LINE = 5;

interface GroupedAddressProps {
  address: string;
  testID?: string;
}

/** Returns `address.slice(startIndex, endIndex)` with a space at each group boundary. */
function formatSlice(address: string, startIndex: number, endIndex: number): string {
  return Array.from(address.slice(startIndex, endIndex), (character, offset) =>
    (startIndex + offset) % GROUP_LENGTH === 0 ? ` ${character}` : character,
  ).join('');
}

/** Groups of four characters. Highlights the two ends, which people compare after pasting. */
export function GroupedAddress({ address, testID }: GroupedAddressProps): ReactElement {
  const { fontScale } = useTheme();
  const suffixIndex = Math.max(GROUP_LENGTH, address.length - GROUP_LENGTH);
  const maxWidth =
    GROUPS_PER_LINE * (GROUP_LENGTH + 1) * calculateTextWidth(' ', 'body') * fontScale;

  return (
    <Text align="center" testID={testID} style={[styles.address, { maxWidth }]}>
      <TextSpan weight="bold" color="bitcoin">
        {address.slice(0, GROUP_LENGTH)}
      </TextSpan>
      {formatSlice(address, GROUP_LENGTH, suffixIndex)}
      <TextSpan weight="bold" color="bitcoin">
        {formatSlice(address, suffixIndex, address.length)}
      </TextSpan>
    </Text>
  );
}

const styles = StyleSheet.create({
  address: { alignSelf: 'center' },
});
