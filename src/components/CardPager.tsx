import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { sizes, spacing } from '../constants/theme';
import { playHaptic } from './haptics';
import { PageIndicator } from './PageIndicator';
import { Touchable } from './Touchable';
import { usePagerGesture } from './usePagerGesture';

/** The gap between the cards plus the visible part of the unselected card. */
const EDGE_WIDTH = sizes.row;

interface PagerPage {
  label: string;
  content: ReactNode;
}

interface CardPagerProps {
  pages: readonly [PagerPage, PagerPage];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * Two cards that extend over the parent's gutters. A swipe selects the other card, and so does a
 * press on its visible edge, which is also the control for screen readers.
 */
export function CardPager({ pages, selectedIndex, onSelect }: CardPagerProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const cardWidth = windowWidth - spacing.gutter - EDGE_WIDTH;
  const trackWidth = 2 * (spacing.gutter + cardWidth) + spacing.md;
  const otherIndex = selectedIndex === 0 ? 1 : 0;

  function selectPage(index: number): void {
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  const { gesture, offset } = usePagerGesture({
    selectedIndex,
    maxOffset: trackWidth - windowWidth,
    onRelease: selectPage,
  });
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="card-pager" style={styles.viewport}>
          <Animated.View style={[styles.track, { width: trackWidth }, trackStyle]}>
            {pages.map(({ label, content }) => (
              <View key={label} style={{ width: cardWidth }}>
                {content}
              </View>
            ))}
          </Animated.View>
          <Touchable
            aria-label={`Show ${pages[otherIndex].label}`}
            onPress={() => selectPage(otherIndex)}
            style={[styles.edge, otherIndex === 0 ? styles.leftEdge : styles.rightEdge]}
          />
        </View>
      </GestureDetector>
      <PageIndicator pageCount={pages.length} selectedIndex={selectedIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: -spacing.gutter },
  viewport: { overflow: 'hidden' },
  track: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter },
  edge: { position: 'absolute', top: 0, bottom: 0, width: EDGE_WIDTH },
  leftEdge: { left: 0 },
  rightEdge: { right: 0 },
});
