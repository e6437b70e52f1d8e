import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, radii, spacing, touchTarget } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

// Children close sheets too, and need the larger target.
const CLOSE_HIT_SLOP = (touchTarget.child - touchTarget.parent) / 2;
const DRAG_START_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose(): void;
  /** It slides up from this far below its position. */
  slideDistance?: number;
  /** False where the system drags the sheet. */
  isDraggable?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function slideToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
}

/** The surface and title of a bottom sheet or a form sheet. Dragging the title down closes it. */
export function Sheet({
  title,
  onClose,
  slideDistance = 0,
  isDraggable = true,
  style,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(slideDistance));
  useEffect(() => {
    if (slideDistance > 0) slideToRest(translateY);
  }, [slideDistance, translateY]);

  const drag = Gesture.Pan()
    .enabled(isDraggable)
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      // A changed form asks first and may stay open, so the sheet always returns.
      slideToRest(translateY);
      if (isCompleted && translationY > DRAG_CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View style={[styles.sheet, style, { transform: [{ translateY }] }]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <Row>
            <Column isFlexible>
              <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
            </Column>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              hitSlop={CLOSE_HIT_SLOP}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

/** It scrolls with the sheet's content, so large text leaves room for the keyboard. */
export function SheetSubtitle({ text }: { text: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <AppText variant="subhead" color="textSecondary" style={styles.subtitle}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm, gap: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
  subtitle: { marginTop: -spacing.sm },
}));
