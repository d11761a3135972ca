import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const DIAMETERS = { medium: sizes.touchTarget, large: sizes.tabCapsule };
const VARIANT_COLORS = {
  surface: { fill: 'surface', content: 'text' },
  primary: { fill: 'text', content: 'background' },
} as const;
const DISABLED_COLORS = { fill: 'surface', content: 'textMuted' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof DIAMETERS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'medium',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Disc diameter={DIAMETERS[size]} backgroundColor={colors[fill]}>
        <Icon name={icon} size={size} color={content} />
      </Disc>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full },
});
