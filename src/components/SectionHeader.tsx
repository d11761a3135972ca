import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { InlineButton, type LabelledAction } from './InlineButton';
import { Text } from './Text';

const TITLE_PROPS = {
  medium: { weight: 'bold' },
  small: { variant: 'caption', color: 'textMuted' },
} as const;

interface SectionHeaderProps {
  title: string;
  /** `small` is the muted heading of a day in a list. */
  size?: keyof typeof TITLE_PROPS;
  action?: LabelledAction;
}

export function SectionHeader({
  title,
  size = 'medium',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, styles[size]]}>
      <Text role="heading" {...TITLE_PROPS[size]} style={styles.title}>
        {title}
      </Text>
      {action && <InlineButton {...action} variant="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The action's touch target extends into the gap above the section.
  medium: { minHeight: sizes.touchTarget, marginTop: -spacing.md },
  small: { paddingTop: spacing.md },
  title: { flex: 1 },
});
