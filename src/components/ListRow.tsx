import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export const AMOUNT_COLORS = { default: 'text', credit: 'success', void: 'textMuted' } as const;
const MIN_ROW_HEIGHT = 66;
/** Trailing text that would leave less than this width moves to its own line. */
const MIN_LEADING_WIDTH = 72;

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Without an icon, the disc shows the initial of `title`. */
  icon?: IconName;
  subtitle?: string;
  amount?: string;
  /** `void` strikes through an amount that never moved. */
  amountVariant?: keyof typeof AMOUNT_COLORS;
  status?: string;
  statusColor?: ColorName;
  hasDivider?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  onPress,
  icon,
  subtitle,
  amount,
  amountVariant = 'default',
  status,
  statusColor = 'textMuted',
  hasDivider = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={joinLabels(title, amount, status, subtitle)}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, hasDivider && styles.divided, { borderBottomColor: colors.border }]}
    >
      <Avatar name={title} icon={icon} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text numberOfLines={1} style={styles.leading}>
            {title}
          </Text>
          {amount !== undefined && (
            <Text
              weight="bold"
              color={AMOUNT_COLORS[amountVariant]}
              style={amountVariant === 'void' && styles.struckThrough}
            >
              {amount}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.leading}>
              {subtitle}
            </Text>
          )}
          {status !== undefined && (
            <Text variant="caption" color={statusColor}>
              {status}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divided: { borderBottomWidth: 1 },
  lines: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  leading: { flexGrow: 1, width: MIN_LEADING_WIDTH },
  struckThrough: { textDecorationLine: 'line-through' },
});
