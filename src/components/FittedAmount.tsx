import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { spacing, typography, type ColorName } from '../constants/theme';
import { useFadeOnChange } from './animations';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { calculateTextWidth } from './textMetrics';
import { useTheme } from './ThemeProvider';
import { useFitScale } from './useFitScale';

const TEXT_VARIANTS = { large: 'amount', medium: 'amountMedium', small: 'amountSmall' } as const;
export const AMOUNT_MASK = '••••';

interface FittedAmountProps {
  /** The formatted amount. `undefined` is an unknown amount and renders a placeholder. */
  value: string | undefined;
  unit?: string;
  size?: keyof typeof TEXT_VARIANTS;
  align?: 'left' | 'center';
  color?: ColorName;
  masked?: boolean;
  /** For balances. A typed amount must update without a fade. */
  fadesOnChange?: boolean;
  testID?: string;
}

export function FittedAmount({
  value,
  unit,
  size = 'large',
  align = 'center',
  color,
  masked = false,
  fadesOnChange = false,
  testID,
}: FittedAmountProps): ReactElement {
  const { fontScale } = useTheme();
  const variant = TEXT_VARIANTS[size];
  const valueText = masked ? AMOUNT_MASK : value;
  const unitText = unit && !masked ? ` ${unit}` : '';
  const opacity = useFadeOnChange(fadesOnChange ? valueText : undefined);
  const { scale, handleLayout } = useFitScale(
    calculateTextWidth(valueText ?? '', variant) + calculateTextWidth(unitText, 'unit'),
  );
  // The height ignores `scale`, so that the layout holds still while the amount shrinks.
  const height = typography[variant].lineHeight * fontScale;

  return (
    <View testID={testID} onLayout={handleLayout} style={[styles.container, { minHeight: height }]}>
      {valueText === undefined ? (
        <View style={align === 'center' && styles.centered}>
          <Skeleton width="55%" height={height - spacing.md} label="Loading amount" />
        </View>
      ) : (
        <Animated.View style={{ opacity }}>
          <Text
            variant={variant}
            scale={scale}
            align={align}
            color={color}
            numberOfLines={1}
            role={masked ? 'img' : undefined}
            aria-label={masked ? 'Amount hidden' : undefined}
          >
            {valueText}
            {unitText !== '' && (
              // Android applies a nested text's line height to the whole line.
              <Text variant="unit" scale={scale} color={color} style={styles.unit}>
                {unitText}
              </Text>
            )}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  centered: { alignItems: 'center' },
  unit: { lineHeight: undefined },
});
