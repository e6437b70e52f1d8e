import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { PagerMotion } from './PagerMotion';

const TURN_DURATION_MS = 160;

interface ZoomPagerProps<TPage> {
  pages: TPage[];
  index: number;
  /** Describes the current page to screen readers. */
  label: string;
  onIndexChange?(index: number): void;
  renderPage(page: TPage): ReactNode;
}

/** Swipe, pinch and double tap over any number of pages. Only the current page and its neighbours are mounted. */
export function ZoomPager<TPage extends { id: string }>({
  pages,
  index,
  label,
  onIndexChange,
  renderPage,
}: ZoomPagerProps<TPage>): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [motion] = useState(() => new PagerMotion());
  const gesture = motion.createGesture({
    index,
    pageCount: pages.length,
    viewport: { width, height },
    durationMs: useReducedMotion() ? 0 : TURN_DURATION_MS,
    onIndexChange: (nextIndex) => onIndexChange?.(nextIndex),
  });
  useLayoutEffect(() => motion.showPage(index, width), [motion, index, width]);

  const firstIndex = Math.max(index - 1, 0);
  const zoomStyle = { transform: [...motion.offset.getTranslateTransform(), { scale: motion.scale }] };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.viewport}
      >
        {pages.slice(firstIndex, index + 2).map((page, offset) => {
          const translateX = Animated.subtract((firstIndex + offset) * width, motion.scrollX);
          return (
            <Animated.View key={page.id} style={[styles.page, { transform: [{ translateX }] }]}>
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{renderPage(page)}</Animated.View>
            </Animated.View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
