import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createThemedStyles, spacing } from '../theme';
import { Sheet, SheetSubtitle } from './Sheet';

const SLIDE_DISTANCE = 48;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Set it when `children` is a virtualized list, which scrolls by itself. There is then no subtitle. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

function OpenSheet({ title, subtitle, onClose, hasOwnScrolling, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // A modal is a separate native window on Android, so it needs its own gesture root.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Sheet
            title={title}
            onClose={onClose}
            slideDistance={isMotionReduced ? 0 : SLIDE_DISTANCE}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            {hasOwnScrolling ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <SheetSubtitle text={subtitle} />
                {children}
              </ScrollView>
            )}
          </Sheet>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A short task over the current screen. `children` mounts anew each time it opens. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  return props.isVisible ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: { flexShrink: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
}));
