import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/**
 * Keeps the focused field above the keyboard. iOS insets the scroll view by itself, also inside a page sheet.
 * Android draws edge to edge and does not resize the window, so it needs the padding.
 */
export function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.container}>
      <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
