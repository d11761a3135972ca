import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NavigationRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  variant?: 'default' | 'danger';
  disabled?: boolean;
}

export function NavigationRow({
  label,
  onPress,
  icon,
  description,
  value,
  valueColor = 'textMuted',
  variant = 'default',
  disabled = false,
}: NavigationRowProps): ReactElement {
  const enabledColor = variant === 'danger' ? 'danger' : 'text';
  const color = disabled ? 'textMuted' : enabledColor;

  return (
    <Touchable
      aria-label={joinLabels(label, value, description)}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={rowStyles.labelAndValue}>
        <Text color={color} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color={valueColor} style={styles.text}>
            {value}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="caption" color="textMuted" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {!disabled && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  description: { width: '100%' },
});
