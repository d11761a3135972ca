import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnitSwitchProps {
  /** The entered amount in the other unit. */
  estimate: string;
  /** Names the action for screen readers, such as "Enter in sats". */
  label: string;
  onPress: () => void;
}

export function UnitSwitch({ estimate, label, onPress }: UnitSwitchProps): ReactElement {
  return (
    <Touchable
      aria-label={joinLabels(label, estimate)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Text variant="caption" color="textMuted">
        {estimate}
      </Text>
      <Icon name="repeat" size="small" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
