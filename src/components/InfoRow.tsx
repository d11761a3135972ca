import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  title?: string;
  message: string;
}

export function InfoRow({ icon, title, message }: InfoRowProps): ReactElement {
  return (
    <View style={[rowStyles.row, title !== undefined && styles.titled]}>
      <Icon name={icon} />
      <View style={rowStyles.content}>
        {title !== undefined && <Text weight="bold">{title}</Text>}
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titled: { alignItems: 'flex-start' },
});
