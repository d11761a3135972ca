import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';

/** The muted heading above a run of `ListRow`s, such as their day. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="textMuted" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
