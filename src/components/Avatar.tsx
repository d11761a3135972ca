import type { ReactElement } from 'react';

import { sizes } from '../constants/theme';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const AVATAR_SIZES = {
  medium: { diameter: sizes.touchTarget, textVariant: 'body' },
  large: { diameter: 64, textVariant: 'unit' },
} as const;

interface AvatarProps {
  /** Supplies the initial that is shown when there is no `icon`. */
  name?: string;
  icon?: IconName;
  size?: keyof typeof AVATAR_SIZES;
}

function getInitial(name: string): string {
  // Destructuring iterates by code point, which keeps a surrogate pair intact.
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}

export function Avatar({ name = '', icon, size = 'medium' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, textVariant } = AVATAR_SIZES[size];

  return (
    <Disc diameter={diameter} backgroundColor={colors.surface}>
      {icon ? (
        <Icon name={icon} size={size} />
      ) : (
        <Text variant={textVariant} weight="bold">
          {getInitial(name)}
        </Text>
      )}
    </Disc>
  );
}
