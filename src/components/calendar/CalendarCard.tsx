import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing, touchTarget } from '../../theme';
import { Card } from '../Card';

const SWIPE_DISTANCE = 40;
const MIN_WINDOW_WIDTH_WITH_GUTTERS = 7 * touchTarget.parent + 2 * (spacing.lg + spacing.sm);

/** The card around a month or a week. A sideways swipe steps by -1 or 1. */
export function CalendarCard({
  onStep,
  children,
}: {
  onStep(direction: number): void;
  children: ReactNode;
}): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_WITH_GUTTERS;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onStep(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={isNarrow && styles.bleed}>
        <Card style={[styles.card, isNarrow && styles.narrowCard]}>{children}</Card>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  // On a narrow phone the card takes the page's gutters, so that a day stays 44 points wide.
  bleed: { marginHorizontal: -spacing.md },
  narrowCard: { paddingHorizontal: 2 },
});
