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
  value?: string;
  valueColor?: ColorName;
  variant?: 'default' | 'danger';
}

export function NavigationRow({
  label,
  onPress,
  icon,
  value,
  valueColor = 'textMuted',
  variant = 'default',
}: NavigationRowProps): ReactElement {
  const color = variant === 'danger' ? 'danger' : 'text';

  return (
    <Touchable
      aria-label={joinLabels(label, value)}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={rowStyles.labelAndValue}>
        <Text color={color} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color={valueColor} numberOfLines={1} style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
