import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName, FontWeight } from '../constants/theme';
import { rowStyles } from './rowStyles';
import { Text } from './Text';

interface RowLabelProps {
  label: string;
  description?: string;
  weight?: FontWeight;
  color?: ColorName;
}

export function RowLabel({ label, description, weight, color }: RowLabelProps): ReactElement {
  return (
    <View style={rowStyles.content}>
      <Text weight={weight} color={color}>
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}
