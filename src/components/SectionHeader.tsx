import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { InlineButton, type LabelledAction } from './InlineButton';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action: LabelledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" weight="bold" style={styles.title}>
        {title}
      </Text>
      <InlineButton {...action} variant="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    // The action's touch target extends into the gap above the section.
    marginTop: -spacing.md,
  },
  title: { flex: 1 },
});
