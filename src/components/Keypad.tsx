import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import type { KeypadKey } from '../domain/money/keypadEntry';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useBreakpoints } from './useBreakpoints';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'backspace'],
] as const;
const KEY_HEIGHT = 60;

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  decimal: 'Decimal point',
  backspace: 'Backspace',
};

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  /** Omit it for whole units, which have no decimal key. */
  decimalSeparator?: string;
  disabled?: boolean;
}

const KeyGrid = memo(function KeyGrid({
  onKeyPress,
  decimalSeparator,
  disabled = false,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useBreakpoints();
  const color = disabled ? 'textMuted' : 'text';

  function renderKey(key: KeypadKey): ReactElement {
    if (key === 'decimal' && !decimalSeparator) return <View key={key} style={styles.key} />;
    const isBackspace = key === 'backspace';
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={KEY_LABELS[key] ?? key}
        accessibilityHint={isBackspace ? 'Hold to clear the amount' : undefined}
        disabled={disabled}
        onPress={() => onKeyPress(key)}
        onLongPress={isBackspace ? () => onKeyPress('clear') : undefined}
        style={({ pressed }) => [styles.key, pressed && { backgroundColor: colors.surface }]}
      >
        {isBackspace ? (
          <Icon name="delete" size="large" color={color} />
        ) : (
          <Text variant="title" weight="regular" color={color}>
            {key === 'decimal' ? decimalSeparator : key}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label="Keypad" style={styles.grid}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, isShort && styles.shortRow]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

/** Belongs in the page's footer, where it stays visible on a short screen. */
export function Keypad({ onKeyPress, ...gridProps }: KeypadProps): ReactElement {
  const onKeyPressRef = useRef(onKeyPress);
  useLayoutEffect(() => {
    onKeyPressRef.current = onKeyPress;
  }, [onKeyPress]);

  // A stable handler keeps a new `onKeyPress` from re-rendering the keys.
  const handleKeyPress = useCallback((key: KeypadKey) => {
    onKeyPressRef.current(key);
    playHaptic(key === 'clear' ? 'impact' : 'selection');
  }, []);

  return <KeyGrid {...gridProps} onKeyPress={handleKeyPress} />;
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', height: KEY_HEIGHT },
  shortRow: { height: sizes.touchTarget },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
