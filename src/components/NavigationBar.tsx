import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BAR_HEIGHT = 64;

interface NavigationBarProps {
  title?: string;
  step?: string;
  onBack?: () => void;
  onClose?: () => void;
}

/** Memoized, because a key press renders its whole page. */
export const NavigationBar = memo(function NavigationBar({
  title,
  step,
  onBack,
  onClose,
}: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      </View>
      <View style={styles.center}>
        {title ? (
          <FittedText role="heading" variant="header" align="center">
            {title}
          </FittedText>
        ) : null}
        {step !== undefined && (
          <Text variant="caption" weight="bold" color="textMuted" align="center">
            {step}
          </Text>
        )}
      </View>
      <View style={styles.side}>
        {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: BAR_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  side: { width: sizes.touchTarget },
  center: { flex: 1 },
});
