import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

interface StrokeIconProps {
  /** SVG path data on a 24 x 24 grid. */
  path: string;
  size: number;
  color: string;
  strokeWidth?: number;
}

/** Draws a path in the style of the Feather set. */
export function StrokeIcon({ path, size, color, strokeWidth = 2 }: StrokeIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
