import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

interface KeyboardScrollViewProps extends ScrollViewProps {
  /** How far below the top of the window the parent view starts. KeyboardAvoidingView measures against its parent. */
  parentTop?: number;
}

/**
 * Keeps the focused field above the keyboard. iOS insets the scroll view by itself, also inside a page sheet.
 * Android draws edge to edge and does not resize the window, so it needs the padding.
 */
export function KeyboardScrollView({ parentTop, ...props }: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={parentTop}
      enabled={Platform.OS === 'android'}
      style={styles.container}
    >
      <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
