import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, type TextProps } from './Text';
import { calculateTextWidth } from './textMetrics';
import { useFitScale } from './useFitScale';

interface FittedTextProps extends Omit<TextProps, 'scale' | 'numberOfLines' | 'style'> {
  children: string;
  /** Styles the measured container. Inside a row it needs `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** One line of text that shrinks to the width of its parent. */
export function FittedText({
  variant = 'body',
  children,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { scale, handleLayout } = useFitScale(calculateTextWidth(children, variant));

  return (
    <View onLayout={handleLayout} style={[styles.container, style]}>
      <Text {...textProps} variant={variant} scale={scale} numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
});
