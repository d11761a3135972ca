import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
  type ColorName,
} from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { InlineButton, type LabelledAction } from './InlineButton';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

const BORDER_WIDTH = 1;
const INPUT_HEIGHTS = { medium: sizes.control - 2 * BORDER_WIDTH, small: sizes.touchTarget };

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'allowFontScaling' | 'multiline'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  labelHidden?: boolean;
  /** Replaces the hint and is announced. */
  error?: string;
  /** Marks the field without a message, when the error is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  hintColor?: ColorName;
  icon?: IconName;
  prefix?: string;
  action?: LabelledAction;
  size?: keyof typeof INPUT_HEIGHTS;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden = false,
  error,
  invalid = Boolean(error),
  hint,
  hintColor = 'textMuted',
  icon,
  prefix,
  action,
  size = 'medium',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.surface;
  const borderColor = invalid ? colors.danger : validBorderColor;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      {!labelHidden && (
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.field, styles[size], { borderColor, backgroundColor: colors.surface }]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {prefix !== undefined && (
          <Text variant="caption" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={message}
          cursorColor={colors.text}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          allowFontScaling={false}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {
              color: colors.text,
              fontSize: typography.body.fontSize * fontScale,
              minHeight: INPUT_HEIGHTS[size],
            },
          ]}
        />
        {action && <InlineButton {...action} />}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : hintColor}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center', borderWidth: BORDER_WIDTH },
  medium: { gap: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: radii.md },
  small: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.regular,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
