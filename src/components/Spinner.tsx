import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from './ThemeProvider';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, size = 'small' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden size={size} color={colors.textMuted} />
    </View>
  );
}
