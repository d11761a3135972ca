import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';
import { Group } from './Group';
import { useBottomInset } from './insets';
import { NavigationBar } from './NavigationBar';
import { SlidingPanel } from './SlidingPanel';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { WindowCover } from './WindowCover';

interface ChoiceMenuProps<Value> {
  visible: boolean;
  title: string;
  /** Shown under the options. */
  hint?: string;
  options: readonly (Omit<ChoiceRowProps, 'selected' | 'onPress'> & { value: Value })[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Called on dismissal, and also after `onSelect`. */
  onClose: () => void;
}

/** A single-choice menu at the bottom of the window. */
export function ChoiceMenu<Value>({
  visible,
  title,
  hint,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceMenuProps<Value>): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const paddingBottom = useBottomInset();

  function selectValue(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <SlidingPanel style={styles.panel}>
          <NavigationBar title={title} onClose={onClose} />
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.options, { paddingBottom }]}
          >
            <Group role="radiogroup">
              {options.map(({ value, ...rowProps }) => (
                <ChoiceRow
                  key={rowProps.label}
                  {...rowProps}
                  selected={value === selectedValue}
                  onPress={() => selectValue(value)}
                />
              ))}
            </Group>
            {hint !== undefined && (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            )}
          </ScrollView>
        </SlidingPanel>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
      </View>
      <WindowCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the panel comes first in the focus order.
  backdrop: { flex: 1, flexDirection: 'column-reverse', overflow: 'hidden' },
  dismissArea: { flex: 1 },
  panel: { maxHeight: '85%' },
  options: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
