import { useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../constants/theme';
import { useBottomInset } from './insets';

interface FormScrollViewProps extends ScrollViewProps {
  footer: ReactNode;
}

/**
 * Keeps `footer` and the focused field above the keyboard. Requires a `KeyboardProvider` ancestor.
 * It is a separate module so that pages without a field do not load Reanimated.
 */
export function FormScrollView({ footer, ...scrollProps }: FormScrollViewProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the safe area, so the footer no longer needs that padding.
  const coveredInset = useBottomInset() - spacing.md;
  // The extra control height keeps the field's error or hint visible.
  const bottomOffset = Math.max(footerHeight - coveredInset, 0) + sizes.control;

  return (
    <>
      <KeyboardAwareScrollView {...scrollProps} bottomOffset={bottomOffset} />
      <KeyboardStickyView
        offset={{ opened: coveredInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
