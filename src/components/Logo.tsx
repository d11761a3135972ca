import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logoImage from '../../assets/logo.png';

const LOGO_SIZES = { small: 24, medium: 72, large: 84 };

interface LogoProps {
  size?: keyof typeof LOGO_SIZES;
}

/** A bitmap of assets/logo.svg, so that the first screen does not load react-native-svg. */
export function Logo({ size = 'medium' }: LogoProps): ReactElement {
  const sideLength = LOGO_SIZES[size];

  return (
    <Image
      aria-hidden
      source={logoImage}
      fadeDuration={0}
      style={{ width: sideLength, height: sideLength }}
    />
  );
}
