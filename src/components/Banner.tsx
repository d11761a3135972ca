import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { InlineButton, type LabelledAction } from './InlineButton';
import { Text } from './Text';
import { TextSpan } from './TextSpan';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  neutral: { fill: 'surface', iconColor: 'text', defaultIcon: 'info' },
  warning: { fill: 'bitcoinTint', iconColor: 'warning', defaultIcon: 'alert-triangle' },
  danger: { fill: 'dangerTint', iconColor: 'danger', defaultIcon: 'alert-circle' },
  success: { fill: 'cashTint', iconColor: 'success', defaultIcon: 'check-circle' },
} as const;

interface BannerProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Bold text before the message. */
  lead?: string;
  message?: string;
  /** A substring of `message` to set in bold. */
  emphasis?: string;
  /** Makes the whole banner a button. It replaces `action`. */
  onPress?: () => void;
  action?: LabelledAction;
  testID?: string;
}

function emphasizeSubstring(message: string, emphasis: string | undefined): ReactNode {
  if (!emphasis || !message.includes(emphasis)) return message;
  const startIndex = message.indexOf(emphasis);
  return (
    <>
      {message.slice(0, startIndex)}
      <TextSpan weight="bold">{emphasis}</TextSpan>
      {message.slice(startIndex + emphasis.length)}
    </>
  );
}

export function Banner({
  variant = 'neutral',
  icon,
  lead,
  message = '',
  emphasis,
  onPress,
  action,
  testID,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, iconColor, defaultIcon } = VARIANTS[variant];
  const fullText = [lead, message].filter(Boolean).join(' ');
  const isAlert = variant === 'danger';
  useAnnouncement(isAlert ? fullText : undefined);

  const style = [styles.banner, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <Icon name={icon ?? defaultIcon} color={iconColor} />
      <Text variant="caption" style={styles.text}>
        {lead !== undefined && <TextSpan weight="bold">{lead} </TextSpan>}
        {emphasizeSubstring(message, emphasis)}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={fullText} onPress={() => onPress()} testID={testID} style={style}>
      {content}
      <Icon name="chevron-right" size="small" color={iconColor} />
    </Touchable>
  ) : (
    <View accessible={!action} role={isAlert ? 'alert' : undefined} testID={testID} style={style}>
      {content}
      {action && <InlineButton {...action} variant="caption" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
});
