import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export interface ChoiceRowProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  description?: string;
  /** Rendered before the label, such as a `BalanceBadge` or an `Icon`. */
  badge?: ReactNode;
  disabled?: boolean;
}

export function ChoiceRow({
  label,
  selected,
  onPress,
  description,
  badge,
  disabled = false,
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const indicatorColors = selected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { borderColor: disabled ? colors.border : colors.textMuted };

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={joinLabels(label, description)}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {badge}
      <View style={rowStyles.content}>
        <Text weight={selected ? 'bold' : 'regular'} color={disabled ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.indicator, indicatorColors]}>
        {selected && <Icon name="check" size="small" color="background" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
