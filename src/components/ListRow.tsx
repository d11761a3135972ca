import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type TextStyle } from 'react-native';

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

/** Memoized, because a list renders all its rows when one of them changes. */
export const ListRow = memo(function ListRow({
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

  function renderSubtitle(style: TextStyle): ReactNode {
    if (subtitle === undefined) return null;
    return (
      <Text variant="caption" color="textMuted" numberOfLines={1} style={style}>
        {subtitle}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={joinLabels(title, amount, status, subtitle)}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, hasDivider && styles.divided, { borderBottomColor: colors.border }]}
    >
      <Avatar name={title} icon={icon} />
      <View style={[styles.line, styles.content]}>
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
        {status === undefined ? (
          renderSubtitle(styles.fullWidth)
        ) : (
          <View style={[styles.line, styles.fullWidth]}>
            {renderSubtitle(styles.leading)}
            <Text variant="caption" color={statusColor}>
              {status}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divided: { borderBottomWidth: 1 },
  content: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    alignContent: 'center',
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  leading: { flexGrow: 1, width: MIN_LEADING_WIDTH },
  fullWidth: { width: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
