import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import type { LabelledAction } from './InlineButton';
import { Text } from './Text';

const MAX_MESSAGE_WIDTH = 280;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: LabelledAction;
}

/** Stands in for content that is empty, unavailable or failed to load. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} />
      <Text role="heading" weight="bold" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Chip {...action} size="medium" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  action: { marginTop: spacing.sm },
});
