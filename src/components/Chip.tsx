import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const CHIP_HEIGHTS = { small: 36, medium: sizes.touchTarget };
const MAX_LABEL_WIDTH = 180;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Muted text after the label, such as an amount. */
  detail?: string;
  icon?: IconName;
  size?: keyof typeof CHIP_HEIGHTS;
  /** `background` stands out on a tinted card. */
  variant?: 'surface' | 'background';
  /** When defined, the chip is a radio button, unless it `opensMenu`. */
  selected?: boolean;
  opensMenu?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  detail,
  icon,
  size = 'small',
  variant = 'surface',
  selected,
  opensMenu = false,
  disabled = false,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isRadio = selected !== undefined && !opensMenu;
  const isBold = selected === true || detail !== undefined || variant === 'background';
  const unselectedColor = disabled ? 'textMuted' : 'text';
  const contentColor = selected ? 'background' : unselectedColor;
  const backgroundColor = colors[selected ? 'text' : variant];

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? selected : undefined}
      aria-label={accessibleName ?? joinLabels(label, detail)}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <View style={[styles.pill, { minHeight: CHIP_HEIGHTS[size], backgroundColor }]}>
        {icon && <Icon name={icon} size="small" color={contentColor} />}
        <Text
          variant="caption"
          weight={isBold ? 'bold' : 'regular'}
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={selected ? 'background' : 'textMuted'}>
            {detail}
          </Text>
        )}
        {opensMenu && <Icon name="chevron-down" size="small" color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  label: { maxWidth: MAX_LABEL_WIDTH },
});
