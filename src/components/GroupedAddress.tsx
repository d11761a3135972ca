import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';
import { calculateTextWidth } from './textMetrics';
import { TextSpan } from './TextSpan';
import { useTheme } from './ThemeProvider';

const GROUP_LENGTH = 4;
const MAX_GROUPS_PER_LINE = 6;

interface GroupedAddressProps {
  address: string;
}

/** Returns `address.slice(startIndex, endIndex)` with a space at each group boundary. */
function formatSlice(address: string, startIndex: number, endIndex: number): string {
  return Array.from(address.slice(startIndex, endIndex), (character, offset) =>
    (startIndex + offset) % GROUP_LENGTH === 0 ? ` ${character}` : character,
  ).join('');
}

/** Spreads the groups evenly over the fewest lines, so that the last line has no lone group. */
function calculateGroupsPerLine(address: string, fittingGroupCount: number): number {
  const groupCount = Math.ceil(address.length / GROUP_LENGTH);
  const lineCount = Math.ceil(groupCount / Math.min(fittingGroupCount, MAX_GROUPS_PER_LINE));
  return Math.ceil(groupCount / lineCount);
}

/** Groups of four characters. Highlights the two ends, which people compare after pasting. */
export function GroupedAddress({ address }: GroupedAddressProps): ReactElement {
  const { fontScale } = useTheme();
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const suffixIndex = Math.max(GROUP_LENGTH, address.length - GROUP_LENGTH);
  const groupWidth = (GROUP_LENGTH + 1) * calculateTextWidth(' ', 'body') * fontScale;
  const groupsPerLine = calculateGroupsPerLine(address, Math.floor(availableWidth / groupWidth));

  return (
    <Text align="center" style={[styles.address, { maxWidth: groupsPerLine * groupWidth }]}>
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
