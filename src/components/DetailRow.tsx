import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { rowStyles } from './rowStyles';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PLACEHOLDER_WIDTH = 64;

interface DetailRowProps {
  label: string;
  /** `undefined` is a value that is still loading and renders a placeholder. */
  value: string | undefined;
  valueColor?: ColorName;
  bold?: boolean;
  /** Rendered before the value, such as a `BalanceBadge`. */
  badge?: ReactNode;
  /** `small` is a compact line for use outside a `Group`. */
  size?: 'medium' | 'small';
  onPress?: () => void;
  /** Indicates what `onPress` does. */
  actionIcon?: IconName;
}

export function DetailRow({
  label,
  value,
  valueColor,
  bold = false,
  badge,
  size = 'medium',
  onPress,
  actionIcon = 'chevron-down',
}: DetailRowProps): ReactElement {
  const isSmall = size === 'small';
  const containerProps = {
    'aria-label': joinLabels(label, value),
    style: [rowStyles.row, isSmall && styles.small],
  };
  const content = (
    <View style={rowStyles.labelAndValue}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.value}>
        {badge}
        {value === undefined ? (
          <Skeleton width={PLACEHOLDER_WIDTH} />
        ) : (
          <Text
            variant={isSmall ? 'caption' : 'body'}
            weight={bold ? 'bold' : 'regular'}
            color={valueColor}
            style={styles.valueText}
          >
            {value}
          </Text>
        )}
        {onPress && <Icon name={actionIcon} size="small" />}
      </View>
    </View>
  );

  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { minHeight: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  valueText: { flexShrink: 1, minWidth: 0 },
});
