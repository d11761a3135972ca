import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { calculateFitScale } from './textMetrics';
import { useTheme } from './ThemeProvider';

interface FitScale {
  scale: number;
  /** Belongs on a container whose width does not depend on the text. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Fits text that is `textWidth` wide at a font scale of 1 into the measured container. */
export function useFitScale(textWidth: number): FitScale {
  const { fontScale } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);

  return {
    scale: calculateFitScale(textWidth * fontScale, availableWidth),
    handleLayout: (event) => setAvailableWidth(event.nativeEvent.layout.width),
  };
}
