import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useBreakpoints } from './useBreakpoints';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A filled tile above its label. It shares the width of a row equally with its siblings. */
export function ActionTile({
  icon,
  label,
  onPress,
  disabled = false,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.container}
    >
      <View style={[styles.tile, { backgroundColor: disabled ? colors.surface : colors.text }]}>
        <Icon name={icon} size="large" color={disabled ? 'textMuted' : 'background'} />
      </View>
      <Text
        variant="caption"
        weight="bold"
        align="center"
        numberOfLines={1}
        style={isNarrow && styles.condensed}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  tile: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  // Fits seven letters at the maximum font scale under one of four tiles on a 320 px screen.
  condensed: { letterSpacing: -1 },
});
