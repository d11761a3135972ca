import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { InlineButton, type LabelledAction } from './InlineButton';
import { IsInFooterContext } from './PageFooter';
import { Text } from './Text';
import { TextSpan } from './TextSpan';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';

const VARIANTS = {
  neutral: { fill: 'surface', iconColor: 'text', defaultIcon: 'info' },
  warning: { fill: 'bitcoinTint', iconColor: 'warning', defaultIcon: 'alert-triangle' },
  danger: { fill: 'dangerTint', iconColor: 'danger', defaultIcon: 'alert-circle' },
} as const;

interface BannerProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Bold text before the message. */
  lead?: string;
  message?: string;
  /** A substring of `message` to set in bold. */
  emphasis?: string;
  /** Makes the whole banner a button. It replaces `action` and `onDismiss`. */
  onPress?: () => void;
  action?: LabelledAction;
  onDismiss?: () => void;
  /** Sends the text to the screen reader. It is the default for `danger`. */
  announced?: boolean;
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
  onDismiss,
  announced = variant === 'danger',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const isInFooter = use(IsInFooterContext);
  const { fill, iconColor, defaultIcon } = VARIANTS[variant];
  const fullText = [lead, message].filter(Boolean).join(' ');
  const hasButton = action !== undefined || onDismiss !== undefined;
  const hasRoomForIcon = !isNarrow || !(hasButton || onPress);
  useAnnouncement(announced ? fullText : undefined);

  const style = [styles.banner, isInFooter && styles.inFooter, { backgroundColor: colors[fill] }];
  const content = (
    <>
      {hasRoomForIcon && <Icon name={icon ?? defaultIcon} color={iconColor} />}
      <Text variant="caption" style={styles.text}>
        {lead !== undefined && <TextSpan weight="bold">{lead} </TextSpan>}
        {emphasizeSubstring(message, emphasis)}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={fullText} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" size="small" color={iconColor} />
    </Touchable>
  ) : (
    <View accessible={!hasButton} role={variant === 'danger' ? 'alert' : undefined} style={style}>
      {content}
      {action && <InlineButton {...action} variant="caption" />}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={() => onDismiss()} style={styles.dismissButton}>
          <Icon name="x" size="small" />
        </Touchable>
      )}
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
  // Adds to the footer's gap, so that a banner is as far from a button as in the page's body.
  inFooter: { marginBottom: spacing.sm },
  dismissButton: { alignItems: 'center', marginHorizontal: -spacing.md },
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
});
