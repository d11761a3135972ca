import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDependencies } from '../../../contexts/DependenciesContext';
import type { BrowserViewProps } from '../../../services/device/deviceServices';

interface CheckoutPageProps extends BrowserViewProps {
  onClose: () => void;
}

/** The provider's page in the in-app browser. */
export function CheckoutPage({ onClose, ...browserProps }: CheckoutPageProps): ReactNode {
  const { browser } = useDependencies().device;
  // iOS's web view scrolls a field above the keyboard. Android's does so only if it is resized.
  const keyboardInset = useKeyboardState(({ height }) => (Platform.OS === 'android' ? height : 0));

  return (
    <View style={[styles.container, { paddingBottom: keyboardInset }]}>
      <Sheet
        title="Card payment"
        layout="fill"
        onClose={onClose}
        footer={
          keyboardInset === 0 && (
            <Text variant="caption" color="textMuted" align="center">
              Your details go only to the card provider.
            </Text>
          )
        }
      >
        <browser.View {...browserProps} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
