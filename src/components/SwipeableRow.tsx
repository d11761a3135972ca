import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '../constants/theme';
import type { LabelledAction } from './InlineButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const ACTION_MIN_WIDTH = 72;
const ACTION_COLORS = {
  default: { fill: 'surface', content: 'text' },
  danger: { fill: 'danger', content: 'background' },
} as const;

interface SwipeAction extends LabelledAction {
  variant?: keyof typeof ACTION_COLORS;
}

interface SwipeableRowProps extends Omit<
  ListRowProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'
> {
  actions: readonly SwipeAction[];
}

/**
 * A `ListRow` whose actions appear on a swipe or a long press, and in the screen reader's menu.
 * It spans the window and supplies its own gutters.
 */
export function SwipeableRow({ actions, onPress, ...rowProps }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not count as a press on the row.
  const isSwipedRef = useRef(false);

  function handlePress(): void {
    if (!isSwipedRef.current) onPress();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress();
  }

  function renderAction(action: SwipeAction): ReactElement {
    const { fill, content } = ACTION_COLORS[action.variant ?? 'default'];
    return (
      <Touchable
        key={action.label}
        aria-label={`${action.label} ${rowProps.title}`}
        onPress={() => {
          swipeableRef.current?.close();
          action.onPress();
        }}
        style={[styles.action, { backgroundColor: colors[fill] }]}
      >
        <Text variant="caption" weight="bold" color={content}>
          {action.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      renderRightActions={() => <View style={styles.actions}>{actions.map(renderAction)}</View>}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.background }]}
    >
      <ListRow
        {...rowProps}
        onPress={handlePress}
        onLongPress={() => swipeableRef.current?.openRight()}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter },
  actions: { flexDirection: 'row' },
  action: { minWidth: ACTION_MIN_WIDTH, alignItems: 'center', paddingHorizontal: spacing.md },
});
