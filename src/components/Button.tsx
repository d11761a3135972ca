import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'quiet' | 'danger';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'background', fill: 'text' },
  outline: { content: 'text', border: 'text' },
  quiet: { content: 'textMuted' },
  danger: { content: 'background', fill: 'danger' },
};
const DISABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'textMuted', fill: 'surface' },
  outline: { content: 'textMuted', border: 'border' },
  quiet: { content: 'border' },
  danger: { content: 'textMuted', fill: 'surface' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. The label keeps its space and stays the accessible name. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = (disabled && !busy ? DISABLED_COLORS : ENABLED_COLORS)[variant];
  const isQuiet = variant === 'quiet';

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isQuiet && styles.fullHeight,
        fill && { backgroundColor: colors[fill] },
        border && [styles.outlined, { borderColor: colors[border] }],
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={isQuiet ? 'small' : 'medium'} color={content} />}
        <Text
          variant={isQuiet ? 'caption' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
  fullHeight: { minHeight: sizes.control },
  outlined: { borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
