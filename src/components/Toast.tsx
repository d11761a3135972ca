import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useEasedValue } from './animations';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useBreakpoints } from './useBreakpoints';

const TOAST_ICONS = { success: 'check', neutral: 'info', danger: 'alert-circle' } as const;

export interface ToastState {
  message: string;
  variant: keyof typeof TOAST_ICONS;
  /** False while the toast slides out. */
  visible: boolean;
}

interface ToastProps extends ToastState {
  topInset: number;
}

/** Sits at the top, where neither the keyboard nor the primary action can be in its way. */
export function Toast({ message, variant, visible, topInset }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const opacity = useEasedValue(visible ? 1 : 0, 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-spacing.xl, 0] });

  return (
    <Animated.View
      style={[styles.overlay, { top: topInset, opacity, transform: [{ translateY }] }]}
    >
      <View
        role="status"
        style={[styles.toast, isNarrow && styles.fullWidth, { backgroundColor: colors.text }]}
      >
        <Icon name={TOAST_ICONS[variant]} color="background" />
        <Text variant="caption" weight="bold" color="background" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    paddingTop: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: '64%',
    maxWidth: '100%',
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  // On a narrow screen, a shorter toast would cover half of a navigation button.
  fullWidth: { minWidth: '100%' },
  message: { flexShrink: 1 },
});
